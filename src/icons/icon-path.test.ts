import { convertToPath, getIconPath } from "./icon-path";
import { icons } from "./icons";

const PATH_DATA = /^M[MLHVCSQTAZ\d\s.,-]+$/i;

test("every icon converts to valid path data", () => {
  expect(Object.keys(icons).filter((name) => !PATH_DATA.test(getIconPath(name)))).toEqual([]);
});

test("a relative move starts from the origin", () => {
  expect(convertToPath(["path", { d: "m5 8 3-3" }])).toBe("M0 0m5 8 3-3");
});

test("a line joins its two points", () => {
  expect(convertToPath(["line", { x1: "1", y1: "2", x2: "3", y2: "4" }])).toBe("M1 2L3 4");
});

test("a rect has four rounded corners", () => {
  expect(convertToPath(["rect", { x: "3", y: "4", width: "18", height: "10", rx: "2" }])).toBe(
    "M5 4h14a2 2 0 0 1 2 2v6a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-6a2 2 0 0 1 2 -2z",
  );
});

test("a circle is four quarter arcs", () => {
  expect(convertToPath(["circle", { cx: "12", cy: "10", r: "3" }])).toBe(
    "M12 7h0a3 3 0 0 1 3 3v0a3 3 0 0 1 -3 3h0a3 3 0 0 1 -3 -3v0a3 3 0 0 1 3 -3z",
  );
});

test("a filled circle covers its center", () => {
  expect(convertToPath(["circle", { cx: "6", cy: "7", r: ".5", fill: "currentColor" }])).toMatch(
    /M6 7h\.01$/,
  );
});

test("an unsupported shape throws", () => {
  expect(() => convertToPath(["ellipse", {}])).toThrow('Unsupported icon shape "ellipse"');
});
