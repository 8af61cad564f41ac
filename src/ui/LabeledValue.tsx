import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Column } from "./Flex";

/** A caption above its value. A string value is set as body text. */
export function LabeledValue({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap={2}>
      <AppText variant="caption" secondary>
        {label}
      </AppText>
      {typeof children === "string" ? <AppText>{children}</AppText> : children}
    </Column>
  );
}
