import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "./AppText";
import { IconButton } from "./Button";
import { Entrance } from "./Entrance";
import { Column, Row } from "./Flex";
import { KeyboardArea } from "./KeyboardArea";
import { ScrollArea } from "./ScrollArea";
import { TapGuard, useTapGuardOnClose } from "./TapGuard";
import { MAX_CONTENT_WIDTH, radii, spacing, useColors } from "./theme";

const text = { close: "إغلاق" };

const SLIDE_IN = { translateY: 320 };

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** The children scroll themselves, and the sheet keeps its full height while they change. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, footer, hasList, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useTapGuardOnClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <TapGuard style={{ flex: 1, direction: "rtl", backgroundColor: colors.backdrop }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardArea style={[styles.container, { paddingTop: insets.top + spacing.page }]}>
          <Entrance
            from={SLIDE_IN}
            style={[
              styles.sheet,
              hasList && styles.fullHeight,
              {
                backgroundColor: hasList ? colors.background : colors.surface,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <Row style={styles.header}>
              <Heading fill>{title}</Heading>
              <IconButton icon="x" label={text.close} onPress={onClose} />
            </Row>
            {hasList ? (
              <View style={styles.fullHeight}>{children}</View>
            ) : (
              <ScrollArea contentStyle={styles.body}>{children}</ScrollArea>
            )}
            {footer && (
              <Column gap={8} style={styles.footer}>
                {footer}
              </Column>
            )}
          </Entrance>
        </KeyboardArea>
      </TapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    overflow: "hidden",
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  header: { padding: spacing.page, paddingBottom: spacing.gap },
  body: { gap: spacing.page, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  footer: { paddingHorizontal: spacing.page, paddingTop: 4, paddingBottom: spacing.gap },
});
