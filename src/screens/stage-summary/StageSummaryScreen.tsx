import { Redirect, router } from "expo-router";
import { useEffect } from "react";
import type { ReactElement } from "react";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { canCompleteStage, getStageStatus } from "../../domain/progress";
import { Header } from "../../layout/Header";
import { goToStageMap } from "../../layout/navigation";
import { Screen } from "../../layout/Screen";
import { useActions, useAppState, useRecords } from "../../state/hooks";
import { Button } from "../../ui/Button";
import { Deferred } from "../../ui/Deferred";
import { StageRoute } from "../shared/StageRoute";
import { AnswerRecap } from "./AnswerRecap";
import { CompletionBanner } from "./CompletionBanner";
import { StageFinding } from "./findings/StageFinding";

const text = {
  title: "ملخص المرحلة",
  toStageMap: "إلى المراحل",
  toPortfolio: "إلى ملفي",
  retry: "أحفظ إنهاء المرحلة",
};

export function StageSummaryScreen() {
  return <StageRoute Content={StageSummary} />;
}

function StageSummary({ stage }: { stage: Stage }) {
  const { completeStage, prepareInterstitial, leaveSummary } = useActions();
  const isCompleted = useRecords((records) => getStageStatus(stage, records) === "completed");
  const canComplete = useRecords((records) => canCompleteStage(stage, records));
  const isNewlyCompleted = useAppState((state) => state.newlyCompletedStageNumber === stage.number);

  // Unmounting covers every way of leaving, the hardware Back button included.
  useEffect(() => {
    if (completeStage(stage)) void prepareInterstitial();
    return () => void leaveSummary();
  }, [stage, completeStage, prepareInterstitial, leaveSummary]);

  if (!isCompleted && !canComplete) return <Redirect href={`/stages/${stage.number}`} />;

  function renderAction(): ReactElement {
    if (!isCompleted) return <Button title={text.retry} onPress={() => completeStage(stage)} />;
    if (isNewlyCompleted && stage.number === stages.length) {
      return <Button title={text.toPortfolio} onPress={() => router.replace("/portfolio")} />;
    }
    return <Button title={text.toStageMap} onPress={goToStageMap} />;
  }

  return (
    <Screen header={<Header title={text.title} />} footer={renderAction()}>
      {isCompleted && <CompletionBanner stage={stage} isNew={isNewlyCompleted} />}
      <StageFinding stageNumber={stage.number} />
      <Deferred>
        <AnswerRecap stage={stage} />
      </Deferred>
    </Screen>
  );
}
