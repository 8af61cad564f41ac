import { StyleSheet } from "react-native";
import { countDoneSteps } from "../../domain/plans";
import type { StepFields } from "../../domain/plans";
import type { PlanStep } from "../../domain/records";
import type { Term } from "../../domain/vocabulary";
import { formatFraction } from "../../i18n/format";
import { useActions } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { Tag } from "../../ui/Tag";
import { TapGuard } from "../../ui/TapGuard";
import { TERM_LABELS } from "../shared/labels";
import { StepRow, SuggestionRow } from "./StepRows";

const TERM_PERIODS: Record<Term, string> = {
  short: "هذه السنة الدراسية",
  medium: "خلال سنتين أو ثلاث",
  long: "بعد ذلك، حتى أبدأ العمل",
};

const text = {
  suggestions: "خطوات مقترحة",
  write: "أكتب خطوة",
};

interface Props {
  planId: string;
  term: Term;
  steps: PlanStep[];
  suggestions: StepFields[];
  onEditStep: (step: PlanStep) => void;
  onWriteStep: () => void;
}

export function TermCard({ planId, term, steps, suggestions, onEditStep, onWriteStep }: Props) {
  const { addStep } = useActions();
  return (
    <TapGuard contentKey={steps.length}>
      <Card style={styles.card}>
        <Row>
          <Column gap={0} fill>
            <Heading>{TERM_LABELS[term]}</Heading>
            <AppText variant="caption" secondary>
              {TERM_PERIODS[term]}
            </AppText>
          </Column>
          {steps.length > 0 && (
            <Tag tint="primary" label={formatFraction(countDoneSteps(steps), steps.length)} />
          )}
        </Row>
        {steps.map((step) => (
          <StepRow key={step.id} planId={planId} step={step} onEdit={() => onEditStep(step)} />
        ))}
        {suggestions.length > 0 && (
          <AppText variant="captionStrong" secondary>
            {text.suggestions}
          </AppText>
        )}
        {suggestions.map((suggestion) => (
          <SuggestionRow
            key={suggestion.text}
            stepText={suggestion.text}
            onAdd={() => addStep(planId, suggestion)}
          />
        ))}
        <Button
          variant="text"
          icon="pencil"
          title={text.write}
          aria-label={`${text.write}: ${TERM_LABELS[term]}`}
          onPress={onWriteStep}
        />
      </Card>
    </TapGuard>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingBottom: 6 } });
