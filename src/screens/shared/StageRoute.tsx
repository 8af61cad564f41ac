import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { NotFoundScreen } from "./NotFoundScreen";
import { StageLock } from "./StageLock";

/** Renders `Content` for the route's stageNumber, if that stage exists and is unlocked. */
export function StageRoute({ Content }: { Content: ComponentType<{ stage: Stage }> }) {
  const { stageNumber } = useLocalSearchParams<{ stageNumber: string }>();
  const stage = stages.find(({ number }) => String(number) === stageNumber);
  if (!stage) return <NotFoundScreen />;
  return (
    <StageLock stage={stage}>
      <Content key={stage.number} stage={stage} />
    </StageLock>
  );
}
