import { router } from "expo-router";
import { getOccupation } from "../../content/occupations";
import { stages } from "../../content/stages";
import { getCompletedStages } from "../../domain/progress";
import { isolateText } from "../../i18n/bidi";
import { useRecords } from "../../state/hooks";
import { findResult, getFavouriteOccupations } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Column, Row } from "../../ui/Flex";
import { LabeledValue } from "../../ui/LabeledValue";
import { LinkRow } from "../../ui/LinkRow";
import { GoalList } from "../shared/GoalList";
import { getStageHeadline } from "../shared/headlines";
import { REASON_LABEL } from "../shared/labels";
import { CompareButton } from "../shared/OccupationButtons";
import { OccupationLink } from "../shared/OccupationRow";
import { PlanLink } from "../shared/PlanLink";
import { ResultOverview } from "../shared/ResultOverview";
import { getStageTint } from "../shared/tints";
import { useAddGoal } from "../shared/use-add-goal";
import { SectionCard } from "./SectionCard";

const text = {
  choose: "اختيار",
  change: "تغيير",
  open: "عرض",
  add: "إضافة",
  browse: "تصفح",
  allFavourites: (count: number): string => `عرض كل المفضلة (${count})`,
};

const MAX_LISTED_FAVOURITES = 4;

export function PathSection() {
  const pathChoice = useRecords((records) => records.pathChoice);
  return (
    <SectionCard
      name="path"
      isEmpty={!pathChoice}
      action={{
        title: pathChoice ? text.change : text.choose,
        onPress: () => router.push("/path"),
      }}
    >
      {pathChoice && <OccupationLink occupation={getOccupation(pathChoice.occupationId)} />}
      {pathChoice && (
        <LabeledValue label={REASON_LABEL}>{isolateText(pathChoice.reason)}</LabeledValue>
      )}
    </SectionCard>
  );
}

export function ResultSection() {
  const result = useRecords(findResult);
  return (
    <SectionCard
      name="result"
      isEmpty={!result}
      action={{ title: text.open, onPress: () => router.push("/scale/result") }}
    >
      {result && <ResultOverview scores={result.scores} />}
    </SectionCard>
  );
}

export function GoalsSection() {
  const isEmpty = useRecords(({ goals }) => goals.length === 0);
  const addGoal = useAddGoal();
  return (
    <SectionCard name="goals" isEmpty={isEmpty} action={{ title: text.add, onPress: addGoal }}>
      <GoalList />
    </SectionCard>
  );
}

export function PlansSection() {
  const plans = useRecords((records) => records.plans);
  return (
    <SectionCard
      name="plans"
      isEmpty={plans.length === 0}
      action={{ title: text.add, onPress: () => router.push("/plans/new") }}
    >
      {plans.map((plan) => (
        <PlanLink key={plan.id} plan={plan} />
      ))}
    </SectionCard>
  );
}

export function FavouritesSection() {
  const favourites = useRecords(getFavouriteOccupations);
  return (
    <SectionCard
      name="favourites"
      isEmpty={favourites.length === 0}
      action={{ title: text.browse, onPress: () => router.push("/occupations") }}
    >
      {favourites.slice(-MAX_LISTED_FAVOURITES).map((occupation) => (
        <Row key={occupation.id} gap={8}>
          <Column fill>
            <OccupationLink occupation={occupation} />
          </Column>
          <CompareButton occupation={occupation} />
        </Row>
      ))}
      {favourites.length > MAX_LISTED_FAVOURITES && (
        <Button
          variant="tonal"
          title={text.allFavourites(favourites.length)}
          onPress={() => router.push("/occupations?preset=favourites")}
        />
      )}
    </SectionCard>
  );
}

export function StagesSection() {
  const records = useRecords((allRecords) => allRecords);
  const completedStages = getCompletedStages(stages, records);
  return (
    <SectionCard name="stages" isEmpty={completedStages.length === 0}>
      {completedStages.map(({ number, icon, title }) => (
        <LinkRow
          key={number}
          inline
          icon={icon}
          tint={getStageTint(number)}
          title={title}
          description={getStageHeadline(number, records)}
          onPress={() => router.push(`/stages/${number}/summary`)}
        />
      ))}
    </SectionCard>
  );
}
