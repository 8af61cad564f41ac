import { router } from "expo-router";
import { getInclinationType, scaleItems } from "../../content/scale";
import { getEnvironment } from "../../content/taxonomy";
import type { Occupation } from "../../domain/content-schemas";
import { explainFit } from "../../domain/fit";
import type { FitExplanation, FitLevel } from "../../domain/fit";
import { formatCommaList, formatList } from "../../i18n/format";
import { useRecords } from "../../state/hooks";
import { findResult, getPreferences } from "../../state/selectors";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card, Divider } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { IconLine } from "../../ui/IconLine";
import { Tag } from "../../ui/Tag";
import type { TintName } from "../../ui/theme";
import { FIT_LABELS, getSkillLabels } from "./labels";
import { TypeTags } from "./TypeTags";

const text = {
  title: "لماذا قد تناسبني؟",
  questionTitle: "هل تناسبني؟",
  invitation: "بعد مقياس الميول أرى هنا ما يجمعني بهذه المهنة، وما قد لا يناسبني فيها.",
  openScale: "إلى مقياس الميول",
  sharedType: "نمط يجمعني بها، فقد أحببت:",
  strongSkills: (skills: string): string => `تحتاج إلى ما أجيده: ${skills}.`,
  sameEnvironment: (environment: string): string => `بيئتها هي التي فضّلتها: ${environment}.`,
  cautions: "ما قد لا يناسبني",
  lowTypes: (interests: string): string => `فيها ما لم يجذبني كثيرًا في المقياس: ${interests}.`,
  weakSkills: (skills: string): string => `تحتاج إلى ما لم أتقنه بعد: ${skills}.`,
  otherEnvironment: (environment: string): string => `بيئتها (${environment}) غير التي فضّلتها.`,
  longerTraining: "تحتاج إلى تدريب أطول مما فكرت فيه.",
  weak: "أنماطها ليست من أعلى أنماطي. يبقى القرار لي، ويفيدني أن أسأل من يعمل فيها قبل أن أقرر.",
  unclear: "درجاتي في المقياس متقاربة، فأعتمد على مهاراتي وعلى تجربة مهام المهنة.",
};

const FIT_TINTS: Record<FitLevel, TintName> = {
  strong: "primary",
  good: "primary",
  partial: "neutral",
  weak: "warning",
  unclear: "neutral",
};

export function FitTag({ level }: { level: FitLevel }) {
  return (
    <Row>
      <Tag label={FIT_LABELS[level]} tint={FIT_TINTS[level]} />
    </Row>
  );
}

function getAgreements(
  { strongSkills, matchesEnvironment }: FitExplanation,
  environment: string,
): string[] {
  return [
    strongSkills.length > 0 && text.strongSkills(formatCommaList(getSkillLabels(strongSkills))),
    matchesEnvironment === true && text.sameEnvironment(environment),
  ].filter((line) => line !== false);
}

function getCautions(fit: FitExplanation, environment: string): string[] {
  return [
    fit.lowTypes.length > 0 &&
      text.lowTypes(formatList(fit.lowTypes.map((type) => getInclinationType(type).interest))),
    fit.weakSkills.length > 0 && text.weakSkills(formatCommaList(getSkillLabels(fit.weakSkills))),
    fit.matchesEnvironment === false && text.otherEnvironment(environment),
    fit.needsLongerTraining && text.longerTraining,
  ].filter((line) => line !== false);
}

export function FitCard({ occupation }: { occupation: Occupation }) {
  const result = useRecords(findResult);
  const answers = useRecords((records) => records.answers);
  if (!result) {
    return (
      <Card title={text.questionTitle}>
        <AppText secondary>{text.invitation}</AppText>
        <Button
          variant="tonal"
          icon="compass"
          title={text.openScale}
          onPress={() => router.push("/scale")}
        />
      </Card>
    );
  }

  const fit = explainFit(occupation, result, scaleItems, getPreferences(answers));
  const environment = getEnvironment(occupation.environment).label;
  const cautions = getCautions(fit, environment);
  return (
    <Card title={fit.sharedTypes.length > 0 ? text.title : text.questionTitle}>
      <FitTag level={fit.level} />
      {(fit.level === "weak" || fit.level === "unclear") && (
        <AppText secondary>{text[fit.level]}</AppText>
      )}
      {fit.sharedTypes.map(({ type, likedItems }) => (
        <Column key={type} gap={4}>
          <Row gap={8}>
            <TypeTags types={[type]} />
            <AppText variant="caption" secondary fill>
              {text.sharedType}
            </AppText>
          </Row>
          {likedItems.map((item) => (
            <IconLine key={item.id} icon="thumbs-up">
              {item.text}
            </IconLine>
          ))}
        </Column>
      ))}
      {getAgreements(fit, environment).map((line) => (
        <IconLine key={line} icon="circle-check">
          {line}
        </IconLine>
      ))}
      {cautions.length > 0 && (
        <>
          <Divider />
          <AppText variant="label">{text.cautions}</AppText>
          {cautions.map((line) => (
            <IconLine key={line} icon="info" tint="warning">
              {line}
            </IconLine>
          ))}
        </>
      )}
    </Card>
  );
}
