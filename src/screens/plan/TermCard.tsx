import { StyleSheet } from "react-native";
import { countDoneSteps } from "../../domain/plans";
import type { StepFields } from "../../domain/plans";
import type { PlanStep } from "../../domain/records";
import type { Term } from "../../domain/vocabulary";
import { isolateText } from "../../i18n/bidi";
import { formatFraction } from "../../i18n/format";
import { AppText, Heading } from "../../ui/AppText";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { Tag } from "../../ui/Tag";
import { TapGuard } from "../../ui/TapGuard";
import { radii, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { TERM_LABELS } from "../shared/labels";

const TERM_PERIODS: Record<Term, string> = {
  short: "هذه السنة الدراسية",
  medium: "خلال سنتين أو ثلاث",
  long: "بعد ذلك، حتى أبدأ العمل",
};

const text = {
  edit: (step: PlanStep): string => `تعديل الخطوة: ${step.text}`,
  suggestions: "خطوات مقترحة",
  addSuggestion: (suggestion: StepFields): string => `إضافة: ${suggestion.text}`,
  write: "أكتب خطوة",
};

interface Props {
  term: Term;
  steps: PlanStep[];
  suggestions: StepFields[];
  onToggleStep: (step: PlanStep) => void;
  onEditStep: (step: PlanStep) => void;
  onAddSuggestion: (suggestion: StepFields) => void;
  onWriteStep: () => void;
}

export function TermCard({
  term,
  steps,
  suggestions,
  onToggleStep,
  onEditStep,
  onAddSuggestion,
  onWriteStep,
}: Props) {
  const colors = useColors();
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
          <Row key={step.id} gap={0}>
            <Touchable
              role="checkbox"
              aria-label={step.text}
              aria-checked={step.done}
              style={[styles.line, styles.step]}
              onPress={() => onToggleStep(step)}
            >
              <Icon
                name={step.done ? "square-check" : "square"}
                size={24}
                color={step.done ? colors.primary : colors.inputBorder}
              />
              <AppText secondary={step.done} fill>
                {isolateText(step.text)}
              </AppText>
            </Touchable>
            <IconButton
              borderless
              icon="pencil"
              label={text.edit(step)}
              onPress={() => onEditStep(step)}
            />
          </Row>
        ))}
        {suggestions.length > 0 && (
          <AppText variant="captionStrong" secondary>
            {text.suggestions}
          </AppText>
        )}
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion.text}
            aria-label={text.addSuggestion(suggestion)}
            style={[styles.line, styles.suggestion, { backgroundColor: colors.background }]}
            onPress={() => onAddSuggestion(suggestion)}
          >
            <Icon name="circle-plus" size={22} color={colors.primary} />
            <AppText variant="caption" fill>
              {suggestion.text}
            </AppText>
          </Touchable>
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

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  step: { flex: 1 },
  suggestion: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: radii.button },
});
