import { act, render, renderHook, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Entrance } from "./Entrance";
import { NativeDriverContext, useMotionDuration } from "./motion";
import { MOTION_DURATION_MS } from "./theme";
import { ThemeProvider } from "./ThemeProvider";

test.each([
  [false, MOTION_DURATION_MS],
  [true, 0],
])("with reduced motion %s, motion lasts %i ms", async (isReduced, expectedDuration) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
  const { result } = renderHook(useMotionDuration, { wrapper: ThemeProvider });
  await act(() => Promise.resolve());

  expect(result.current).toBe(expectedDuration);
});

test("an entrance animates from its initial appearance to the normal one", () => {
  jest.useFakeTimers();
  render(
    <NativeDriverContext value={false}>
      <Entrance from={{ opacity: 0 }} />
    </NativeDriverContext>,
  );
  expect(screen.root).toHaveStyle({ opacity: 0 });
  act(() => void jest.advanceTimersByTime(2 * MOTION_DURATION_MS));

  expect(screen.root).toHaveStyle({ opacity: 1 });
});
