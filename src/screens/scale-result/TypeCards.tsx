import { getInclinationType, inclinationTypes } from "../../content/scale";
import { LOW_SCORE } from "../../domain/fit";
import { MAX_SCORE } from "../../domain/scale";
import type { TypeCode } from "../../domain/vocabulary";
import { isolateText } from "../../i18n/bidi";
import { formatFraction } from "../../i18n/format";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { IconLine } from "../../ui/IconLine";
import { LabeledValue } from "../../ui/LabeledValue";
import { TagList } from "../../ui/Tag";
import { getTypeTint } from "../shared/tints";

const text = {
  title: (name: string, code: TypeCode): string => `النمط ${name} (${isolateText(code)})`,
  lowScore: "درجتي فيه منخفضة، فقد لا يشبهني هذا الوصف إلا قليلًا.",
  environments: "بيئات عمل تناسبه",
  experiment: "أجرّبه هذا الأسبوع",
  experiments: "تجارب أختار منها هذا الأسبوع",
};

interface TypeCardProps {
  type: TypeCode;
  score: number;
  showExperiment: boolean;
}

export function TypeCard({ type, score, showExperiment }: TypeCardProps) {
  const { name, icon, description, environments, experiment } = getInclinationType(type);
  const tint = getTypeTint(type);
  return (
    <Card>
      <Row>
        <IconTile name={icon} tint={tint} size={44} />
        <Heading fill>{text.title(name, type)}</Heading>
        <AppText variant="caption" secondary>
          {formatFraction(score, MAX_SCORE)}
        </AppText>
      </Row>
      {score <= LOW_SCORE && (
        <AppText variant="caption" secondary>
          {text.lowScore}
        </AppText>
      )}
      <AppText>{description}</AppText>
      <LabeledValue label={text.environments}>
        <TagList labels={environments} tint={tint} />
      </LabeledValue>
      {showExperiment && <LabeledValue label={text.experiment}>{experiment}</LabeledValue>}
    </Card>
  );
}

export function ExperimentsCard() {
  return (
    <Card title={text.experiments}>
      {inclinationTypes.map(({ code, icon, experiment }) => (
        <IconLine key={code} icon={icon} tint={getTypeTint(code)}>
          {experiment}
        </IconLine>
      ))}
    </Card>
  );
}
