import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the enclosing screen until `view` is visible. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
