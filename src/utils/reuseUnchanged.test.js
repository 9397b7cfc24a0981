import reuseUnchanged from "./reuseUnchanged";

const buildFloor = (...tables) => ({ tables, availability: [{ id: "a" }] });

test("returns the previous value when nothing changed", () => {
  const previous = buildFloor({ id: "T1", seats: 4 });
  expect(reuseUnchanged(previous, buildFloor({ id: "T1", seats: 4 }))).toBe(previous);
});

test("keeps the identity of an unchanged item that moved", () => {
  const previous = buildFloor({ id: "T2", seats: 4 });
  const next = reuseUnchanged(previous, buildFloor({ id: "T1" }, { id: "T2", seats: 4 }));
  expect(next.tables[1]).toBe(previous.tables[0]);
});

test("takes the new value of a changed item", () => {
  const next = reuseUnchanged(
    buildFloor({ id: "T1", seats: 4 }),
    buildFloor({ id: "T1", seats: 6 }),
  );
  expect(next.tables).toEqual([{ id: "T1", seats: 6 }]);
});

test("matches items that have no id by index", () => {
  const previous = [{ lineId: "prosecco" }, { lineId: "platter", qty: 1 }];
  const next = reuseUnchanged(previous, [{ lineId: "prosecco" }, { lineId: "platter", qty: 2 }]);
  expect(next[0]).toBe(previous[0]);
});
