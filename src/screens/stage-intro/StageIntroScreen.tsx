import { router } from "expo-router";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { findUnfinishedActivity, getStageStatus, isStageBegun } from "../../domain/progress";
import { formatFraction } from "../../i18n/format";
import { formatCount } from "../../i18n/plural";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useRecords } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Flex";
import { IconLine } from "../../ui/IconLine";
import { StageIllustration } from "../../ui/illustrations/StageIllustration";
import { TagList } from "../../ui/Tag";
import { StageRoute } from "../shared/StageRoute";
import { getStageTint } from "../shared/tints";
import { useFinishStage } from "../shared/use-finish-stage";

const ACTIVITY_COUNT_FORMS = {
  zero: "لا أنشطة",
  one: "نشاط واحد",
  two: "نشاطان",
  few: "أنشطة",
  many: "نشاطًا",
  other: "نشاط",
};

const text = {
  position: (stage: Stage): string => `المرحلة ${formatFraction(stage.number, stages.length)}`,
  duration: "من 10 إلى 15 دقيقة",
  goals: "في هذه المرحلة",
  begin: "أبدأ",
  resume: "أتابع",
  summary: "ملخص المرحلة",
  review: "أراجع الأنشطة",
};

export function StageIntroScreen() {
  return <StageRoute Content={StageIntro} />;
}

function StageIntro({ stage }: { stage: Stage }) {
  const tint = getStageTint(stage.number);
  return (
    <Screen
      header={<Header title={text.position(stage)} />}
      footer={<IntroActions stage={stage} />}
    >
      <Card tint={tint}>
        <StageIllustration stageNumber={stage.number} />
      </Card>
      <Column gap={6}>
        <Column gap={0}>
          <Heading variant="display">{stage.title}</Heading>
          <AppText secondary>{stage.goalLine}</AppText>
        </Column>
        <TagList
          tint={tint}
          labels={[formatCount(stage.activities.length, ACTIVITY_COUNT_FORMS), text.duration]}
        />
      </Column>
      <Card title={text.goals}>
        {stage.goals.map((goal) => (
          <IconLine key={goal} icon="target" tint={tint}>
            {goal}
          </IconLine>
        ))}
      </Card>
    </Screen>
  );
}

function IntroActions({ stage }: { stage: Stage }) {
  const isCompleted = useRecords((records) => getStageStatus(stage, records) === "completed");
  const isBegun = useRecords((records) => isStageBegun(stage, records));
  const unfinishedActivity = useRecords((records) => findUnfinishedActivity(stage, records));
  const finishStage = useFinishStage(stage);

  function openActivity(): void {
    const activity = unfinishedActivity ?? stage.activities[0];
    if (activity) router.replace(`/activities/${activity.id}`);
  }

  if (isCompleted) {
    return (
      <>
        <Button title={text.summary} onPress={finishStage} />
        <Button variant="text" title={text.review} onPress={openActivity} />
      </>
    );
  }
  return (
    <Button
      title={isBegun ? text.resume : text.begin}
      onPress={unfinishedActivity ? openActivity : finishStage}
    />
  );
}
