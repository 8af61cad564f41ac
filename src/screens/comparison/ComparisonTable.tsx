import type { ReactNode } from "react";
import { getEducationRoute, getTrainingYears } from "../../content/routes";
import { getEnvironment, getLevel } from "../../content/taxonomy";
import type { Occupation } from "../../domain/content-schemas";
import { getFitLevel } from "../../domain/fit";
import { formatCommaList, formatFacts } from "../../i18n/format";
import { useRecords } from "../../state/hooks";
import { findResult } from "../../state/selectors";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Deferred } from "../../ui/Deferred";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { LabeledValue } from "../../ui/LabeledValue";
import { ProgressBar } from "../../ui/ProgressBar";
import { Tag } from "../../ui/Tag";
import { FitTag } from "../shared/FitCard";
import { FACT_LABELS, getSkillLabels, getSubjectLabels } from "../shared/labels";
import { getOccupationTint } from "../shared/tints";
import { TypeTags } from "../shared/TypeTags";

const text = {
  fit: "قربها من ميولي",
  noResult: "بعد مقياس الميول أرى هنا أيها أقرب إليّ.",
  common: (labels: string): string => `المشترك بينها: ${labels}`,
};

/** One card per attribute with a row per occupation, so that any width needs no side scrolling. */
export function ComparisonTable({ occupations }: { occupations: Occupation[] }) {
  const scores = useRecords((records) => findResult(records)?.scores);
  const longestYears = Math.max(...occupations.map(getTrainingYears));
  return (
    <>
      <AttributeCard
        title={scores ? text.fit : FACT_LABELS.types}
        note={scores ? undefined : text.noResult}
        occupations={occupations}
        renderValue={(occupation) =>
          scores ? (
            <FitTag level={getFitLevel(occupation, scores)} />
          ) : (
            <TypeTags types={occupation.types} />
          )
        }
      />
      <AttributeCard
        title={FACT_LABELS.duration}
        occupations={occupations}
        renderValue={(occupation) => (
          <>
            <AppText>{getEducationRoute(occupation).duration}</AppText>
            <ProgressBar
              value={getTrainingYears(occupation)}
              max={longestYears}
              tint={getOccupationTint(occupation)}
            />
          </>
        )}
      />
      <Deferred>
        <AttributeCard
          title={FACT_LABELS.level}
          occupations={occupations}
          renderValue={({ level }) =>
            formatFacts([getLevel(level).label, getLevel(level).description])
          }
        />
        <AttributeCard
          title={FACT_LABELS.environment}
          occupations={occupations}
          renderValue={({ environment }) => getEnvironment(environment).label}
        />
        <TagsCard
          title={FACT_LABELS.subjects}
          occupations={occupations}
          getLabels={getSubjectLabels}
        />
        <TagsCard
          title={FACT_LABELS.skills}
          occupations={occupations}
          getLabels={({ skills }) => getSkillLabels(skills)}
        />
      </Deferred>
    </>
  );
}

interface CardProps {
  title: string;
  occupations: Occupation[];
}

interface AttributeCardProps extends CardProps {
  note?: string;
  renderValue: (occupation: Occupation) => ReactNode;
}

function AttributeCard({ title, note, occupations, renderValue }: AttributeCardProps) {
  return (
    <Card title={title}>
      {occupations.map((occupation) => (
        <Row key={occupation.id} gap={10} align="flex-start">
          <IconTile name={occupation.icon} tint={getOccupationTint(occupation)} size={36} />
          <Column fill>
            <LabeledValue label={occupation.name}>{renderValue(occupation)}</LabeledValue>
          </Column>
        </Row>
      ))}
      {note && (
        <AppText variant="caption" secondary>
          {note}
        </AppText>
      )}
    </Card>
  );
}

function TagsCard({
  title,
  occupations,
  getLabels,
}: CardProps & { getLabels: (occupation: Occupation) => string[] }) {
  const [firstLabels = [], ...otherLabels] = occupations.map(getLabels);
  const commonLabels = firstLabels.filter((label) =>
    otherLabels.every((labels) => labels.includes(label)),
  );
  return (
    <AttributeCard
      title={title}
      note={commonLabels.length > 0 ? text.common(formatCommaList(commonLabels)) : undefined}
      occupations={occupations}
      renderValue={(occupation) => (
        <Row gap={6} wrap>
          {getLabels(occupation).map((label) => (
            <Tag
              key={label}
              label={label}
              tint={commonLabels.includes(label) ? "primary" : "neutral"}
            />
          ))}
        </Row>
      )}
    />
  );
}
