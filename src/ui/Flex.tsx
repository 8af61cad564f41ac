import { View } from "react-native";
import type { ViewProps, ViewStyle } from "react-native";
import { spacing } from "./theme";

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = spacing.gap, align, fill, style, ...viewProps }: ColumnProps) {
  return <View style={[{ gap, alignItems: align }, fill && { flex: 1 }, style]} {...viewProps} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = "center", wrap, style, ...columnProps }: RowProps) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
      {...columnProps}
    />
  );
}
