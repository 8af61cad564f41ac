import { createContext, use, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Records } from "../domain/records";
import type { AppState } from "./app-state";
import type { Actions, App } from "./create-app";

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error("useApp was called outside AppContext");
  return app;
}

export function useActions(): Actions {
  return useApp().actions;
}

/** Re-renders when the selection changes, comparing arrays and objects one level deep. */
export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useApp().store, useShallow(select));
}

export function useRecords<Selection>(select: (records: Records) => Selection): Selection {
  return useAppState((state) => select(state.records));
}

/** Reads once, at mount, for a form that then keeps its own copy of the value. */
export function useInitialRecords<Selection>(select: (records: Records) => Selection): Selection {
  const { store } = useApp();
  const [selection] = useState(() => select(store.getState().records));
  return selection;
}
