import type { Level } from "../../domain/vocabulary";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { FACT_LABELS } from "./labels";

export const TRAINING_LENGTHS: { id: Level | undefined; label: string }[] = [
  { id: undefined, label: "أي مدة" },
  { id: "technical", label: "دون جامعة" },
  { id: "skilled", label: "تدريب قصير" },
];

interface Props {
  maxLevel: Level | undefined;
  onChange: (maxLevel: Level | undefined) => void;
}

export function TrainingLengthChoice({ maxLevel, onChange }: Props) {
  return (
    <ChoiceGroup
      layout="chips"
      label={FACT_LABELS.duration}
      options={TRAINING_LENGTHS}
      value={maxLevel}
      onChange={onChange}
    />
  );
}
