import { getOccupation } from "../../content/occupations";
import { getEducationRoute, getTrainingYears } from "../../content/routes";
import { findShorterAlternative } from "../../domain/alternatives";
import type { Occupation } from "../../domain/content-schemas";
import { formatList } from "../../i18n/format";
import { AppText } from "../../ui/AppText";
import { Card, Divider } from "../../ui/Card";
import { Timeline } from "../../ui/Timeline";
import { getSubjectLabels } from "../shared/labels";
import { OccupationLink } from "../shared/OccupationRow";

const text = {
  title: "طريقي إليها",
  now: "الآن في المدرسة",
  subjects: (subjects: string): string => `الاهتمام بدروس ${subjects}`,
  track: "بعد التعليم الأساسي",
  training: (duration: string): string => `التدريب: ${duration}`,
  entry: "في العمل",
  shorter: "مهنة قريبة بتدريب أقصر",
};

export function RouteCard({ occupation }: { occupation: Occupation }) {
  const route = getEducationRoute(occupation);
  const shorter = findShorterAlternative(
    occupation,
    occupation.alternativeIds.map(getOccupation),
    getTrainingYears,
  );
  return (
    <Card title={text.title}>
      <Timeline
        entries={[
          { label: text.now, content: text.subjects(formatList(getSubjectLabels(occupation))) },
          { label: text.track, content: route.track },
          { label: text.training(route.duration), content: route.training },
          { label: text.entry, content: route.entry },
        ]}
      />
      {shorter && (
        <>
          <Divider />
          <AppText variant="label">{text.shorter}</AppText>
          <OccupationLink occupation={shorter} description={getEducationRoute(shorter).duration} />
        </>
      )}
    </Card>
  );
}
