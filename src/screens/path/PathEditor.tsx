import { useState } from "react";
import { findOccupation, getOccupation } from "../../content/occupations";
import type { Occupation } from "../../domain/content-schemas";
import { PATH_DRAFT_ID } from "../../domain/drafts";
import { changeOccupation, isReasonValid } from "../../domain/path-choice";
import { LIMITS } from "../../domain/records";
import type { Scores } from "../../domain/vocabulary";
import { isBlank } from "../../i18n/normalize";
import { Header } from "../../layout/Header";
import { closeScreen } from "../../layout/navigation";
import { Screen } from "../../layout/Screen";
import { useActions, useInitialRecords } from "../../state/hooks";
import { useDraft } from "../../state/use-draft";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Deferred } from "../../ui/Deferred";
import { FieldError } from "../../ui/FieldError";
import { Row } from "../../ui/Flex";
import { TextField } from "../../ui/TextField";
import { DraftNotice } from "../shared/DraftNotice";
import { FitCard } from "../shared/FitCard";
import { getResultHeadline } from "../shared/headlines";
import { REASON_LABEL } from "../shared/labels";
import { TopCode } from "../shared/TopCode";
import { PathFields } from "./PathFields";

const text = {
  title: "اختيار مساري",
  occupationMissing: "أختار مهنة أولًا.",
  reasonHint: "أفكر في قدراتي وميولي ورغباتي وظروفي.",
  reasonMissing: "أكتب السبب، ولو في جملة واحدة.",
  save: "أحفظ مساري",
  saved: "حُفظ مساري",
  replaceTitle: "تغيير مساري",
  replaceMessage: (name: string): string =>
    `سيحل هذا الاختيار وسببه محل اختياري السابق: ${name}. تبقى خططي وأهدافي كما هي.`,
  confirmReplace: "أعتمد الاختيار الجديد",
};

interface Props {
  scores: Scores;
  preselected: Occupation | undefined;
}

export function PathEditor({ scores, preselected }: Props) {
  const { choosePath, showToast } = useActions();
  const existing = useInitialRecords((records) => records.pathChoice);
  const savedFields = {
    occupationId: existing?.occupationId ?? "",
    reason: existing?.reason ?? "",
  };
  const { fields, isRestored, updateFields, deleteDraft, revertFields } = useDraft(
    PATH_DRAFT_ID,
    savedFields,
    (restored) =>
      preselected ? changeOccupation(restored, preselected.id, savedFields) : restored,
  );
  const [submitCount, setSubmitCount] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const occupation = findOccupation(fields.occupationId);

  function savePath(): void {
    setIsConfirming(false);
    if (!occupation || !choosePath(occupation, fields.reason)) return;
    deleteDraft();
    showToast({ message: text.saved, icon: "circle-check" });
    closeScreen();
  }

  function submitPath(): void {
    if (!occupation || !isReasonValid(fields.reason)) setSubmitCount(submitCount + 1);
    else if (!existing) savePath();
    else if (existing.occupationId === occupation.id && existing.reason === fields.reason)
      closeScreen();
    else setIsConfirming(true);
  }

  return (
    <Screen
      header={<Header title={text.title} />}
      footer={<Button title={text.save} onPress={submitPath} />}
    >
      {isRestored && <DraftNotice onDiscard={revertFields} />}
      <Card>
        <Row wrap>
          <AppText variant="label" style={{ flexGrow: 1, flexBasis: 140 }}>
            {getResultHeadline(scores)}
          </AppText>
          <TopCode scores={scores} />
        </Row>
      </Card>
      <Card>
        <PathFields
          occupation={occupation}
          onChange={(next) => updateFields(changeOccupation(fields, next?.id ?? "", savedFields))}
        />
        {submitCount > 0 && !occupation && (
          <FieldError message={text.occupationMissing} submitCount={submitCount} />
        )}
        <TextField
          label={REASON_LABEL}
          hint={text.reasonHint}
          multiline
          value={fields.reason}
          onChangeText={(reason) => updateFields({ reason })}
          lengthLimit={LIMITS.reasonLength}
          error={
            submitCount > 0 && occupation && isBlank(fields.reason) ? text.reasonMissing : undefined
          }
          submitCount={submitCount}
        />
      </Card>
      <Deferred>{occupation && <FitCard occupation={occupation} />}</Deferred>
      {isConfirming && existing && (
        <ConfirmSheet
          title={text.replaceTitle}
          message={text.replaceMessage(getOccupation(existing.occupationId).name)}
          confirmTitle={text.confirmReplace}
          onConfirm={savePath}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
