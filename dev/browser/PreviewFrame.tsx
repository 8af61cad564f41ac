import type { ReactNode } from "react";
import { View } from "react-native";
import { NativeDriverContext } from "../../src/ui/motion";

// The transform makes the body the containing block of fixed elements, which keeps sheets inside it.
const PAGE_STYLE = `
  @media (min-width: 900px) {
    html { background: #cfd8db; }
    body { width: 390px; margin: 0 auto; transform: translateZ(0); }
  }
  dialog { width: min(92vw, 860px); box-sizing: border-box; border: 0; border-radius: 16px; font-family: ReadexPro-Regular; }
  dialog pre { max-height: 70vh; overflow: auto; font: inherit; white-space: pre-wrap; }
  dialog iframe { width: 100%; height: 70vh; border: 0; background: white; }
  dialog button { min-height: 48px; padding: 0 24px; margin-inline-end: 8px; font: inherit; }
`;

export function setUpDocument(): void {
  document.dir = "rtl";
  document.head.append(Object.assign(document.createElement("style"), { textContent: PAGE_STYLE }));
}

/** react-native-web takes its layout direction from this prop, which React Native's types lack. */
const WEB_PROPS = { dir: "rtl" };

export function PreviewFrame({ children }: { children: ReactNode }) {
  return (
    <View {...WEB_PROPS} style={{ flex: 1 }}>
      <NativeDriverContext value={false}>{children}</NativeDriverContext>
    </View>
  );
}
