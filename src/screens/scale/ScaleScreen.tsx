import { Redirect } from "expo-router";
import { useState } from "react";
import { SCALE_STAGE_NUMBER } from "../../content/activity-ids";
import { scaleItems } from "../../content/scale";
import { getStage } from "../../content/stages";
import type { ScaleAttempt } from "../../domain/records";
import { findOpenAttempt, findResumeIndex } from "../../domain/scale";
import { ProgressHeader } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useActions, useRecords } from "../../state/hooks";
import { findResult } from "../../state/selectors";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Flex";
import { TapGuard } from "../../ui/TapGuard";
import { StageLock } from "../shared/StageLock";
import { ResponseButtons } from "./ResponseButtons";
import { ScaleItemCard } from "./ScaleItemCard";

const text = {
  progress: "تقدمي في المقياس",
  previous: "العبارة السابقة",
  firstItemHint: "لا توجد إجابة صحيحة وأخرى خاطئة",
};

export function ScaleScreen() {
  const openAttempt = useRecords(({ scaleAttempts }) => findOpenAttempt(scaleAttempts));
  const hasResult = useRecords((records) => findResult(records) !== undefined);
  if (hasResult && !openAttempt) return <Redirect href="/scale/result" />;
  return (
    <StageLock stage={getStage(SCALE_STAGE_NUMBER)}>
      <Questionnaire responses={openAttempt?.responses ?? {}} />
    </StageLock>
  );
}

function Questionnaire({ responses }: { responses: ScaleAttempt["responses"] }) {
  const { answerScaleItem } = useActions();
  const [index, setIndex] = useState(() => findResumeIndex(scaleItems, responses));
  const [unsavedResponse, setUnsavedResponse] = useState<boolean>();
  // An open attempt with no unanswered item resumes at the last one, which finishes it.
  const item = scaleItems.at(Math.min(index, scaleItems.length - 1));
  if (!item) throw new Error(`No scale item at index ${index}`);

  function goToItem(nextIndex: number): void {
    setUnsavedResponse(undefined);
    setIndex(nextIndex);
  }

  const saveResponse = (liked: boolean): void => {
    if (answerScaleItem(item.id, liked)) goToItem(index + 1);
    else setUnsavedResponse(liked);
  };

  return (
    <Screen
      header={<ProgressHeader label={text.progress} value={item.order} max={scaleItems.length} />}
      footer={
        <>
          <TapGuard contentKey={item.id}>
            <ResponseButtons
              value={unsavedResponse ?? responses[item.id]}
              onRespond={saveResponse}
            />
          </TapGuard>
          {index > 0 ? (
            <Button variant="text" title={text.previous} onPress={() => goToItem(index - 1)} />
          ) : (
            <Row style={{ minHeight: 52 }}>
              <AppText variant="caption" secondary centered fill>
                {text.firstItemHint}
              </AppText>
            </Row>
          )}
        </>
      }
    >
      <ScaleItemCard item={item} />
    </Screen>
  );
}
