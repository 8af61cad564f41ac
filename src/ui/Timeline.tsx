import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { LabeledValue } from "./LabeledValue";
import { spacing, useColors } from "./theme";

export function Timeline({ entries }: { entries: { label: string; content: ReactNode }[] }) {
  const { container, text } = useColors().tints.primary;
  return (
    <View>
      {entries.map(({ label, content }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={label} align="stretch">
            <Column gap={0} align="center">
              <View style={[styles.marker, { backgroundColor: container }]}>
                <AppText variant="label" color={text}>
                  {index + 1}
                </AppText>
              </View>
              {!isLast && <View style={[styles.connector, { backgroundColor: container }]} />}
            </Column>
            <Column fill style={!isLast && styles.spaced}>
              <LabeledValue label={label}>{content}</LabeledValue>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: 18,
    alignItems: "center",
    justifyContent: "center",
  },
  connector: { flex: 1, width: 3 },
  spaced: { paddingBottom: spacing.page },
});
