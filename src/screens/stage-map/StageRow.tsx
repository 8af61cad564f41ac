import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { getStagePercent, getStageStatus } from "../../domain/progress";
import type { StageStatus } from "../../domain/progress";
import { useActions, useRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { Column, Row } from "../../ui/Flex";
import { Icon, IconTile } from "../../ui/Icon";
import { ProgressBar } from "../../ui/ProgressBar";
import { radii, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { getLockMessage } from "../shared/StageLock";
import { getStageTint } from "../shared/tints";

const STATUS_LABELS: Record<StageStatus, string> = {
  locked: "مقفلة",
  available: "متاحة",
  inProgress: "قيد الإنجاز",
  completed: "مكتملة",
};

export function StageRow({ stage, isCurrent }: { stage: Stage; isCurrent: boolean }) {
  const colors = useColors();
  const { showToast } = useActions();
  const status = useRecords((records) => getStageStatus(stage, records));
  const percent = useRecords((records) => getStagePercent(stage, records));
  const isLocked = status === "locked";
  const statusColor = isLocked ? colors.textSecondary : colors.primary;
  const title = `${stage.number}. ${stage.title}`;

  function openStage(): void {
    if (isLocked) showToast({ message: getLockMessage(stage), icon: "lock" });
    else router.push(`/stages/${stage.number}`);
  }

  const renderConnector = (isVisible: boolean, isReached: boolean): ReactElement => (
    <View
      style={[
        styles.connector,
        isVisible && { backgroundColor: isReached ? colors.primary : colors.border },
      ]}
    />
  );

  return (
    <Touchable
      aria-label={`${title}، ${STATUS_LABELS[status]}، ${percent}%`}
      accessibilityHint={stage.goalLine}
      style={styles.row}
      onPress={openStage}
    >
      <View style={styles.rail}>
        {renderConnector(stage.number > 1, !isLocked)}
        <IconTile name={stage.icon} tint={isLocked ? "neutral" : getStageTint(stage.number)} />
        {renderConnector(stage.number < stages.length, status === "completed")}
      </View>
      <Column
        gap={2}
        fill
        style={[
          styles.card,
          isLocked
            ? { borderColor: colors.border }
            : {
                backgroundColor: colors.surface,
                borderColor: isCurrent ? colors.primary : colors.surface,
              },
        ]}
      >
        <Row gap={4} wrap style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <Row gap={4}>
            {(isLocked || status === "completed") && (
              <Icon name={isLocked ? "lock" : "circle-check"} size={15} color={statusColor} />
            )}
            <AppText variant="caption" color={statusColor}>
              {STATUS_LABELS[status]}
            </AppText>
          </Row>
        </Row>
        <Row gap={8}>
          <AppText variant="caption" secondary fill>
            {stage.goalLine}
          </AppText>
          <AppText variant="caption" secondary>{`${percent}%`}</AppText>
        </Row>
        {status === "inProgress" && (
          <View style={styles.progress}>
            <ProgressBar value={percent} max={100} />
          </View>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  rail: { alignItems: "center" },
  connector: { flex: 1, width: 3 },
  card: {
    marginVertical: 5,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
  titleRow: { justifyContent: "space-between" },
  title: { flexShrink: 1 },
  progress: { paddingVertical: 4 },
});
