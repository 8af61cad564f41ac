import { Share } from "react-native";
import { shareText } from "./phone-share";

const shareSpy = jest.spyOn(Share, "share");

beforeEach(() => {
  shareSpy.mockReset().mockResolvedValue({ action: Share.sharedAction });
});

test("passes only the message to the share sheet", async () => {
  await shareText("هدفي");
  expect(shareSpy).toHaveBeenCalledWith({ message: "هدفي" });
});

test("resolves when the share sheet is dismissed", async () => {
  shareSpy.mockResolvedValue({ action: Share.dismissedAction });
  await expect(shareText("هدفي")).resolves.toBeUndefined();
});

test("rejects when the share sheet cannot open", async () => {
  shareSpy.mockRejectedValue(new Error("Failed to open share dialog"));
  await expect(shareText("هدفي")).rejects.toThrow("Failed to open share dialog");
});

test("shares again while an earlier call never settles", async () => {
  shareSpy.mockReturnValueOnce(new Promise(() => {}));
  void shareText("هدفي");
  await shareText("خطتي");
  expect(shareSpy).toHaveBeenLastCalledWith({ message: "خطتي" });
});
