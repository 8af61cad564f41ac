import { router } from "expo-router";
import { inclinationTypes } from "../../content/scale";
import type { FinishedAttempt } from "../../domain/records";
import { isFinished, MAX_SCORE } from "../../domain/scale";
import { formatDate } from "../../i18n/dates";
import { formatFraction } from "../../i18n/format";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useRecords } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { DeferredList } from "../../ui/Deferred";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { ProgressBar } from "../../ui/ProgressBar";
import { ScaleRequiredScreen } from "../shared/ScaleRequiredScreen";
import { getTypeTint } from "../shared/tints";
import { TopCode } from "../shared/TopCode";

const text = {
  title: "محاولاتي",
  attempt: (position: number): string => `المحاولة ${position}`,
  single: "حين أعيد المقياس، أرى هنا كيف تغيّرت درجة كل نمط.",
  several: "تعتمد المهن المقترحة على أحدث محاولة.",
  change: (difference: number): string => {
    if (difference === 0) return "لم تتغير";
    return difference > 0 ? `زادت ${difference}` : `نقصت ${-difference}`;
  },
};

export function ScaleHistoryScreen() {
  const attempts = useRecords(({ scaleAttempts }) => scaleAttempts.filter(isFinished));
  if (attempts.length === 0)
    return <ScaleRequiredScreen onOpenScale={() => router.replace("/scale")} />;
  return (
    <Screen header={<Header title={text.title} />}>
      <Notice
        icon="rotate-ccw-clock"
        message={attempts.length === 1 ? text.single : text.several}
      />
      <DeferredList immediateCount={1}>
        {attempts
          .map((attempt, index) => (
            <AttemptCard
              key={attempt.id}
              attempt={attempt}
              previous={attempts[index - 1]}
              position={index + 1}
            />
          ))
          .reverse()}
      </DeferredList>
    </Screen>
  );
}

interface AttemptCardProps {
  attempt: FinishedAttempt;
  previous: FinishedAttempt | undefined;
  position: number;
}

function AttemptCard({ attempt: { scores, finishedAt }, previous, position }: AttemptCardProps) {
  return (
    <Card>
      <Row wrap style={{ justifyContent: "space-between" }}>
        <Column gap={0}>
          <Heading>{text.attempt(position)}</Heading>
          <AppText variant="caption" secondary>
            {formatDate(finishedAt)}
          </AppText>
        </Column>
        <TopCode scores={scores} />
      </Row>
      {inclinationTypes.map(({ code, name, icon }) => (
        <Row key={code} gap={10} accessible>
          <IconTile name={icon} tint={getTypeTint(code)} size={36} />
          <Column gap={2} fill>
            <Row gap={8}>
              <AppText
                variant="captionStrong"
                fill
              >{`${name}: ${formatFraction(scores[code], MAX_SCORE)}`}</AppText>
              {previous && (
                <AppText variant="caption" secondary>
                  {text.change(scores[code] - previous.scores[code])}
                </AppText>
              )}
            </Row>
            <ProgressBar value={scores[code]} max={MAX_SCORE} tint={getTypeTint(code)} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
