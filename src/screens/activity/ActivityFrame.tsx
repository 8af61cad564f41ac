import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { getStage } from "../../content/stages";
import type { Activity } from "../../domain/content-schemas";
import { ProgressHeader } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useActions } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { Tag } from "../../ui/Tag";
import { getStageTint } from "../shared/tints";
import { useFinishStage } from "../shared/use-finish-stage";
import { RecalledAnswers } from "./RecalledAnswers";

const text = {
  progress: "تقدمي في المرحلة",
  optional: "اختياري",
  next: "التالي",
  previous: "السابق",
  finish: "إلى الملخص",
};

interface Props {
  activity: Activity;
  /** Replaces the activity's prompt. */
  title?: string;
  /** Validates and saves. Next stays on this activity when it returns false. */
  onSubmit?: () => boolean;
  /** Replaces the step back to the previous activity. */
  onPrevious?: () => void;
  /** Sits above Next and takes its emphasis. */
  primaryAction?: ReactNode;
  children: ReactNode;
}

export function ActivityFrame({
  activity,
  title,
  onSubmit,
  onPrevious,
  primaryAction,
  children,
}: Props) {
  const stage = getStage(activity.stageNumber);
  const { passActivity } = useActions();
  const finishStage = useFinishStage(stage);
  const previousActivity = stage.activities.find(({ order }) => order === activity.order - 1);
  // A summary's edit link opens one activity, and Next returns to the summary.
  const isSingleEdit = useLocalSearchParams().from === "summary";
  const nextActivity = isSingleEdit
    ? undefined
    : stage.activities.find(({ order }) => order === activity.order + 1);

  // Activities replace each other, so that Back leaves the stage in one press.
  function goToNext(): void {
    if (onSubmit && !onSubmit()) return;
    if (!passActivity(activity)) return;
    if (nextActivity) router.replace(`/activities/${nextActivity.id}`);
    else finishStage();
  }

  function goToPrevious(): void {
    router.replace(
      previousActivity ? `/activities/${previousActivity.id}` : `/stages/${stage.number}`,
    );
  }

  return (
    <Screen
      header={
        <ProgressHeader
          label={text.progress}
          value={activity.order}
          max={stage.activities.length}
        />
      }
      footer={
        <>
          {primaryAction}
          <Row gap={8} align="stretch">
            <Button
              variant="secondary"
              title={text.previous}
              onPress={onPrevious ?? goToPrevious}
              style={{ flexGrow: 1 }}
            />
            <Button
              variant={primaryAction ? "secondary" : "primary"}
              title={nextActivity ? text.next : text.finish}
              onPress={goToNext}
              style={{ flexGrow: 4, flexShrink: 1 }}
            />
          </Row>
        </>
      }
    >
      <Row gap={8}>
        <IconTile name={stage.icon} tint={getStageTint(stage.number)} size={30} />
        <AppText variant="caption" secondary fill>
          {stage.title}
        </AppText>
        {!activity.required && activity.type !== "reading" && <Tag label={text.optional} />}
      </Row>
      <Column gap={2}>
        <Heading variant="title">{title ?? activity.prompt}</Heading>
        {"hint" in activity && <AppText secondary>{activity.hint}</AppText>}
      </Column>
      {activity.recallIds && <RecalledAnswers activityIds={activity.recallIds} />}
      {children}
    </Screen>
  );
}
