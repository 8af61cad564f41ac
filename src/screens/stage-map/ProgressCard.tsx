import { router } from "expo-router";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { countCompletedStages, findUnfinishedActivity, isStageBegun } from "../../domain/progress";
import { isolateText } from "../../i18n/bidi";
import { isBlank } from "../../i18n/normalize";
import { formatCount } from "../../i18n/plural";
import { useRecords } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { ChosenPath } from "./ChosenPath";
import { ProgressRing } from "./ProgressRing";

const STAGE_COUNT_FORMS = {
  zero: "",
  one: "مرحلة واحدة",
  two: "مرحلتين",
  few: "مراحل",
  many: "مرحلة",
  other: "مرحلة",
};

const text = {
  greeting: (name: string): string => (isBlank(name) ? "أهلًا وسهلًا" : `أهلًا ${isolateText(name)}`),
  first: (stage: Stage): string => `رحلتي تبدأ بسؤال: ${stage.title}؟`,
  progress: (count: number, stage: Stage): string =>
    `أنهيت ${formatCount(count, STAGE_COUNT_FORMS)}، والتالية: ${stage.title}`,
  finished: "أنهيت المراحل العشر، وبدأ طريقي.",
  begin: (stage: Stage): string => `أبدأ المرحلة ${stage.number}`,
  resume: "أتابع من حيث توقفت",
};

function getStatusLine(completedCount: number, currentStage: Stage | undefined): string {
  if (!currentStage) return text.finished;
  return completedCount === 0
    ? text.first(currentStage)
    : text.progress(completedCount, currentStage);
}

export function ProgressCard({ currentStage }: { currentStage: Stage | undefined }) {
  const firstName = useRecords(({ profile }) => profile?.firstName ?? "");
  const completedCount = useRecords((records) => countCompletedStages(stages, records));
  return (
    <Card>
      <Row>
        <Column gap={0} fill>
          <Heading variant="title">{text.greeting(firstName)}</Heading>
          <AppText secondary>{getStatusLine(completedCount, currentStage)}</AppText>
        </Column>
        <ProgressRing value={completedCount} max={stages.length} />
      </Row>
      {currentStage ? <ResumeButton stage={currentStage} /> : <ChosenPath />}
    </Card>
  );
}

function ResumeButton({ stage }: { stage: Stage }) {
  const isBegun = useRecords((records) => isStageBegun(stage, records));
  const activity = useRecords((records) => findUnfinishedActivity(stage, records));
  return (
    <Button
      title={isBegun ? text.resume : text.begin(stage)}
      onPress={() =>
        router.push(isBegun && activity ? `/activities/${activity.id}` : `/stages/${stage.number}`)
      }
    />
  );
}
