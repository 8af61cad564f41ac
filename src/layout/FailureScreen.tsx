import type { ErrorBoundaryProps } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import type { EmptyStateProps } from "../ui/EmptyState";
import { contentColumn, spacing, useColors } from "../ui/theme";

const text = {
  retry: "أحاول مرة أخرى",
  errorTitle: "حدث خطأ غير متوقع",
  errorMessage: "إجاباتي محفوظة على هذا الهاتف.",
};

interface Props extends EmptyStateProps {
  actionTitle?: string;
  onAction: () => void;
}

/** Needs neither the store nor the navigator, since either can be what failed. */
export function FailureScreen({ actionTitle = text.retry, onAction, ...emptyStateProps }: Props) {
  const { background } = useColors();
  return (
    <SafeAreaView style={{ flex: 1, direction: "rtl", backgroundColor: background }}>
      <ScrollView contentContainerStyle={[contentColumn, styles.content]}>
        <EmptyState {...emptyStateProps} />
        <Button title={actionTitle} onPress={onAction} />
      </ScrollView>
    </SafeAreaView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      illustration="error"
      title={text.errorTitle}
      message={text.errorMessage}
      onAction={() => void retry()}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: spacing.page } });
