import { useState } from "react";

/** Returns `[hall, showHall]`. The hall follows `focusedTable` whenever that is another table. */
const useVisibleHall = (halls, focusedTable) => {
  const [hallId, setHallId] = useState(focusedTable?.hallId);
  const [followedTableId, setFollowedTableId] = useState(focusedTable?.id);

  if (focusedTable?.id !== followedTableId) {
    setFollowedTableId(focusedTable?.id);
    setHallId(focusedTable?.hallId ?? hallId);
  }

  return [halls.find((hall) => hall.id === hallId) ?? halls[0], setHallId];
};

export default useVisibleHall;
