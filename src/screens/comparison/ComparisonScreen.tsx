import { useState } from "react";
import { getOccupation } from "../../content/occupations";
import type { Occupation } from "../../domain/content-schemas";
import { LIMITS } from "../../domain/records";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useActions, useAppState } from "../../state/hooks";
import { Button } from "../../ui/Button";
import { Deferred } from "../../ui/Deferred";
import { EmptyState } from "../../ui/EmptyState";
import { Sheet } from "../../ui/Sheet";
import { OccupationPicker } from "../shared/OccupationPicker";
import { ComparedOccupations } from "./ComparedOccupations";
import { ComparisonTable } from "./ComparisonTable";
import { DecisionCard } from "./DecisionCard";

const text = {
  title: "مقارنة المهن",
  add: "أضيف مهنة",
  pickerTitle: "مهنة للمقارنة",
  emptyTitle: "أقارن قبل أن أقرر",
  emptyMessage: "أختار مهنتين أو ثلاثًا، لأرى الفرق بينها في التدريب والبيئة والمهارات.",
  singleTitle: "في المقارنة مهنة واحدة",
  singleMessage: "أضيف مهنة ثانية لتظهر المقارنة.",
};

export function ComparisonScreen() {
  const { toggleCompared } = useActions();
  const comparedIds = useAppState((state) => state.comparedIds);
  const [isPicking, setIsPicking] = useState(false);
  const compared = comparedIds.map(getOccupation);
  const canCompare = compared.length >= 2;

  function addOccupation({ id }: Occupation): void {
    toggleCompared(id);
    setIsPicking(false);
  }

  return (
    <Screen
      header={<Header title={text.title} />}
      footer={
        compared.length < LIMITS.comparisonCount && (
          <Button
            variant={canCompare ? "tonal" : "primary"}
            icon="plus"
            title={text.add}
            onPress={() => setIsPicking(true)}
          />
        )
      }
    >
      {compared.length > 0 && <ComparedOccupations occupations={compared} />}
      {compared.length === 0 && (
        <EmptyState illustration="compare" title={text.emptyTitle} message={text.emptyMessage} />
      )}
      {compared.length === 1 && (
        <EmptyState illustration="compare" title={text.singleTitle} message={text.singleMessage} />
      )}
      {canCompare && <ComparisonTable occupations={compared} />}
      <Deferred>{canCompare && <DecisionCard occupations={compared} />}</Deferred>
      {isPicking && (
        <Sheet hasList title={text.pickerTitle} onClose={() => setIsPicking(false)}>
          <OccupationPicker excludedIds={comparedIds} onPick={addOccupation} />
        </Sheet>
      )}
    </Screen>
  );
}
