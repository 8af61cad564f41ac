import { useLocalSearchParams } from "expo-router";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useInitialRecords, useRecords } from "../../state/hooks";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { OccupationPicker } from "../shared/OccupationPicker";
import { useOpenPlan } from "../shared/use-open-plan";
import { PlanEditor } from "./PlanEditor";

const text = { pickerTitle: "لأي مهنة أخطط؟" };

export function PlanScreen() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const openPlan = useOpenPlan("replace");
  const currentPlan = useRecords(({ plans }) => plans.find(({ id }) => id === planId));
  // A deleted plan stays visible while its screen closes.
  const initialPlan = useInitialRecords(({ plans }) => plans.find(({ id }) => id === planId));
  const plan = currentPlan ?? initialPlan;
  if (plan) return <PlanEditor plan={plan} />;
  if (planId !== "new") return <NotFoundScreen />;
  return (
    <Screen hasList header={<Header title={text.pickerTitle} />}>
      <OccupationPicker onPick={({ id }) => openPlan(id)} />
    </Screen>
  );
}
