import { AppText } from "./AppText";
import { Column } from "./Flex";

export function FieldLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <Column gap={0}>
      <AppText variant="label">{label}</AppText>
      {hint && (
        <AppText variant="caption" secondary>
          {hint}
        </AppText>
      )}
    </Column>
  );
}
