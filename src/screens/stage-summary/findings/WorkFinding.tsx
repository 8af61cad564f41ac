import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { occupations } from "../../../content/occupations";
import { findOccupations, sortByPreference } from "../../../domain/filters";
import { findResult, getChosenOptions, getPreferences } from "../../../state/selectors";
import { Card } from "../../../ui/Card";
import { FactList } from "../../../ui/FactList";
import { FACT_LABELS } from "../../shared/labels";
import { OccupationLink } from "../../shared/OccupationRow";
import type { FindingProps } from "./finding-props";

const text = {
  examples: "مهن في البيئة والمستوى اللذين اخترتهما",
  environmentExamples: "مهن في البيئة التي اخترتها",
};

const PREFERENCES = [
  { activityId: ACTIVITY_IDS.nature, icon: "shapes", label: "طبيعة العمل" },
  { activityId: ACTIVITY_IDS.environment, icon: "map-pin", label: FACT_LABELS.environment },
  { activityId: ACTIVITY_IDS.level, icon: "award", label: FACT_LABELS.level },
  { activityId: ACTIVITY_IDS.track, icon: "signpost", label: "المسار الدراسي" },
] as const;

const EXAMPLE_COUNT = 3;

export function WorkFinding({ headline, records }: FindingProps) {
  const facts = PREFERENCES.flatMap(({ activityId, icon, label }) =>
    getChosenOptions(records.answers, activityId).map((option) => ({
      icon,
      label,
      value: option.label,
    })),
  );
  const { environment, level } = getPreferences(records.answers);
  const examples = sortByPreference(
    findOccupations(occupations, { environment, level }),
    [],
    findResult(records)?.scores,
  );
  return (
    <>
      <Card title={headline}>
        <FactList facts={facts} />
      </Card>
      {examples.length > 0 && (
        <Card title={level ? text.examples : text.environmentExamples}>
          {examples.slice(0, EXAMPLE_COUNT).map((occupation) => (
            <OccupationLink key={occupation.id} occupation={occupation} />
          ))}
        </Card>
      )}
    </>
  );
}
