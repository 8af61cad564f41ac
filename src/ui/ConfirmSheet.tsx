import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  message: string;
  confirmTitle: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          title={confirmTitle}
          variant={destructive ? "destructive" : "primary"}
          onPress={onConfirm}
        />
      }
    >
      <AppText secondary>{message}</AppText>
      {children}
    </Sheet>
  );
}
