import type { ReactNode } from "react";
import { stages } from "../../content/stages";
import { countCompletedStages } from "../../domain/progress";
import { isolateText } from "../../i18n/bidi";
import { formatFacts, formatFraction } from "../../i18n/format";
import { isBlank } from "../../i18n/normalize";
import { useRecords } from "../../state/hooks";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { GRADE_LABELS } from "../shared/labels";

const text = {
  unnamed: "ملفي المهني",
  grade: (label: string): string => `الصف ${label}`,
  progress: (count: number): string => `أنهيت ${formatFraction(count, stages.length)} مراحل`,
};

export function ProfileCard({ children }: { children: ReactNode }) {
  const profile = useRecords((records) => records.profile);
  const completedCount = useRecords((records) => countCompletedStages(stages, records));
  if (!profile) return null;
  return (
    <Card>
      <Row>
        <IconTile name="user-round" size={56} />
        <Column gap={0} fill>
          <Heading variant="title">
            {isBlank(profile.firstName) ? text.unnamed : isolateText(profile.firstName)}
          </Heading>
          <AppText variant="caption" secondary>
            {formatFacts([text.grade(GRADE_LABELS[profile.grade]), text.progress(completedCount)])}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
