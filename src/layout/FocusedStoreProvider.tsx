import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { ReactNode } from "react";
import { createStore } from "zustand";
import { AppContext, useApp } from "../state/hooks";

/**
 * Gives a screen a copy of the store that follows the original only while the screen is focused.
 * The screens lower in the stack stay mounted, and would otherwise re-render on each keystroke.
 */
export function FocusedStoreProvider({ children }: { children: ReactNode }) {
  const { store, actions } = useApp();
  const [screenApp] = useState(() => ({ actions, store: createStore(() => store.getState()) }));
  useFocusEffect(
    useCallback(() => {
      const copyState = (): void => screenApp.store.setState(store.getState(), true);
      copyState();
      return store.subscribe(copyState);
    }, [store, screenApp]),
  );
  return <AppContext value={screenApp}>{children}</AppContext>;
}
