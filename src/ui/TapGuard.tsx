import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

interface Props {
  /** Identifies the content. The guard restarts when it changes. */
  contentKey?: string | number | boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Absorbs touches just after new content appears, so that a double tap cannot act on it. */
export function TapGuard({ contentKey = "", style, children }: Props) {
  const [settledKey, setSettledKey] = useState<Props["contentKey"]>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return <View style={[style, settledKey !== contentKey && styles.guarded]}>{children}</View>;
}

const styles = StyleSheet.create({ guarded: { pointerEvents: "box-only" } });
