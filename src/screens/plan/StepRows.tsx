import { StyleSheet } from "react-native";
import type { PlanStep } from "../../domain/records";
import { isolateText } from "../../i18n/bidi";
import { useActions } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/Button";
import { Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { memoizeRow } from "../../ui/memoize-row";
import { radii, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";

const text = {
  edit: (stepText: string): string => `تعديل الخطوة: ${stepText}`,
  add: (stepText: string): string => `إضافة: ${stepText}`,
};

interface StepRowProps {
  planId: string;
  step: PlanStep;
  onEdit: () => void;
}

export const StepRow = memoizeRow(function StepRow({ planId, step, onEdit }: StepRowProps) {
  const colors = useColors();
  const { updateStep } = useActions();
  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-label={step.text}
        aria-checked={step.done}
        style={[styles.line, styles.step]}
        onPress={() => updateStep(planId, { ...step, done: !step.done })}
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
      <IconButton borderless icon="pencil" label={text.edit(step.text)} onPress={onEdit} />
    </Row>
  );
}, "onEdit");

interface SuggestionRowProps {
  stepText: string;
  onAdd: () => void;
}

export const SuggestionRow = memoizeRow(function SuggestionRow({
  stepText,
  onAdd,
}: SuggestionRowProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={text.add(stepText)}
      style={[styles.line, styles.suggestion, { backgroundColor: colors.background }]}
      onPress={onAdd}
    >
      <Icon name="circle-plus" size={22} color={colors.primary} />
      <AppText variant="caption" fill>
        {stepText}
      </AppText>
    </Touchable>
  );
}, "onAdd");

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  step: { flex: 1 },
  suggestion: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: radii.button },
});
