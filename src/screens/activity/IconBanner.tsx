import type { ActivityOf } from "../../domain/content-schemas";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/Icon";
import { getStageTint } from "../shared/tints";

export function IconBanner({ activity }: { activity: ActivityOf<"reading" | "task"> }) {
  const tint = getStageTint(activity.stageNumber);
  return (
    <Card tint={tint} style={{ alignItems: "center", paddingVertical: 20 }}>
      <IconTile name={activity.icon} tint={tint} size={80} onTint />
    </Card>
  );
}
