import { useIsFocused } from "expo-router";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollToViewContext, useScrollToView } from "../ui/scroll";
import { TapGuard } from "../ui/TapGuard";
import { contentColumn, spacing, useColors } from "../ui/theme";
import { ToastHost } from "./ToastHost";

interface Props {
  header?: ReactNode;
  /** Stays above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** Sits at the bottom edge, below the footer. */
  banner?: ReactNode;
  /** The children are a virtualized list, which scrolls itself. */
  hasList?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, banner, hasList, children }: Props) {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <TapGuard contentKey={isFocused} style={[styles.fill, { backgroundColor: background }]}>
      {header ?? <View style={{ height: insets.top }} />}
      {hasList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollingBody footerHeight={footerHeight}>{children}</ScrollingBody>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={{ paddingBottom: insets.bottom, backgroundColor: background }}
        >
          {isFocused && <ToastHost />}
          {footer && <View style={[contentColumn, styles.footer]}>{footer}</View>}
          {banner}
        </View>
      </KeyboardStickyView>
    </TapGuard>
  );
}

function ScrollingBody({ footerHeight, children }: { footerHeight: number; children: ReactNode }) {
  const { scrollRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      // A keyboard must be able to scroll a screen that has no control in its body.
      tabIndex={0}
      bottomOffset={footerHeight + spacing.page}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} style={[contentColumn, styles.grow, styles.content]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { gap: spacing.gap, paddingTop: 4, paddingBottom: spacing.page },
  footer: { gap: 8, paddingTop: 8, paddingBottom: spacing.gap },
});
