import { createLookup, insertItem, sortByScore, toggleItem, upsertItem } from "./collections";

const ITEMS = Object.freeze([
  { id: "a", value: 1 },
  { id: "b", value: 2 },
]);

test("sortByScore sorts descending and keeps the order of equal scores", () => {
  const words = Object.freeze(["b", "ccc", "a", "dd"]);
  expect(sortByScore(words, (word) => word.length)).toEqual(["ccc", "dd", "b", "a"]);
});

test("upsertItem replaces an item at its index", () => {
  expect(upsertItem(ITEMS, { id: "a", value: 3 }, "id")).toEqual([{ id: "a", value: 3 }, ITEMS[1]]);
});

test("upsertItem appends an item with a new key", () => {
  expect(upsertItem(ITEMS, { id: "c", value: 3 }, "id")).toEqual([...ITEMS, { id: "c", value: 3 }]);
});

test.each([
  [0, "xab"],
  [1, "axb"],
  [9, "abx"],
])("insertItem at index %i gives %s", (index, expected) => {
  expect(insertItem(["a", "b"], "x", index).join("")).toBe(expected);
});

test.each([
  ["a", ["b"]],
  ["c", ["a", "b", "c"]],
])("toggleItem with %s gives %j", (item, expected) => {
  expect(toggleItem(["a", "b"], item)).toEqual(expected);
});

test("a lookup returns the item with the key", () => {
  expect(createLookup(ITEMS, "id", "itemId")("b")).toBe(ITEMS[1]);
});

test("a lookup's error names the parameter and the unknown value", () => {
  expect(() => createLookup(ITEMS, "id", "itemId")("c")).toThrow('Unknown itemId "c"');
});
