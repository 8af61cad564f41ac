import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatFraction } from "../i18n/format";
import { AppText, Heading } from "../ui/AppText";
import { IconButton } from "../ui/Button";
import { Column, Row } from "../ui/Flex";
import { ProgressBar } from "../ui/ProgressBar";
import { contentColumn } from "../ui/theme";
import { closeScreen } from "./navigation";

const text = { back: "رجوع" };

interface HeaderProps {
  title?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

export function Header({ title = "", leading, onBack, children }: HeaderProps) {
  return (
    <HeaderBar leading={leading} onBack={onBack}>
      <Column fill>{title !== "" && <Heading>{title}</Heading>}</Column>
      {children}
    </HeaderBar>
  );
}

export function ProgressHeader({
  label,
  value,
  max,
}: {
  label: string;
  value: number;
  max: number;
}) {
  return (
    <HeaderBar>
      <Column fill>
        <ProgressBar label={label} value={value} max={max} animated={false} />
      </Column>
      <AppText variant="caption" secondary>
        {formatFraction(value, max)}
      </AppText>
    </HeaderBar>
  );
}

function HeaderBar({ leading, onBack = closeScreen, children }: Omit<HeaderProps, "title">) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <Row gap={10} style={[contentColumn, styles.bar]}>
        {leading ?? <IconButton icon="arrow-right" label={text.back} onPress={onBack} />}
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 12, paddingBottom: 8 } });
