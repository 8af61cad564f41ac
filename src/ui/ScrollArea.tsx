import { createContext, useRef } from "react";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useMotionDuration } from "./motion";

/** Keeps the label above an error message visible too. */
const SCROLL_MARGIN = 96;

/** Scrolls the enclosing ScrollArea until `view` is visible. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling body of a screen or a sheet. */
export function ScrollArea({ contentStyle, children }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = useMotionDuration() > 0;

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      // A keyboard must be able to scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} style={[styles.grow, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
