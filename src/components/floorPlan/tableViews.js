import { getTableStatus } from "@khazri/domain/tableStatus";

/**
 * @typedef {object} Caption
 * @property {string} text A party's name. The plan has room for its first word.
 * @property {string} [detail] Shown in the list and spoken.
 * @property {string} [tone]
 * @property {React.ComponentType} [icon] A badge on the plan.
 */

const isFree = (_table, status) => status === "free";

/** Returns each table's props. All are primitives or keep their identity, which memo relies on. */
export const buildTableViews = ({
  tables,
  availability = [],
  now,
  selectedTableId,
  suggestedTableIds,
  ownHoldId,
  captions = {},
  isTableSelectable = isFree,
}) => {
  const availabilityByTableId = new Map(availability.map((item) => [item.tableId, item]));

  return tables.map((table) => {
    const conditions = { table, availability: availabilityByTableId.get(table.id), now };
    const status = getTableStatus({ ...conditions, ownHoldId });
    const caption = captions[table.id];
    return {
      table,
      status,
      isOwnHold: status === "free" && getTableStatus(conditions) === "held",
      isSelected: table.id === selectedTableId,
      isSuggested: suggestedTableIds.includes(table.id),
      isSelectable: isTableSelectable(table, status),
      caption: caption?.text,
      captionDetail: caption?.detail,
      captionTone: caption?.tone,
      captionIcon: caption?.icon,
    };
  });
};
