import { createMMKV, deleteMMKV } from "react-native-mmkv";
import type * as MmkvModule from "react-native-mmkv";
import { createPhoneStorage } from "./phone-storage";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

/** Under Jest, the library's createMMKV returns an in-memory instance. */
function setUpStorage() {
  const mmkv = jest.requireActual<typeof MmkvModule>("react-native-mmkv").createMMKV();
  jest.mocked(createMMKV).mockReset().mockReturnValue(mmkv);
  return { mmkv, storage: createPhoneStorage() };
}

function failNextOpen() {
  jest.mocked(createMMKV).mockImplementationOnce(() => {
    throw new Error("Failed to create MMKV instance!");
  });
}

test("reads a stored value", () => {
  const { storage } = setUpStorage();
  storage.set("profile", "ليلى");
  expect(storage.getString("profile")).toBe("ليلى");
});

test("does not open the file before its first use", () => {
  setUpStorage();
  expect(createMMKV).not.toHaveBeenCalled();
});

test("opens the file once", () => {
  const { storage } = setUpStorage();
  storage.set("profile", "ليلى");
  storage.clearAll();
  storage.getString("profile");
  expect(createMMKV).toHaveBeenCalledTimes(1);
});

test("opens the file with corruption recovery", () => {
  setUpStorage().storage.getString("profile");
  expect(createMMKV).toHaveBeenCalledWith({
    id: "bawsalati",
    recoveryStrategy: "recover-on-error",
  });
});

test("retries a failed open on the next call", () => {
  const { mmkv, storage } = setUpStorage();
  mmkv.set("profile", "ليلى");
  failNextOpen();
  expect(() => storage.getString("profile")).toThrow("Failed to create MMKV instance!");
  expect(storage.getString("profile")).toBe("ليلى");
});

test("throws on the first read of a file that failed to open", () => {
  const { mmkv, storage } = setUpStorage();
  jest.spyOn(mmkv, "set").mockImplementation(() => {
    throw new Error('Failed to set value for key "probe"!');
  });
  expect(() => storage.getString("profile")).toThrow("Failed to set value");
});

test("throws when a write fails", () => {
  const { mmkv, storage } = setUpStorage();
  jest.spyOn(mmkv, "set").mockImplementation(() => {
    throw new Error('Failed to set value for key "profile"!');
  });
  expect(() => storage.set("profile", "ليلى")).toThrow("Failed to set value");
});

test("clearAll leaves no key", () => {
  const { mmkv, storage } = setUpStorage();
  storage.set("profile", "ليلى");
  storage.clearAll();
  expect(mmkv.getAllKeys()).toEqual([]);
});

test("clearAll overwrites the first 16 KiB of the emptied file", () => {
  const { mmkv, storage } = setUpStorage();
  storage.set("profile", "ليلى");
  const byteCounts: (number | undefined)[][] = [];
  mmkv.addOnValueChangedListener(() => {
    byteCounts.push(mmkv.getAllKeys().map((key) => mmkv.getString(key)?.length));
  });
  storage.clearAll();
  expect(byteCounts).toContainEqual([16_384]);
});

test("clearAll does not free the instance that the library's listeners use", () => {
  setUpStorage().storage.clearAll();
  expect(deleteMMKV).not.toHaveBeenCalled();
});
