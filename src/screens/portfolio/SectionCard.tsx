import type { ReactNode } from "react";
import type { IconName } from "../../icons/icons";
import { AppText, Heading } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import type { TintName } from "../../ui/theme";
import { EMPTY_LINES, SECTION_TITLES } from "./section-text";

const APPEARANCES = {
  path: { icon: "signpost", tint: "pink" },
  result: { icon: "compass", tint: "orange" },
  goals: { icon: "target", tint: "blue" },
  plans: { icon: "route", tint: "purple" },
  favourites: { icon: "star", tint: "gold" },
  stages: { icon: "layout-grid", tint: "green" },
} satisfies Record<string, { icon: IconName; tint: TintName }>;

interface Props {
  name: keyof typeof APPEARANCES;
  isEmpty: boolean;
  action?: { title: string; onPress: () => void };
  children: ReactNode;
}

export function SectionCard({ name, isEmpty, action, children }: Props) {
  const { icon, tint } = APPEARANCES[name];
  const title = SECTION_TITLES[name];
  return (
    <Card style={{ gap: 8, paddingTop: 10 }}>
      <Row gap={10} style={{ minHeight: 52 }}>
        <IconTile name={icon} tint={tint} size={36} />
        <Heading fill>{title}</Heading>
        {action && (
          <Button
            variant="text"
            aria-label={`${action.title}: ${title}`}
            style={{ paddingHorizontal: 0 }}
            {...action}
          />
        )}
      </Row>
      {isEmpty ? <AppText secondary>{EMPTY_LINES[name]}</AppText> : children}
    </Card>
  );
}
