import { router } from "expo-router";
import { Fragment } from "react";
import type { Goal } from "../../domain/records";
import { isolateText } from "../../i18n/bidi";
import { formatDate } from "../../i18n/dates";
import { useActions, useRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/Button";
import { Divider } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { TapGuard } from "../../ui/TapGuard";
import { SmartChecklist } from "./SmartChecklist";

const text = {
  edit: (goal: Goal): string => `تعديل الهدف: ${goal.text}`,
  remove: (goal: Goal): string => `حذف الهدف: ${goal.text}`,
  removed: "حُذف الهدف",
  undo: "تراجع",
  date: (date: string): string => (date ? `الموعد: ${formatDate(date)}` : "بلا موعد"),
};

export function GoalList() {
  const goals = useRecords((records) => records.goals);
  const { deleteGoal, restoreGoal, showToast } = useActions();

  function removeGoal(goal: Goal, index: number): void {
    if (!deleteGoal(goal.id)) return;
    showToast({
      message: text.removed,
      icon: "trash",
      action: { title: text.undo, onPress: () => restoreGoal(goal, index) },
    });
  }

  return (
    // A deletion moves the next goal's Delete button to the same touch position.
    <TapGuard contentKey={goals.length} style={{ gap: 8 }}>
      {goals.map((goal, index) => (
        <Fragment key={goal.id}>
          {index > 0 && <Divider />}
          <Column gap={4}>
            <AppText variant="label">{isolateText(goal.text)}</AppText>
            <SmartChecklist goal={goal} />
            <Row gap={0}>
              <AppText variant="caption" secondary fill>
                {text.date(goal.targetDate)}
              </AppText>
              <IconButton
                borderless
                icon="pencil"
                label={text.edit(goal)}
                onPress={() => router.push(`/goals/${goal.id}`)}
              />
              <IconButton
                borderless
                icon="trash"
                label={text.remove(goal)}
                onPress={() => removeGoal(goal, index)}
              />
            </Row>
          </Column>
        </Fragment>
      ))}
    </TapGuard>
  );
}
