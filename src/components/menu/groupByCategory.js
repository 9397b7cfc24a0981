/** @returns {{ name: string, items: object[] }[]} In the order of each category's first item. */
const groupByCategory = (menuItems) =>
  [...new Set(menuItems.map((item) => item.category))].map((name) => ({
    name,
    items: menuItems.filter((item) => item.category === name),
  }));

export default groupByCategory;
