import { router } from "expo-router";
import { getOccupation } from "../../content/occupations";
import { findNextStep } from "../../domain/plans";
import type { Plan } from "../../domain/records";
import { isolateText } from "../../i18n/bidi";
import { useRecords } from "../../state/hooks";
import { findPathPlan } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Card";
import { Notice } from "../../ui/Notice";
import { OccupationLink } from "../shared/OccupationRow";
import { useOpenPlan } from "../shared/use-open-plan";

const text = {
  path: "مساري المهني",
  choose: "أختار مساري",
  nextStep: "خطوتي التالية",
  noSteps: "أضع خطة لهذه المهنة، وأبدأ بخطوة صغيرة.",
  allDone: "أنجزت كل خطواتي، وأضيف خطوة جديدة.",
  createPlan: "أضع خطتي",
  openPlan: "إلى خطتي",
};

function getNextStepText(plan: Plan | undefined): string {
  if (!plan || plan.steps.length === 0) return text.noSteps;
  const step = findNextStep(plan);
  return step ? isolateText(step.text) : text.allDone;
}

export function ChosenPath() {
  const pathChoice = useRecords((records) => records.pathChoice);
  const plan = useRecords(findPathPlan);
  const openPlan = useOpenPlan();
  if (!pathChoice) return <Button title={text.choose} onPress={() => router.push("/path")} />;
  return (
    <>
      <Divider />
      <OccupationLink occupation={getOccupation(pathChoice.occupationId)} description={text.path} />
      <Notice icon="footprints" title={text.nextStep} message={getNextStepText(plan)} />
      <Button
        title={plan ? text.openPlan : text.createPlan}
        onPress={() => openPlan(pathChoice.occupationId)}
      />
    </>
  );
}
