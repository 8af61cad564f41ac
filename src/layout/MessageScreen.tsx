import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import type { EmptyStateProps } from "../ui/EmptyState";
import { Header } from "./Header";
import { Screen } from "./Screen";

interface Props extends EmptyStateProps {
  actionTitle: string;
  onAction: () => void;
  onBack?: () => void;
}

/** A screen with a picture, a sentence and one action. */
export function MessageScreen({ actionTitle, onAction, onBack, ...emptyStateProps }: Props) {
  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={<Button title={actionTitle} onPress={onAction} />}
    >
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
