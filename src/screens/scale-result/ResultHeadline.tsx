import { getProfileShape } from "../../domain/scale-interpretation";
import type { Scores } from "../../domain/vocabulary";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { ResultOverview } from "../shared/ResultOverview";

const EXPLANATIONS = {
  flat: "درجاتي متقاربة، وهذا شائع في عمري. أجرّب أنشطة مختلفة، ثم أعيد المقياس.",
  allLike:
    "أحببت كل الأنشطة، فلم يتقدم نمط على غيره. حين أعيد المقياس أختار «أحب» لما أتمنى فعله كل يوم.",
  allDislike:
    "لم يجذبني أي نشاط هذه المرة، وربما لم أجرّبها بعد. أجرّب بعضها، ثم أعيد المقياس في يوم آخر.",
};

export function ResultHeadline({ scores }: { scores: Scores }) {
  const shape = getProfileShape(scores);
  return (
    <Card>
      <ResultOverview scores={scores} />
      {shape !== "clear" && <AppText secondary>{EXPLANATIONS[shape]}</AppText>}
    </Card>
  );
}
