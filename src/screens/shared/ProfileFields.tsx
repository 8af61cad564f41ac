import { LIMITS } from "../../domain/records";
import { GRADES } from "../../domain/vocabulary";
import type { Grade } from "../../domain/vocabulary";
import { Card } from "../../ui/Card";
import { ChoiceGroup } from "../../ui/ChoiceGroup";
import { FieldError } from "../../ui/FieldError";
import { TextField } from "../../ui/TextField";
import { GRADE_LABELS } from "./labels";

const text = { grade: "صفّي", gradeMissing: "أختار صفّي أولًا.", name: "اسمي الأول (اختياري)" };

const GRADE_OPTIONS = GRADES.map((grade) => ({ id: grade, label: GRADE_LABELS[grade] }));

interface Props {
  grade: Grade | undefined;
  firstName: string;
  onChangeGrade: (grade: Grade) => void;
  onChangeName: (firstName: string) => void;
  submitCount?: number;
}

export function ProfileFields({
  grade,
  firstName,
  onChangeGrade,
  onChangeName,
  submitCount = 0,
}: Props) {
  return (
    <Card>
      <ChoiceGroup
        label={text.grade}
        options={GRADE_OPTIONS}
        value={grade}
        onChange={onChangeGrade}
      />
      {submitCount > 0 && grade === undefined && (
        <FieldError message={text.gradeMissing} submitCount={submitCount} />
      )}
      <TextField
        label={text.name}
        value={firstName}
        onChangeText={onChangeName}
        lengthLimit={LIMITS.nameLength}
        submitCount={submitCount}
        autoCorrect={false}
      />
    </Card>
  );
}
