import { useLocalSearchParams } from "expo-router";
import { findOccupation, getOccupation } from "../../content/occupations";
import { getSkill, getSkillClass } from "../../content/taxonomy";
import type { Occupation } from "../../domain/content-schemas";
import { findOccupationPlan } from "../../domain/plans";
import { formatFacts } from "../../i18n/format";
import { Header } from "../../layout/Header";
import { Screen } from "../../layout/Screen";
import { useRecords } from "../../state/hooks";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Deferred } from "../../ui/Deferred";
import { IconLine } from "../../ui/IconLine";
import { LabeledValue } from "../../ui/LabeledValue";
import { TagList } from "../../ui/Tag";
import { FitCard } from "../shared/FitCard";
import { FACT_LABELS, getLabels } from "../shared/labels";
import { NotFoundScreen } from "../shared/NotFoundScreen";
import { CompareButton, FavouriteButton } from "../shared/OccupationButtons";
import { OccupationFacts } from "../shared/OccupationFacts";
import { OccupationHero } from "../shared/OccupationHero";
import { OccupationLink } from "../shared/OccupationRow";
import { TypeTags } from "../shared/TypeTags";
import { useOpenPlan } from "../shared/use-open-plan";
import { RouteCard } from "./RouteCard";

const text = {
  tasks: "في يوم العمل",
  skills: "ما تحتاج إليه المهنة",
  alternatives: "مهن بديلة",
  createPlan: "أضع خطة لهذه المهنة",
  openPlan: "إلى خطتي لهذه المهنة",
};

export function OccupationScreen() {
  const { occupationId } = useLocalSearchParams<{ occupationId: string }>();
  const occupation = findOccupation(occupationId);
  return occupation ? <OccupationDetail occupation={occupation} /> : <NotFoundScreen />;
}

function OccupationDetail({ occupation }: { occupation: Occupation }) {
  const openPlan = useOpenPlan();
  const hasPlan = useRecords(({ plans }) => findOccupationPlan(plans, occupation.id) !== undefined);
  return (
    <Screen
      header={
        <Header>
          <CompareButton occupation={occupation} />
          <FavouriteButton occupation={occupation} />
        </Header>
      }
      footer={
        <Button
          title={hasPlan ? text.openPlan : text.createPlan}
          onPress={() => openPlan(occupation.id)}
        />
      }
    >
      <OccupationHero occupation={occupation} subtitle={formatFacts(occupation.jobTitles)} />
      <Card>
        <AppText>{occupation.description}</AppText>
        <OccupationFacts occupation={occupation} />
      </Card>
      <Card title={text.tasks} style={{ gap: 8 }}>
        {occupation.tasks.map((task) => (
          <IconLine key={task} icon="check">
            {task}
          </IconLine>
        ))}
      </Card>
      <Deferred>
        <FitCard occupation={occupation} />
        <RouteCard occupation={occupation} />
        <RequirementsCard occupation={occupation} />
        <Card title={text.alternatives}>
          {occupation.alternativeIds.map((id) => (
            <OccupationLink key={id} occupation={getOccupation(id)} />
          ))}
        </Card>
      </Deferred>
    </Screen>
  );
}

function RequirementsCard({ occupation }: { occupation: Occupation }) {
  const skills = occupation.skills.map(getSkill);
  const classIds = [...new Set(skills.map((skill) => skill.classId))];
  return (
    <Card title={text.skills}>
      <LabeledValue label={FACT_LABELS.types}>
        <TypeTags types={occupation.types} />
      </LabeledValue>
      {classIds.map((classId) => (
        <LabeledValue key={classId} label={getSkillClass(classId).label}>
          <TagList labels={getLabels(skills.filter((skill) => skill.classId === classId))} />
        </LabeledValue>
      ))}
    </Card>
  );
}
