import { findTopRated } from "../../../domain/findings";
import { getNeedRatings } from "../../../state/selectors";
import { Card } from "../../../ui/Card";
import type { FindingProps } from "./finding-props";
import { InsightCard } from "./InsightCard";
import { RatingBars } from "./RatingBars";

const text = {
  balancedTitle: "أبحث عن التوازن",
  balancedAdvice: "حاجاتي متساوية في أهميتها، فأسأل عن كل مهنة: ماذا تلبي من حاجاتي، وماذا تترك؟",
};

export function NeedsFinding({ headline, records }: FindingProps) {
  const needs = getNeedRatings(records.answers);
  const topNeeds = findTopRated(needs);
  return (
    <>
      <Card title={headline}>
        <RatingBars options={needs} highlighted={topNeeds} tint="blue" />
      </Card>
      {topNeeds.map(({ id, icon, label, feedback }) => (
        <InsightCard key={id} icon={icon} tint="blue" title={label} description={feedback} />
      ))}
      {topNeeds.length === 0 && (
        <InsightCard title={text.balancedTitle} description={text.balancedAdvice} />
      )}
    </>
  );
}
