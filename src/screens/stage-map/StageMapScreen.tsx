import { router } from "expo-router";
import { View } from "react-native";
import { stages } from "../../content/stages";
import { findCurrentStage } from "../../domain/progress";
import { AdBanner } from "../../layout/AdBanner";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useRecords } from "../../state/hooks";
import { IconButton } from "../../ui/Button";
import { DeferredList } from "../../ui/Deferred";
import { LinkRow } from "../../ui/LinkRow";
import { Logo } from "../../ui/Logo";
import { APP_NAME } from "../shared/labels";
import { ProgressCard } from "./ProgressCard";
import { StageRow } from "./StageRow";

const text = {
  portfolio: "ملفي",
  settings: "الإعدادات",
  occupations: "أستكشف المهن",
  occupationsDescription: "مهامها ومهاراتها والطريق إليها",
};

export function StageMapScreen() {
  const currentStage = useRecords((records) => findCurrentStage(stages, records));
  return (
    <Screen
      header={
        <Header title={APP_NAME} leading={<Logo size={40} />}>
          <IconButton
            icon="folder-open"
            label={text.portfolio}
            onPress={() => router.push("/portfolio")}
          />
          <IconButton
            icon="settings"
            label={text.settings}
            onPress={() => router.push("/settings")}
          />
        </Header>
      }
      banner={<AdBanner slot="stageMap" />}
    >
      <ProgressCard currentStage={currentStage} />
      <View>
        <DeferredList immediateCount={6}>
          {stages.map((stage) => (
            <StageRow key={stage.number} stage={stage} isCurrent={stage === currentStage} />
          ))}
        </DeferredList>
      </View>
      <LinkRow
        icon="briefcase"
        title={text.occupations}
        description={text.occupationsDescription}
        onPress={() => router.push("/occupations")}
      />
    </Screen>
  );
}
