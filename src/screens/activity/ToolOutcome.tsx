import { router } from "expo-router";
import { getOccupation } from "../../content/occupations";
import type { ActivityOf } from "../../domain/content-schemas";
import { useRecords } from "../../state/hooks";
import { findResult, getFavouriteOccupations } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { GoalsCard } from "../shared/GoalsCard";
import { OccupationLink } from "../shared/OccupationRow";
import { PlanLink } from "../shared/PlanLink";
import { ResultOverview } from "../shared/ResultOverview";

const text = {
  result: "عرض نتيجتي",
  favourites: "المفضلة",
  allFavourites: "عرض كل المفضلة",
  goals: "أهدافي",
  plans: "خططي",
  anotherPlan: "أضيف خطة",
  path: "مساري المهني",
  changePath: "أغيّر مساري",
};

const MAX_LISTED_FAVOURITES = 3;

const OUTCOMES = {
  scale: ScaleOutcome,
  occupations: FavouritesOutcome,
  goal: GoalOutcome,
  plan: PlanOutcome,
  path: PathOutcome,
};

/** What the student has made with a task's tool, if anything. */
export function ToolOutcome({ tool }: { tool: ActivityOf<"task">["tool"] }) {
  const Outcome = OUTCOMES[tool];
  return <Outcome />;
}

function ScaleOutcome() {
  const result = useRecords(findResult);
  if (!result) return null;
  return (
    <Card>
      <ResultOverview scores={result.scores} />
      <Button variant="tonal" title={text.result} onPress={() => router.push("/scale/result")} />
    </Card>
  );
}

function FavouritesOutcome() {
  const favourites = useRecords(getFavouriteOccupations);
  if (favourites.length === 0) return null;
  return (
    <Card title={text.favourites}>
      {favourites.slice(-MAX_LISTED_FAVOURITES).map((occupation) => (
        <OccupationLink key={occupation.id} occupation={occupation} />
      ))}
      <Button
        variant="text"
        title={text.allFavourites}
        onPress={() => router.push("/occupations?preset=favourites")}
      />
    </Card>
  );
}

function GoalOutcome() {
  const hasGoals = useRecords(({ goals }) => goals.length > 0);
  return hasGoals && <GoalsCard title={text.goals} />;
}

function PlanOutcome() {
  const plans = useRecords((records) => records.plans);
  if (plans.length === 0) return null;
  return (
    <Card title={text.plans}>
      {plans.map((plan) => (
        <PlanLink key={plan.id} plan={plan} />
      ))}
      <Button
        variant="tonal"
        icon="plus"
        title={text.anotherPlan}
        onPress={() => router.push("/plans/new")}
      />
    </Card>
  );
}

function PathOutcome() {
  const pathChoice = useRecords((records) => records.pathChoice);
  if (!pathChoice) return null;
  return (
    <Card title={text.path}>
      <OccupationLink occupation={getOccupation(pathChoice.occupationId)} />
      <Button variant="tonal" title={text.changePath} onPress={() => router.push("/path")} />
    </Card>
  );
}
