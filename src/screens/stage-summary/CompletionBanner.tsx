import { StyleSheet, View } from "react-native";
import { stages } from "../../content/stages";
import type { Stage } from "../../domain/content-schemas";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Confetti } from "../../ui/Confetti";
import { Entrance } from "../../ui/Entrance";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { StateIllustration } from "../../ui/illustrations/StateIllustration";
import { useColors } from "../../ui/theme";
import { getStageTint } from "../shared/tints";

const text = {
  completed: (stage: Stage): string => `أنهيت مرحلة «${stage.title}»`,
  unlocked: (stage: Stage): string => `فُتحت مرحلة «${stage.title}»`,
  finalTitle: "أنهيت المراحل العشر",
  finalMessage: "عرفت نفسي أكثر، واخترت مساري. كل ما أنجزته محفوظ في ملفي.",
};

const POP_IN = { opacity: 0, scale: 0.6 };

export function CompletionBanner({ stage, isNew }: { stage: Stage; isNew: boolean }) {
  const tint = getStageTint(stage.number);
  const color = useColors().tints[tint].text;
  const nextStage = stages.find(({ number }) => number === stage.number + 1);
  if (isNew && !nextStage) return <FinalCelebration />;
  return (
    <Card tint={tint}>
      <Row>
        <View style={isNew && styles.confettiArea}>
          {isNew && <Confetti radius={40} />}
          <IconTile name={isNew ? "party-popper" : stage.icon} tint={tint} size={52} onTint />
        </View>
        <Column gap={0} fill>
          <Heading color={color}>{text.completed(stage)}</Heading>
          <AppText variant="caption" color={color}>
            {isNew && nextStage ? text.unlocked(nextStage) : stage.goalLine}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function FinalCelebration() {
  return (
    <Card style={styles.final}>
      <Entrance from={POP_IN}>
        <StateIllustration name="celebration" />
      </Entrance>
      <Heading variant="title" centered>
        {text.finalTitle}
      </Heading>
      <AppText secondary centered>
        {text.finalMessage}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  confettiArea: { padding: 16 },
  final: { alignItems: "center", gap: 4 },
});
