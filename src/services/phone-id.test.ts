import { createId } from "./phone-id";

jest.mock("expo-crypto", () => ({
  getRandomBytes: (byteCount: number) => new Uint8Array(byteCount).fill(0x11),
}));

test("builds a version 4 UUID from expo-crypto's bytes", () => {
  expect(createId()).toBe("11111111-1111-4111-9111-111111111111");
});
