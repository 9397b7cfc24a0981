/**
 * Returns list items: `{ type: "month", key, title }` before each month's
 * `{ type: "row", key, row }`. `rows` must be in time order.
 */
const insertMonthHeadings = (rows, getMonthTitle) => {
  const items = [];
  let previousTitle = null;
  for (const row of rows) {
    const title = getMonthTitle(row);
    if (title !== previousTitle) {
      items.push({ type: "month", key: title, title });
      previousTitle = title;
    }
    items.push({ type: "row", key: row.id, row });
  }
  return items;
};

export default insertMonthHeadings;
