import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Heading } from "./AppText";
import { Column } from "./Flex";
import { StateIllustration } from "./illustrations/StateIllustration";
import type { StateIllustrationName } from "./illustrations/StateIllustration";

export interface EmptyStateProps {
  illustration: StateIllustrationName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" style={styles.container}>
      <StateIllustration name={illustration} />
      <Column gap={4}>
        <Heading centered>{title}</Heading>
        <AppText secondary centered>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", padding: 16 },
});
