import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { memoizeRow } from "./memoize-row";
import { Selectable, useForegroundColor } from "./Selectable";
import type { SelectionProps } from "./Selectable";
import { useColors } from "./theme";

interface SegmentProps extends Omit<SelectionProps, "role"> {
  /** The visible text, when it is shorter than the accessible label. */
  title?: string;
  size?: "small" | "medium" | "large";
}

const SEGMENT_SIZES = {
  small: { variant: "captionStrong", iconSize: 20 },
  medium: { variant: "label", iconSize: 24 },
  large: { variant: "heading", iconSize: 30 },
} as const;

/** One of a row of radio buttons, with its icon above its text. */
export const Segment = memoizeRow(function Segment({
  label,
  title,
  hint,
  icon,
  size = "medium",
  checked,
  onPress,
  style,
}: SegmentProps) {
  const { primary } = useColors();
  const color = useForegroundColor(checked);
  const { variant, iconSize } = SEGMENT_SIZES[size];
  return (
    <Selectable
      role="radio"
      label={label}
      hint={hint}
      checked={checked}
      onPress={onPress}
      style={[styles.segment, style]}
    >
      {icon && <Icon name={icon} size={iconSize} color={primary} />}
      <AppText variant={variant} color={color} centered>
        {title ?? label}
      </AppText>
    </Selectable>
  );
}, "onPress");

const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: 2 } });
