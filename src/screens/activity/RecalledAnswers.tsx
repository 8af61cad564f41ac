import { StyleSheet } from "react-native";
import { getActivity } from "../../content/stages";
import { findAnswerValue } from "../../domain/answers";
import { isQuestion } from "../../domain/progress";
import { formatCommaList } from "../../i18n/format";
import { useInitialRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { Column, Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { radii, useColors } from "../../ui/theme";
import { formatAnswer } from "../shared/answer-text";

const text = { title: "من إجاباتي السابقة" };

export function RecalledAnswers({ activityIds }: { activityIds: string[] }) {
  const { container, text: color } = useColors().tints.neutral;
  const answers = useInitialRecords((records) => records.answers);
  const lines = activityIds
    .map(getActivity)
    .filter(isQuestion)
    .flatMap((question) => {
      const answerLines = formatAnswer(question, findAnswerValue(answers, question.id));
      return answerLines.length > 0 ? [`${question.label}: ${formatCommaList(answerLines)}`] : [];
    });
  if (lines.length === 0) return null;
  return (
    <Column gap={2} style={[styles.box, { backgroundColor: container }]}>
      <Row gap={6}>
        <Icon name="bookmark" size={14} color={color} />
        <AppText variant="captionStrong" color={color} fill>
          {text.title}
        </AppText>
      </Row>
      {lines.map((line) => (
        <AppText key={line} variant="caption">
          {line}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: radii.button },
});
