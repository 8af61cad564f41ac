import { StyleSheet } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { radii, spacing, useColors } from "./theme";
import type { TintName } from "./theme";
import { useTypography } from "./typography";
import { useAnnouncement } from "./use-announcement";

interface Props {
  icon?: IconName;
  tint?: TintName;
  title?: string;
  message?: string;
  /** Read to screen readers when it appears or changes. */
  announced?: boolean;
}

export function Notice({ icon = "lightbulb", tint = "primary", title, message, announced }: Props) {
  const { container, text } = useColors().tints[tint];
  const { lineHeight } = useTypography().variants.body;
  useAnnouncement(announced ? [title, message].filter(Boolean).join(". ") : undefined);
  return (
    <Row gap={10} align="flex-start" style={[styles.notice, { backgroundColor: container }]}>
      <Row style={{ height: lineHeight }}>
        <Icon name={icon} color={text} />
      </Row>
      <Column gap={0} fill>
        {title && (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        )}
        {message && <AppText color={text}>{message}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.gap, borderRadius: radii.button } });
