import { printAsync } from "expo-print";
import { printHtml } from "./phone-print";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const HTML = "<p>ملفي</p>";
const printMock = jest.mocked(printAsync);

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  printMock.mockReset();
});

test("prints on A4 with 14 mm margins, in points", async () => {
  await printHtml(HTML);
  expect(printMock).toHaveBeenCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test("resolves when the print dialog is cancelled", async () => {
  printMock.mockRejectedValue(createNativeError("ERR_PRINT_INCOMPLETE"));
  await expect(printHtml(HTML)).resolves.toBeUndefined();
});

test("rejects when the print job fails", async () => {
  printMock.mockRejectedValue(createNativeError("ERR_PRINTING_JOB_FAILED"));
  await expect(printHtml(HTML)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});

test("rejects when an earlier request never settles", async () => {
  printMock.mockRejectedValue(new Error("Another print request is already in progress"));
  await expect(printHtml(HTML)).rejects.toThrow("already in progress");
});
