import { router } from "expo-router";
import { ACTIVITY_IDS } from "../../../content/activity-ids";
import { getOccupation } from "../../../content/occupations";
import type { Occupation } from "../../../domain/content-schemas";
import { getFitLevel } from "../../../domain/fit";
import type { Records } from "../../../domain/records";
import { getInterestTypes } from "../../../domain/scale-interpretation";
import { isolateText } from "../../../i18n/bidi";
import { findResult, getChosenOptions, getSkillRatings } from "../../../state/selectors";
import { AppText } from "../../../ui/AppText";
import { Button } from "../../../ui/Button";
import { Card, Divider } from "../../../ui/Card";
import { LabeledValue } from "../../../ui/LabeledValue";
import { TagList } from "../../../ui/Tag";
import { FitTag } from "../../shared/FitCard";
import { getLabels, REASON_LABEL } from "../../shared/labels";
import { OccupationLink } from "../../shared/OccupationRow";
import { TypeTags } from "../../shared/TypeTags";
import type { FindingProps } from "./finding-props";
import { RatingBars } from "./RatingBars";

const text = {
  edit: "أراجع قراري",
  abilities: "قدراتي فيما تحتاج إليه المهنة",
  inclinations: "ميولي وأنماط المهنة",
  myTypes: "أنماطي",
  occupationTypes: "أنماط المهنة",
  values: "قيمي في العمل",
  valuesAdvice: "أسأل من يعمل في هذه المهنة: كيف تتحقق فيها هذه القيم؟",
};

export function PathFinding({ headline, records }: FindingProps) {
  const { pathChoice } = records;
  const occupation = pathChoice && getOccupation(pathChoice.occupationId);
  return (
    <>
      <Card title={headline}>
        {occupation && <OccupationLink occupation={occupation} />}
        {pathChoice && (
          <LabeledValue label={REASON_LABEL}>{isolateText(pathChoice.reason)}</LabeledValue>
        )}
        <Button variant="tonal" title={text.edit} onPress={() => router.push("/path")} />
      </Card>
      {occupation && <PathComparison occupation={occupation} records={records} />}
    </>
  );
}

function PathComparison({ occupation, records }: { occupation: Occupation; records: Records }) {
  const scores = findResult(records)?.scores;
  const neededSkills = getSkillRatings(records.answers).filter(({ id }) =>
    occupation.skills.includes(id),
  );
  return (
    <Card>
      <AppText variant="label">{text.abilities}</AppText>
      <RatingBars options={neededSkills} tint="pink" />
      {scores && (
        <>
          <Divider />
          <AppText variant="label">{text.inclinations}</AppText>
          <FitTag level={getFitLevel(occupation, scores)} />
          {getInterestTypes(scores).length > 0 && (
            <LabeledValue label={text.myTypes}>
              <TypeTags types={getInterestTypes(scores)} />
            </LabeledValue>
          )}
          <LabeledValue label={text.occupationTypes}>
            <TypeTags types={occupation.types} />
          </LabeledValue>
        </>
      )}
      <Divider />
      <AppText variant="label">{text.values}</AppText>
      <TagList
        tint="primary"
        labels={getLabels(getChosenOptions(records.answers, ACTIVITY_IDS.values))}
      />
      <AppText variant="caption" secondary>
        {text.valuesAdvice}
      </AppText>
    </Card>
  );
}
