import { router } from "expo-router";
import { Fragment } from "react";
import { findAnswerValue } from "../../domain/answers";
import type { Question, Stage } from "../../domain/content-schemas";
import { isQuestion } from "../../domain/progress";
import { useRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/Button";
import { Card, Divider } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { LabeledValue } from "../../ui/LabeledValue";
import { useColors } from "../../ui/theme";
import { formatAnswer } from "../shared/answer-text";

const text = {
  title: "إجاباتي",
  unanswered: "لم أجب بعد",
  edit: (label: string): string => `تعديل: ${label}`,
};

export function AnswerRecap({ stage }: { stage: Stage }) {
  return (
    <Card title={text.title}>
      {stage.activities.filter(isQuestion).map((question, index) => (
        <Fragment key={question.id}>
          {index > 0 && <Divider />}
          <RecapRow question={question} />
        </Fragment>
      ))}
    </Card>
  );
}

function RecapRow({ question }: { question: Question }) {
  const { primary } = useColors();
  const lines = useRecords(({ answers }) =>
    formatAnswer(question, findAnswerValue(answers, question.id)),
  );
  return (
    <Row gap={0} align="flex-start">
      <Column fill>
        <LabeledValue label={question.label}>
          <AppText secondary={lines.length === 0}>{lines.join("\n") || text.unanswered}</AppText>
        </LabeledValue>
      </Column>
      <IconButton
        borderless
        icon="pencil"
        color={primary}
        label={text.edit(question.label)}
        onPress={() => router.push(`/activities/${question.id}?from=summary`)}
      />
    </Row>
  );
}
