import { useState } from "react";
import { StyleSheet } from "react-native";
import { findMissingViewpoint, toggleTrait, toGrouping, VIEWPOINTS } from "../../domain/answers";
import type { Viewpoint } from "../../domain/answers";
import type { ActivityOf } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { FieldError } from "../../ui/FieldError";
import { Row } from "../../ui/Flex";
import { OptionRow } from "../../ui/OptionRow";
import { useAnnouncement } from "../../ui/use-announcement";
import { UNKNOWN_OPTION } from "../shared/labels";
import { ActivityFrame } from "./ActivityFrame";
import { useAnswer } from "./use-answer";
import { ViewpointTabs } from "./ViewpointTabs";

const PROMPTS: Record<Viewpoint, string> = {
  self: "ما الصفات التي أراها في نفسي؟",
  family: "ما الصفات التي تراها عائلتي فيّ؟",
  friends: "ما الصفات التي يراها أصدقائي فيّ؟",
  teachers: "ما الصفات التي يراها فيّ من يعلّمني؟",
};

const text = {
  instruction: "يمكن اختيار أكثر من صفة",
  missingSelf: "أختار صفة واحدة على الأقل لأتابع.",
  missingOther: `أختار صفة أو «${UNKNOWN_OPTION.label}» لأتابع.`,
};

export function TraitsActivity({ question }: { question: ActivityOf<"selfVersusOthers"> }) {
  const form = useAnswer(question);
  const grouping = toGrouping(form.value);
  const [viewpoint, setViewpoint] = useState(findMissingViewpoint(grouping) ?? "self");
  const [refusedViewpoint, setRefusedViewpoint] = useState<Viewpoint>();
  const chosenIds = grouping[viewpoint] ?? [];
  const previousViewpoint = VIEWPOINTS[VIEWPOINTS.indexOf(viewpoint) - 1];
  const options = viewpoint === "self" ? question.options : [...question.options, UNKNOWN_OPTION];
  useAnnouncement(PROMPTS[viewpoint]);

  /** Next steps through the unanswered viewpoints before it leaves the activity. */
  function submitViewpoint(): boolean {
    const missingViewpoint = findMissingViewpoint(grouping);
    if (missingViewpoint && chosenIds.length > 0) {
      if (form.ensureSaved()) setViewpoint(missingViewpoint);
      return false;
    }
    setRefusedViewpoint(viewpoint);
    return form.submitAnswer();
  }

  return (
    // The key returns each viewpoint to the top of the screen.
    <ActivityFrame
      key={viewpoint}
      activity={question}
      title={PROMPTS[viewpoint]}
      onSubmit={submitViewpoint}
      onPrevious={previousViewpoint && (() => setViewpoint(previousViewpoint))}
    >
      <ViewpointTabs value={viewpoint} grouping={grouping} onChange={setViewpoint} />
      {refusedViewpoint === viewpoint && chosenIds.length === 0 ? (
        <FieldError
          message={viewpoint === "self" ? text.missingSelf : text.missingOther}
          submitCount={form.submitCount}
        />
      ) : (
        <AppText variant="caption" secondary>
          {text.instruction}
        </AppText>
      )}
      <Row gap={8} align="stretch" wrap role="group" aria-label={PROMPTS[viewpoint]}>
        {options.map(({ id, label }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={label}
            checked={chosenIds.includes(id)}
            onPress={() => form.changeValue(toggleTrait(grouping, viewpoint, id))}
            style={styles.trait}
          />
        ))}
      </Row>
    </ActivityFrame>
  );
}

const styles = StyleSheet.create({ trait: { flexGrow: 1, flexBasis: "45%", minWidth: 150 } });
