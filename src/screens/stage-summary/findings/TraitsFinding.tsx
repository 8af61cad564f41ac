import { StyleSheet, View } from "react-native";
import { VIEWPOINTS } from "../../../domain/answers";
import type { TraitRow } from "../../../domain/findings";
import { formatList } from "../../../i18n/format";
import { getTraitComparison } from "../../../state/selectors";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { Row } from "../../../ui/Flex";
import { IconTile } from "../../../ui/Icon";
import { useColors } from "../../../ui/theme";
import { formatLabels, VIEWPOINT_LABELS } from "../../shared/labels";
import type { FindingProps } from "./finding-props";
import { InsightCard } from "./InsightCard";

const text = {
  hiddenStrengths: (traits: string): string => `قوة لم أنتبه لها: ${traits}`,
  hiddenExplanation: "يراها غيري فيّ ولم أخترها لنفسي. أسألهم: في أي موقف ظهرت؟",
};

export function TraitsFinding({ headline, records }: FindingProps) {
  const { rows, onlyOthers } = getTraitComparison(records.answers);
  return (
    <>
      <Card title={headline} style={{ paddingHorizontal: 12 }}>
        <View>
          <Row gap={0} aria-hidden style={styles.header}>
            <View style={styles.traitCell} />
            {VIEWPOINTS.map((viewpoint) => (
              <AppText
                key={viewpoint}
                variant="caption"
                secondary
                centered
                maxFontSizeMultiplier={1}
                style={styles.columnLabel}
              >
                {VIEWPOINT_LABELS[viewpoint]}
              </AppText>
            ))}
          </Row>
          {rows.map((row) => (
            <TraitTableRow key={row.trait.id} row={row} />
          ))}
        </View>
      </Card>
      {onlyOthers.length > 0 && (
        <InsightCard
          title={text.hiddenStrengths(formatLabels(onlyOthers.map((row) => row.trait)))}
          description={text.hiddenExplanation}
        />
      )}
    </>
  );
}

function TraitTableRow({ row: { trait, viewpoints } }: { row: TraitRow }) {
  const { border } = useColors();
  const label = `${trait.label}: ${formatList(viewpoints.map((viewpoint) => VIEWPOINT_LABELS[viewpoint]))}`;
  return (
    <Row
      gap={0}
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, { borderColor: border }]}
    >
      <AppText variant="captionStrong" style={styles.traitCell}>
        {trait.label}
      </AppText>
      {VIEWPOINTS.map((viewpoint) => (
        <View key={viewpoint} style={styles.markCell}>
          {viewpoints.includes(viewpoint) ? (
            <IconTile name="check" size={28} />
          ) : (
            <View style={[styles.dot, { backgroundColor: border }]} />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  row: { minHeight: 44, borderTopWidth: 1 },
  traitCell: { flex: 3 },
  columnLabel: { flex: 2, fontSize: 11 },
  markCell: { flex: 2, alignItems: "center" },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
