import { createContext, use, useCallback, useEffect, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

const RestartContext = createContext<(() => void) | undefined>(undefined);

interface Props {
  /** Identifies the content. The guard restarts when it changes. */
  contentKey?: string | number | boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Absorbs touches just after new content appears, so that a double tap cannot act on it. */
export function TapGuard({ contentKey, style, children }: Props) {
  const [restartCount, setRestartCount] = useState(0);
  const [settledKey, setSettledKey] = useState<string>();
  const restartGuard = useCallback(() => setRestartCount((count) => count + 1), []);
  const guardKey = `${contentKey}:${restartCount}`;
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(guardKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [guardKey]);
  return (
    <View style={[style, settledKey !== guardKey && styles.guarded]}>
      <RestartContext value={restartGuard}>{children}</RestartContext>
    </View>
  );
}

/** For an overlay: restarts the enclosing guard when the overlay unmounts and uncovers it. */
export function useTapGuardOnClose(): void {
  const restartGuard = use(RestartContext);
  useEffect(() => restartGuard, [restartGuard]);
}

const styles = StyleSheet.create({ guarded: { pointerEvents: "box-only" } });
