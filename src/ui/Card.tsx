import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { Heading } from "./AppText";
import { radii, spacing, useColors } from "./theme";
import type { TintName } from "./theme";

interface Props {
  title?: string;
  tint?: TintName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, tint, style, children }: Props) {
  const { surface, tints } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: tint ? tints[tint].container : surface }, style]}>
      {title && <Heading color={tint && tints[tint].text}>{title}</Heading>}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.page, borderRadius: radii.card },
});
