import { useIsFocused } from "expo-router";
import { createContext, memo, use } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardArea } from "../ui/KeyboardArea";
import { ScrollArea } from "../ui/ScrollArea";
import { TapGuard } from "../ui/TapGuard";
import { contentColumn, spacing, useColors } from "../ui/theme";
import { ToastHost } from "./ToastHost";

interface Slots {
  header?: ReactNode;
  /** Stays above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** Sits at the bottom edge, below the footer. */
  banner?: ReactNode;
  children: ReactNode;
}

interface Props extends Slots {
  /** The children are a virtualized list, which scrolls itself. */
  hasList?: boolean;
}

// The content reaches the frame through context, so that a tap or a keystroke updates it without
// rendering the frame's views again.
const SlotsContext = createContext<Slots>({ children: null });

function Slot({ name }: { name: keyof Slots }) {
  return use(SlotsContext)[name];
}

export function Screen({ hasList = false, ...slots }: Props) {
  return (
    <SlotsContext value={slots}>
      <ScreenFrame
        hasList={hasList}
        hasHeader={Boolean(slots.header)}
        hasFooter={Boolean(slots.footer)}
      />
    </SlotsContext>
  );
}

const ScreenFrame = memo(function ScreenFrame({
  hasList,
  hasHeader,
  hasFooter,
}: Record<"hasList" | "hasHeader" | "hasFooter", boolean>) {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <TapGuard contentKey={isFocused} style={[styles.fill, { backgroundColor: background }]}>
      <KeyboardArea>
        {hasHeader ? <Slot name="header" /> : <View style={{ height: insets.top }} />}
        {hasList ? (
          <View style={styles.fill}>
            <Slot name="children" />
          </View>
        ) : (
          <ScrollArea contentStyle={styles.content}>
            <Slot name="children" />
          </ScrollArea>
        )}
        <View style={{ paddingBottom: insets.bottom }}>
          {isFocused && <ToastHost />}
          {hasFooter && (
            <View style={styles.footer}>
              <Slot name="footer" />
            </View>
          )}
          <Slot name="banner" />
        </View>
      </KeyboardArea>
    </TapGuard>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumn, gap: spacing.gap, paddingTop: 4, paddingBottom: spacing.page },
  footer: { ...contentColumn, gap: 8, paddingTop: 8, paddingBottom: spacing.gap },
});
