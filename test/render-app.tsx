import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { ServicesContext } from "../src/services/services";
import type { Services } from "../src/services/services";
import { DOUBLE_TAP_INTERVAL_MS } from "../src/ui/TapGuard";

type Name = string | RegExp;

/** Renders the real router and routes. It also switches Jest to fake timers. */
export function renderApp(services: Services, initialUrl = "/") {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  return renderRouter("./src/app", { initialUrl, wrapper });
}

/** Closes the app and opens it again on the same storage. */
export function restartApp(services: Services, initialUrl = "/") {
  screen.unmount();
  return renderApp(services, initialUrl);
}

/** Lets the double-tap guard expire, deferred rows render and pending promises settle. */
export async function waitForIdle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
}

/** Presses the first control with this role and name. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await waitForIdle();
  const [control] = screen.getAllByRole(role, { name });
  if (control) fireEvent.press(control);
  await act(() => Promise.resolve());
}

export const pressButton = (name: Name) => pressControl("button", name);
export const pressRadio = (name: Name) => pressControl("radio", name);
export const pressCheckbox = (name: Name) => pressControl("checkbox", name);

export async function typeText(label: Name, value: string): Promise<void> {
  await waitForIdle();
  fireEvent.changeText(screen.getByLabelText(label), value);
}
