import { useIsFocused } from "expo-router";
import { createContext, memo, use, useState } from "react";
import type { Context, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollToViewContext, useScrollToView } from "../ui/scroll";
import { TapGuard } from "../ui/TapGuard";
import { contentColumn, spacing, useColors } from "../ui/theme";
import { ToastHost } from "./ToastHost";

// The keyboard-aware views are costly to render. Their content reaches them through context, so
// that a tap or a keystroke updates the content without rendering the views again.
const BodyContext = createContext<ReactNode>(null);
const FooterContext = createContext<ReactNode>(null);

function Slot({ context }: { context: Context<ReactNode> }) {
  return use(context);
}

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
  const footerContent = (
    <>
      {isFocused && <ToastHost />}
      {footer && <View style={[contentColumn, styles.footer]}>{footer}</View>}
      {banner}
    </>
  );
  return (
    <TapGuard contentKey={isFocused} style={[styles.fill, { backgroundColor: background }]}>
      {header ?? <View style={{ height: insets.top }} />}
      {hasList ? (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <BodyContext value={children}>
          <ScrollingBody footerHeight={footerHeight} />
        </BodyContext>
      )}
      <FooterContext value={footerContent}>
        <StickyFooter onResize={setFooterHeight} />
      </FooterContext>
    </TapGuard>
  );
}

const ScrollingBody = memo(function ScrollingBody({ footerHeight }: { footerHeight: number }) {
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
        <ScrollToViewContext value={scrollToView}>
          <Slot context={BodyContext} />
        </ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
});

const StickyFooter = memo(function StickyFooter({
  onResize,
}: {
  onResize: (height: number) => void;
}) {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={({ nativeEvent }) => onResize(nativeEvent.layout.height)}
        style={{ paddingBottom: insets.bottom, backgroundColor: background }}
      >
        <Slot context={FooterContext} />
      </View>
    </KeyboardStickyView>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { gap: spacing.gap, paddingTop: 4, paddingBottom: spacing.page },
  footer: { gap: 8, paddingTop: 8, paddingBottom: spacing.gap },
});
