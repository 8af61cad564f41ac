import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DOUBLE_TAP_INTERVAL_MS } from "../ui/TapGuard";
import { PhoneDatePicker } from "./PhoneDatePicker";
import type { DatePickerProps } from "./services";

// The library's JavaScript runs unchanged; it requires these Android modules when it is imported.
jest.mock("@react-native-community/datetimepicker", () => {
  Object.assign(require("react-native").NativeModules, {
    RNCDatePicker: { open: jest.fn(), dismiss: jest.fn() },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  });
  return jest.requireActual("@react-native-community/datetimepicker");
});

jest.useFakeTimers();

const INITIAL_DATE = new Date(2027, 0, 10);
const SELECTED_DATE = new Date(2027, 5, 1);
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function createPicker(props: DatePickerProps) {
  return (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <PhoneDatePicker {...props} />
    </SafeAreaProvider>
  );
}

function renderPicker() {
  const props = { initialDate: INITIAL_DATE, onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(createPicker(props));
  return props;
}

if (Platform.OS === "android") {
  describe("Android dialog", () => {
    const nativeDialog: { open: jest.Mock; dismiss: jest.Mock } = NativeModules.RNCDatePicker;
    const DATE_SET = { action: "dateSetAction", timestamp: SELECTED_DATE.getTime(), utcOffset: 0 };
    const DISMISSED = { action: "dismissedAction" };
    let resolveDialog: (result: object) => void;
    let rejectDialog: (error: Error) => void;

    beforeEach(() => {
      const result = new Promise((resolve, reject) => {
        resolveDialog = resolve;
        rejectDialog = reject;
      });
      nativeDialog.open.mockReset().mockReturnValue(result);
      nativeDialog.dismiss.mockReset().mockResolvedValue(true);
    });

    test("opens at the initial date with Arabic buttons", () => {
      renderPicker();
      expect(nativeDialog.open.mock.lastCall[0]).toMatchObject({
        value: INITIAL_DATE.getTime(),
        dialogButtons: { positive: { label: "تأكيد" }, negative: { label: "إلغاء" } },
      });
    });

    test("allows past dates", () => {
      renderPicker();
      expect(nativeDialog.open.mock.lastCall[0].minimumDate).toBeUndefined();
    });

    test("confirms the selected date", async () => {
      const { onConfirm } = renderPicker();
      await act(async () => resolveDialog(DATE_SET));
      expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
    });

    test("reports a dismissal", async () => {
      const { onDismiss } = renderPicker();
      await act(async () => resolveDialog(DISMISSED));
      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("reports a failure to open as a dismissal", async () => {
      const { onDismiss } = renderPicker();
      await act(async () => rejectDialog(new Error("E_NO_ACTIVITY")));
      expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    test("does not reopen when its props change", () => {
      const props = renderPicker();
      screen.rerender(createPicker({ ...props, initialDate: new Date(), onDismiss: jest.fn() }));
      expect(nativeDialog.open).toHaveBeenCalledTimes(1);
    });

    test("calls the latest callback", async () => {
      const onConfirm = jest.fn();
      const props = renderPicker();
      screen.rerender(createPicker({ ...props, onConfirm }));
      await act(async () => resolveDialog(DATE_SET));
      expect(onConfirm).toHaveBeenCalledTimes(1);
    });

    test("closes an unsettled dialog on unmount", () => {
      renderPicker();
      screen.unmount();
      expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
    });

    test("calls no callback after unmount", async () => {
      const { onDismiss } = renderPicker();
      screen.unmount();
      await act(async () => resolveDialog(DISMISSED));
      expect(onDismiss).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === "ios") {
  describe("iOS sheet", () => {
    function selectDate(date: Date) {
      const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
      fireEvent(screen.getByTestId("date-spinner"), "change", event);
    }

    async function pressButton(name: string) {
      await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
      await userEvent.press(screen.getByRole("button", { name }));
    }

    test("shows a Gregorian Arabic spinner", () => {
      renderPicker();
      expect(screen.getByTestId("date-spinner").props).toMatchObject({
        displayIOS: "spinner",
        locale: expect.stringMatching(/^ar_JO@calendar=gregorian/),
      });
    });

    test("confirms the initial date when the spinner is not moved", async () => {
      const { onConfirm } = renderPicker();
      await pressButton("تأكيد");
      expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
    });

    test("confirms the selected date only when the button is pressed", async () => {
      const { onConfirm } = renderPicker();
      selectDate(new Date(2027, 2, 1));
      selectDate(SELECTED_DATE);
      await pressButton("تأكيد");
      expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
    });

    test("reports a dismissal when the sheet is closed", async () => {
      const { onDismiss } = renderPicker();
      await pressButton("إغلاق");
      expect(onDismiss).toHaveBeenCalledTimes(1);
    });
  });
}
