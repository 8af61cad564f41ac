import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Fills the window above the keyboard, since an edge-to-edge window does not resize for it.
 * The children pad the bottom inset, and the keyboard covers that padding.
 */
export function KeyboardArea({ style, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
