import { router } from "expo-router";
import { useState } from "react";
import type { ActivityOf } from "../../domain/content-schemas";
import { isActivityAnswered, isActivityStarted } from "../../domain/progress";
import { useRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { FieldError } from "../../ui/FieldError";
import { ActivityFrame } from "./ActivityFrame";
import { IconBanner } from "./IconBanner";
import { ToolOutcome } from "./ToolOutcome";

const TOOLS = {
  scale: { href: "/scale", open: "أبدأ المقياس", missing: "أكمل المقياس لأتابع." },
  occupations: { href: "/occupations", open: "أتصفح المهن", missing: undefined },
  goal: { href: "/goals/new", open: "أكتب هدفي", missing: "أحفظ هدفًا واحدًا لأتابع." },
  plan: {
    href: "/plans/new",
    open: "أضع خطتي",
    missing: "أضع خطة فيها خطوة واحدة على الأقل لأتابع.",
  },
  path: { href: "/path", open: "أختار مساري", missing: "أختار مساري لأتابع." },
} as const;

const text = { resumeScale: "أتابع المقياس" };

export function TaskActivity({ activity }: { activity: ActivityOf<"task"> }) {
  const { href, open, missing } = TOOLS[activity.tool];
  const isDone = useRecords((records) => isActivityAnswered(activity, records));
  const isScaleStarted = useRecords(
    (records) => activity.tool === "scale" && isActivityStarted(activity, records),
  );
  const [submitCount, setSubmitCount] = useState(0);
  const isMissing = activity.required && !isDone;

  function validateTask(): boolean {
    if (isMissing) setSubmitCount(submitCount + 1);
    return !isMissing;
  }

  return (
    <ActivityFrame
      activity={activity}
      onSubmit={validateTask}
      primaryAction={
        !isDone && (
          <Button
            title={isScaleStarted ? text.resumeScale : open}
            onPress={() => router.push(href)}
          />
        )
      }
    >
      {isMissing && missing && submitCount > 0 && (
        <FieldError message={missing} submitCount={submitCount} />
      )}
      {!isDone && (
        <Card>
          <IconBanner activity={activity} />
          <AppText>{activity.body}</AppText>
        </Card>
      )}
      <ToolOutcome tool={activity.tool} />
    </ActivityFrame>
  );
}
