import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { getOccupation } from "../../../content/occupations";
import { getEducationRoute, sortByTrainingLength } from "../../../content/routes";
import type { Occupation } from "../../../domain/content-schemas";
import { findTopRated } from "../../../domain/findings";
import { formatFacts } from "../../../i18n/format";
import { findFallbackOccupation, getFallbackAnchors, getRatings } from "../../../state/selectors";
import { Card } from "../../../ui/Card";
import { OccupationLink } from "../../shared/OccupationRow";
import type { FindingProps } from "./finding-props";
import { InsightCard } from "./InsightCard";
import { RatingBars } from "./RatingBars";

const text = {
  alternatives: ({ name }: Occupation): string => `بدائلي عن ${name}`,
  chosen: "بديلي المختار",
};

const ADVICE_COUNT = 3;

export function FactorsFinding({ headline, records }: FindingProps) {
  const factors = getRatings(records.answers, ACTIVITY_IDS.factors);
  const topFactors = findTopRated(factors);
  const fallback = findFallbackOccupation(records.answers);
  const anchors = getFallbackAnchors(records);
  const anchor =
    anchors.find(({ alternativeIds }) => fallback && alternativeIds.includes(fallback.id)) ??
    anchors[0];
  return (
    <>
      <Card title={headline}>
        <RatingBars options={factors} highlighted={topFactors} tint="orange" />
      </Card>
      {topFactors.slice(0, ADVICE_COUNT).map(({ id, label, feedback }) => (
        <InsightCard key={id} title={label} description={feedback} />
      ))}
      {anchor && (
        <Card title={text.alternatives(anchor)}>
          {sortByTrainingLength(anchor.alternativeIds.map(getOccupation)).map((occupation) => (
            <OccupationLink
              key={occupation.id}
              occupation={occupation}
              description={formatFacts([
                ...(occupation === fallback ? [text.chosen] : []),
                getEducationRoute(occupation).duration,
              ])}
            />
          ))}
        </Card>
      )}
    </>
  );
}
