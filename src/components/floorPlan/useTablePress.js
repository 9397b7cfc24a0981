import { useCallback, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import useAdapters from "@hooks/useAdapters";
import { presentToast } from "@utils/toast";

/** Returns one press handler whose identity never changes, so that memoized tables skip rendering. */
const useTablePress = ({ onTablePress, onUnselectablePress }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const latestHandler = useRef(null);

  const explainRefusal = (table, status) =>
    presentToast({
      tone: "warning",
      message: t(`floor.refusals.${status === "free" ? "tooSmall" : status}`, {
        table: table.label,
      }),
    });

  useLayoutEffect(() => {
    latestHandler.current = ({ table, status, isSelectable }) => {
      if (isSelectable) {
        haptics.trigger("selection");
        onTablePress(table, status);
      } else {
        (onUnselectablePress ?? explainRefusal)(table, status);
      }
    };
  });

  return useCallback((tableView) => latestHandler.current(tableView), []);
};

export default useTablePress;
