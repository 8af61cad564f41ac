import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { getEnjoyedAbilities, getRatings } from "../../../state/selectors";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { formatLabels } from "../../shared/labels";
import type { FindingProps } from "./finding-props";
import { InsightCard } from "./InsightCard";
import { RatingBars } from "./RatingBars";

const text = {
  legend: "ما أستمتع به مكتوب بخط عريض.",
  strong: (abilities: string): string => `متعة وقدرة معًا: ${abilities}`,
  strongAdvice: "من هنا أبدأ البحث عن مهنتي.",
  developing: (abilities: string): string => `متعة تنتظر التدريب: ${abilities}`,
  developingAdvice: "ما أحبه يسهل أن أصبر على تعلمه.",
};

export function AbilitiesFinding({ headline, records: { answers } }: FindingProps) {
  const { strong, developing } = getEnjoyedAbilities(answers);
  return (
    <>
      <Card title={headline}>
        <RatingBars
          options={getRatings(answers, ACTIVITY_IDS.abilities)}
          highlighted={[...strong, ...developing]}
          tint="purple"
        />
        <AppText variant="caption" secondary>
          {text.legend}
        </AppText>
      </Card>
      {strong.length > 0 && (
        <InsightCard
          icon="sparkles"
          tint="purple"
          title={text.strong(formatLabels(strong))}
          description={text.strongAdvice}
        />
      )}
      {developing.length > 0 && (
        <InsightCard
          icon="sprout"
          tint="green"
          title={text.developing(formatLabels(developing))}
          description={text.developingAdvice}
        />
      )}
    </>
  );
}
