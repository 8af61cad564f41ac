import { getEducationRoute } from "../../content/routes";
import { getEnvironment, getLevel, getSector } from "../../content/taxonomy";
import type { Occupation } from "../../domain/content-schemas";
import { FactList } from "../../ui/FactList";
import { FACT_LABELS } from "./labels";

export function OccupationFacts({ occupation }: { occupation: Occupation }) {
  const sector = getSector(occupation.sector);
  const environment = getEnvironment(occupation.environment);
  return (
    <FactList
      facts={[
        { icon: sector.icon, label: FACT_LABELS.sector, value: sector.label },
        { icon: environment.icon, label: FACT_LABELS.environment, value: environment.label },
        { icon: "award", label: FACT_LABELS.level, value: getLevel(occupation.level).label },
        {
          icon: "hourglass",
          label: FACT_LABELS.duration,
          value: getEducationRoute(occupation).duration,
        },
      ]}
    />
  );
}
