import { router } from "expo-router";
import type { ReactNode } from "react";
import { getStage, stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { findCurrentStage, getStageStatus } from "../../domain/progress";
import { MessageScreen } from "../../layout/MessageScreen";
import { useRecords } from "../../state/hooks";

const text = {
  title: (stage: Stage): string => `مرحلة «${stage.title}» مقفلة`,
  action: (stage: Stage): string => `إلى مرحلة «${stage.title}»`,
};

export function getLockMessage(stage: Stage): string {
  return `تُفتح هذه المرحلة بعد إنهاء «${getStage(stage.number - 1).title}».`;
}

/** Replaces its children with an explanation while `stage` is locked. */
export function StageLock({ stage, children }: { stage: Stage; children: ReactNode }) {
  const isLocked = useRecords((records) => getStageStatus(stage, records) === "locked");
  const currentStage = useRecords((records) => findCurrentStage(stages, records));
  if (!isLocked || !currentStage) return children;
  return (
    <MessageScreen
      illustration="locked"
      title={text.title(stage)}
      message={getLockMessage(stage)}
      actionTitle={text.action(currentStage)}
      onAction={() => router.replace(`/stages/${currentStage.number}`)}
    />
  );
}
