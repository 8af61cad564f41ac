import { getUnmetParts, SMART_PARTS } from "../../domain/goals";
import type { GoalFields } from "../../domain/records";
import { useServices } from "../../services/services";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { useColors } from "../../ui/theme";
import { SMART_LABELS } from "./labels";

const text = { met: "متحقق", unmet: "غير متحقق" };

export function SmartChecklist({ goal }: { goal: GoalFields }) {
  const { getNow } = useServices();
  const unmetParts = getUnmetParts(goal, getNow());
  return (
    <Row wrap gap={0} style={{ columnGap: 12, rowGap: 2 }}>
      {SMART_PARTS.map((part) => (
        <ChecklistItem key={part} label={SMART_LABELS[part]} isMet={!unmetParts.includes(part)} />
      ))}
    </Row>
  );
}

function ChecklistItem({ label, isMet }: { label: string; isMet: boolean }) {
  const colors = useColors();
  const color = isMet ? colors.primary : colors.textSecondary;
  return (
    <Row gap={4} accessible role="img" aria-label={`${label}: ${isMet ? text.met : text.unmet}`}>
      <Icon name={isMet ? "circle-check" : "circle-dashed"} size={16} color={color} />
      <AppText variant={isMet ? "captionStrong" : "caption"} color={color}>
        {label}
      </AppText>
    </Row>
  );
}
