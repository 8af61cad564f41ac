import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { KeyboardArea } from "./KeyboardArea";

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 24, right: 0, bottom: 20, left: 0 };
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  android: ["keyboardDidShow", "keyboardDidHide"],
  ios: ["keyboardWillShow", "keyboardWillHide"],
});

async function emitKeyboardEvent(eventName, height) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - height, height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

async function renderWithOpenKeyboard() {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <KeyboardArea>{null}</KeyboardArea>
    </SafeAreaInsetsContext>,
  );
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  await act(async () => fireEvent(screen.root, "layout", { nativeEvent, persist: () => {} }));
  await emitKeyboardEvent(SHOW_EVENT, KEYBOARD_HEIGHT);
}

test("pads the part of the keyboard that the bottom inset does not", async () => {
  await renderWithOpenKeyboard();

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom });
});

test("removes the padding when the keyboard closes", async () => {
  await renderWithOpenKeyboard();
  await emitKeyboardEvent(HIDE_EVENT, 0);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
