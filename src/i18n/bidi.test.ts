import { isolateText } from "./bidi";

const START = "\u200F\u2068";
const END = "\u2069";

test("puts a right-to-left mark before the isolated text", () => {
  expect(isolateText("RIA")).toBe(`${START}RIA${END}`);
});

test("trims surrounding whitespace", () => {
  expect(isolateText(" ليان\n")).toBe(`${START}ليان${END}`);
});

test.each([
  ["LF", "\n"],
  ["CRLF", "\r\n"],
  ["CR", "\r"],
  ["U+2029", "\u2029"],
])("isolates each line that %s separates", (_name, separator) => {
  expect(isolateText(`a${separator}b`)).toBe(`${START}a${END}\n${START}b${END}`);
});

test("removes directional controls that could end the isolate", () => {
  expect(isolateText("a\u2069\u202Eb\u2066")).toBe(`${START}ab${END}`);
});

test("keeps the joiners of an emoji sequence", () => {
  expect(isolateText("👩\u200D🔧")).toBe(`${START}👩\u200D🔧${END}`);
});
