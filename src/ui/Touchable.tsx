import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { MIN_TARGET_SIZE } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, the minimum target size and press feedback. */
export function Touchable({ role = "button", style, onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      accessibilityLanguage="ar"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
