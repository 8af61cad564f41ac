import { View } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon, IconTile } from "./Icon";
import { useColors } from "./theme";
import type { TintName } from "./theme";
import { useTypography } from "./typography";

interface IconLineProps {
  icon: IconName;
  tint?: TintName;
  children: string;
}

/** A list item whose bullet is an icon, aligned with its first line. */
export function IconLine({ icon, tint = "primary", children }: IconLineProps) {
  const color = useColors().tints[tint].solid;
  const { lineHeight } = useTypography().variants.body;
  return (
    <Row gap={10} align="flex-start">
      <View style={{ height: lineHeight, justifyContent: "center" }}>
        <Icon name={icon} size={18} color={color} />
      </View>
      <AppText fill>{children}</AppText>
    </Row>
  );
}

interface TileLineProps {
  icon: IconName;
  tint?: TintName;
  title: string;
  description?: string;
}

export function TileLine({ icon, tint, title, description }: TileLineProps) {
  return (
    <Row>
      <IconTile name={icon} tint={tint} size={44} />
      <Column gap={0} fill>
        <AppText variant="label">{title}</AppText>
        {description && (
          <AppText variant="caption" secondary>
            {description}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
