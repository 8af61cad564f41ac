import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";
import { spacing } from "./theme";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = spacing.gap,
  align = "stretch",
  fill,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View style={[gapStyles[gap], alignStyles[align], fill && styles.fill, style]} {...viewProps} />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({
  gap = spacing.gap,
  align = "center",
  fill,
  wrap,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const gapStyles = StyleSheet.create({
  0: {},
  2: { gap: 2 },
  4: { gap: 4 },
  6: { gap: 6 },
  8: { gap: 8 },
  10: { gap: 10 },
  12: { gap: 12 },
});

const alignStyles = StyleSheet.create({
  stretch: {},
  center: { alignItems: "center" },
  "flex-start": { alignItems: "flex-start" },
  "flex-end": { alignItems: "flex-end" },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1 },
});
