import { useMemo } from "react";
import { getTimeOnBusinessDate, ROLLOVER_HOUR } from "@khazri/domain/businessDate";
import useFilteredResource from "@hooks/useFilteredResource";
import useFormatters from "@hooks/useFormatters";
import insertMonthHeadings from "./insertMonthHeadings";

const LISTS = {
  transactions: {
    resourceName: "transactions",
    getFilter: (cardId) => ({ cardId }),
    getTime: ({ at }) => at,
  },
  visits: {
    resourceName: "pastReservations",
    getFilter: (cardId) => ({ status: "billCompleted", paidCardId: cardId }),
    // A visit after midnight belongs to the month in which its night began.
    getTime: ({ businessDate }) => getTimeOnBusinessDate(businessDate, ROLLOVER_HOUR),
  },
};

export const LIST_NAMES = Object.keys(LISTS);

/** A paged resource whose `items` are its rows under month headings. `cardId` is optional. */
export const useHistoryList = (listName, cardId) => {
  const { formatMonth } = useFormatters();
  const { resourceName, getFilter, getTime } = LISTS[listName];
  const resource = useFilteredResource(resourceName, getFilter(cardId));

  const items = useMemo(
    () => insertMonthHeadings(resource.data ?? [], (row) => formatMonth(getTime(row))),
    [resource.data, formatMonth, getTime],
  );
  return { ...resource, items };
};
