import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { waitForIdle } from "./render-app";
import type { renderApp } from "./render-app";

/** The names of the routes in the stack, from the bottom. */
export function listStackRoutes(app: ReturnType<typeof renderApp>): string[] {
  const stackState = app.getRouterState()?.routes[0]?.state;
  if (!stackState) throw new Error("The root route has no stack state");
  return stackState.routes.map(({ name }) => name);
}

/** Dispatches the action of the Android hardware button and of the iOS swipe. */
export async function pressSystemBack(): Promise<void> {
  await waitForIdle();
  await act(async () => router.back());
}

/** Presses inside the double-tap interval, as the second tap of a double tap does. */
export async function pressImmediately(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
