import { router } from "expo-router";
import { findOpenAttempt } from "../../domain/scale";
import { getInterestTypes, getProfileShape } from "../../domain/scale-interpretation";
import { Header } from "../../layout/Header";
import { closeScreen } from "../../layout/navigation";
import { Screen } from "../../layout/Screen";
import { useActions, useRecords } from "../../state/hooks";
import { findResult } from "../../state/selectors";
import { AppText } from "../../ui/AppText";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Deferred } from "../../ui/Deferred";
import { ScaleRequiredScreen } from "../shared/ScaleRequiredScreen";
import { ScoreBars } from "../shared/ScoreBars";
import { MatchList } from "./MatchList";
import { ResultHeadline } from "./ResultHeadline";
import { ResultNotes } from "./ResultNotes";
import { ExperimentsCard, TypeCard } from "./TypeCards";

const text = {
  title: "نتيجتي",
  history: "محاولاتي السابقة",
  continue: "أتابع",
  disclaimer:
    "المقياس أداة للاستكشاف، وليس اختبارًا مثبتًا علميًا. ميولي تتغير مع التجربة، وتبقى نتائجي السابقة محفوظة حين أعيده.",
  retake: "أعيد المقياس",
  resume: "أتابع محاولتي الجديدة",
};

export function ScaleResultScreen() {
  const { startAttempt } = useActions();
  const result = useRecords(findResult);
  const hasOpenAttempt = useRecords(
    ({ scaleAttempts }) => findOpenAttempt(scaleAttempts) !== undefined,
  );
  if (!result) return <ScaleRequiredScreen onOpenScale={() => router.replace("/scale")} />;

  const { scores } = result;
  const isClear = getProfileShape(scores) === "clear";

  function startRetake(): void {
    if (startAttempt()) router.replace("/scale");
  }

  return (
    <Screen
      header={
        <Header title={text.title}>
          <IconButton
            icon="rotate-ccw-clock"
            label={text.history}
            onPress={() => router.push("/scale/history")}
          />
        </Header>
      }
      footer={<Button title={text.continue} onPress={closeScreen} />}
    >
      <ResultHeadline scores={scores} />
      {!isClear && <ExperimentsCard />}
      <Card>
        <ScoreBars scores={scores} />
        <ResultNotes scores={scores} />
      </Card>
      <Deferred>
        {getInterestTypes(scores).map((type) => (
          <TypeCard key={type} type={type} score={scores[type]} showExperiment={isClear} />
        ))}
        <MatchList scores={scores} />
        <Card>
          <AppText variant="caption" secondary>
            {text.disclaimer}
          </AppText>
          <Button
            variant="tonal"
            icon="rotate-ccw"
            title={hasOpenAttempt ? text.resume : text.retake}
            onPress={startRetake}
          />
        </Card>
      </Deferred>
    </Screen>
  );
}
