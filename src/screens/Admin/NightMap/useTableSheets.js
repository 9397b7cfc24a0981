import { useRef, useState } from "react";

/** Which of a table's sheets is open. `tableId` outlasts closing, for the exit animation. */
const useTableSheets = () => {
  const [tableId, setTableId] = useState(null);
  const [visibleSheetName, setVisibleSheetName] = useState(null);
  const pendingAction = useRef(null);

  const openSheet = (sheetName, table) => {
    setTableId(table.id);
    setVisibleSheetName(sheetName);
  };

  /** Runs `action` once the sheet is hidden, since iOS presents one modal at a time. */
  const closeSheet = (action) => {
    pendingAction.current = action;
    setVisibleSheetName(null);
  };

  const getSheetProps = (sheetName) => ({
    isVisible: visibleSheetName === sheetName,
    onClose: () => closeSheet(null),
    onHidden: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  });

  return { tableId, openSheet, closeSheet, getSheetProps };
};

export default useTableSheets;
