import { getUnmetParts, SMART_PARTS } from "../../domain/goals";
import type { GoalFields } from "../../domain/records";
import { formatFraction } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";
import { useServices } from "../../services/services";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Tag } from "../../ui/Tag";
import { formatGoalStatement } from "../shared/goal-text";

const text = {
  statement: "هدفي في جملة واحدة",
  statementPlaceholder: "تظهر الجملة هنا حين أكتب هدفي.",
};

export function MetPartCount({ goal }: { goal: GoalFields }) {
  const { getNow } = useServices();
  const unmetCount = getUnmetParts(goal, getNow()).length;
  return (
    <Tag
      tint={unmetCount === 0 ? "green" : "neutral"}
      label={formatFraction(SMART_PARTS.length - unmetCount, SMART_PARTS.length)}
    />
  );
}

export function GoalStatement({ goal }: { goal: GoalFields }) {
  return (
    <Card tint="primary" title={text.statement}>
      <AppText>
        {isBlank(goal.text) ? text.statementPlaceholder : formatGoalStatement(goal)}
      </AppText>
    </Card>
  );
}
