import type { ReactNode } from "react";
import type { Occupation } from "../../domain/content-schemas";
import { AppText, Heading } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/Flex";
import { IconTile } from "../../ui/Icon";
import { useColors } from "../../ui/theme";
import { getOccupationTint } from "./tints";

interface Props {
  occupation: Occupation;
  subtitle: string;
  children?: ReactNode;
}

export function OccupationHero({ occupation, subtitle, children }: Props) {
  const tint = getOccupationTint(occupation);
  const color = useColors().tints[tint].text;
  return (
    <Card tint={tint}>
      <Row>
        <IconTile name={occupation.icon} tint={tint} size={64} onTint />
        <Column gap={0} fill>
          <Heading variant="title" color={color}>
            {occupation.name}
          </Heading>
          <AppText variant="caption" color={color}>
            {subtitle}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
