import type { ActivityOf } from "../../domain/content-schemas";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { Tag } from "../../ui/Tag";
import { getHue } from "../../ui/theme";
import { ActivityFrame } from "./ActivityFrame";
import { IconBanner } from "./IconBanner";

const text = { example: "مثال", fictional: "قصة متخيَّلة" };

export function ReadingActivity({ activity }: { activity: ActivityOf<"reading"> }) {
  const { body, points, example, isStory } = activity;
  return (
    <ActivityFrame activity={activity}>
      {points ? (
        <>
          <AppText>{body}</AppText>
          <Card style={{ gap: 16 }}>
            {points.map((point, index) => (
              <Row key={point.title} align="flex-start">
                <IconTile name={point.icon} tint={getHue(index)} size={44} />
                <Column gap={0} fill>
                  <AppText variant="label">{point.title}</AppText>
                  <AppText secondary>{point.text}</AppText>
                </Column>
              </Row>
            ))}
          </Card>
        </>
      ) : (
        <Card>
          <IconBanner activity={activity} />
          {isStory && (
            <Row>
              <Tag label={text.fictional} />
            </Row>
          )}
          <AppText>{body}</AppText>
        </Card>
      )}
      {example && <Notice title={isStory ? undefined : text.example} message={example} />}
    </ActivityFrame>
  );
}
