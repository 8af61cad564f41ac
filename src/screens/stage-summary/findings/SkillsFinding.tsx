import { router } from "expo-router";
import { occupations } from "../../../content/occupations";
import { getSector } from "../../../content/taxonomy";
import {
  findSkillsToBuild,
  findStrengths,
  rankSectorsBySkills,
  sortByRating,
} from "../../../domain/findings";
import { formatCommaList } from "../../../i18n/format";
import { getSkillRatings } from "../../../state/selectors";
import { AppText } from "../../../ui/AppText";
import { Card } from "../../../ui/Card";
import { LinkRow } from "../../../ui/LinkRow";
import { TagList } from "../../../ui/Tag";
import { getLabels, getSkillLabels } from "../../shared/labels";
import type { FindingProps } from "./finding-props";
import { RatingBars } from "./RatingBars";

const text = {
  toBuild: "مهارات يمكنني بناؤها",
  toBuildAdvice: "لا أحتاج إليها كلها. أبدأ بما تطلبه المهنة التي أحبها.",
  sectors: "قطاعات تحتاج إلى مهاراتي",
};

const BAR_COUNT = 6;
const SECTOR_COUNT = 3;
const SKILLS_PER_SECTOR = 3;

export function SkillsFinding({ headline, records }: FindingProps) {
  const skills = getSkillRatings(records.answers);
  const strengths = findStrengths(skills);
  const skillsToBuild = findSkillsToBuild(skills);
  const sectorUsages = rankSectorsBySkills(
    occupations,
    strengths.map(({ id }) => id),
  ).slice(0, SECTOR_COUNT);
  return (
    <>
      <Card title={headline}>
        <RatingBars
          options={sortByRating(skills).slice(0, BAR_COUNT)}
          highlighted={strengths}
          tint="green"
        />
      </Card>
      {sectorUsages.length > 0 && (
        <Card title={text.sectors}>
          {sectorUsages.map(({ sector, skillIds }) => (
            <LinkRow
              key={sector}
              inline
              icon={getSector(sector).icon}
              title={getSector(sector).label}
              description={formatCommaList(getSkillLabels(skillIds.slice(0, SKILLS_PER_SECTOR)))}
              onPress={() => router.push(`/occupations?sector=${sector}`)}
            />
          ))}
        </Card>
      )}
      {skillsToBuild.length > 0 && (
        <Card title={text.toBuild}>
          <TagList labels={getLabels(skillsToBuild)} />
          <AppText variant="caption" secondary>
            {text.toBuildAdvice}
          </AppText>
        </Card>
      )}
    </>
  );
}
