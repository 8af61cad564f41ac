import type { ComponentProps } from "react";
import { Card } from "../../../ui/Card";
import { TileLine } from "../../../ui/IconLine";

export function InsightCard({
  icon = "lightbulb",
  tint = "gold",
  ...lineProps
}: Partial<ComponentProps<typeof TileLine>> & { title: string }) {
  return (
    <Card>
      <TileLine icon={icon} tint={tint} {...lineProps} />
    </Card>
  );
}
