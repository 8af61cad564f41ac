import { createContext, useCallback, useRef } from "react";
import type { RefObject } from "react";
import type { ScrollView, View } from "react-native";
import { useMotionDuration } from "./motion";

/** Keeps the label above an error message visible too. */
const SCROLL_MARGIN = 96;

/** Scrolls the enclosing screen or sheet until `view` is visible. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollToView<Scroller> {
  scrollRef: RefObject<Scroller | null>;
  /** For the one view that wraps the scroll view's content. */
  contentRef: RefObject<View | null>;
  scrollToView: (view: View) => void;
}

export function useScrollToView<Scroller extends ScrollView>(): ScrollToView<Scroller> {
  const scrollRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const animated = useMotionDuration() > 0;
  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated });
      });
    },
    [animated],
  );
  return { scrollRef, contentRef, scrollToView };
}
