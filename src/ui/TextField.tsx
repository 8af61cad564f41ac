import type { TextInputProps } from "react-native";
import { formatFraction } from "../i18n/format";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Column, Row } from "./Flex";

const text = { tooLong: "النص أطول من الحد المسموح. أختصره قليلًا." };

interface Props extends Omit<TextInputProps, "maxLength"> {
  label: string;
  /** The input's accessible name, when it differs from the visible label. */
  name?: string;
  hint?: string;
  value: string;
  /** Longer text gets a message. The native maxLength would silently cut a paste. */
  lengthLimit?: number;
  error?: string;
  submitCount?: number;
}

export function TextField({
  label,
  name = label,
  hint,
  value,
  lengthLimit,
  error,
  submitCount,
  ...inputProps
}: Props) {
  const isTooLong = lengthLimit !== undefined && value.length > lengthLimit;
  const message = isTooLong ? text.tooLong : error;
  return (
    <Column gap={6}>
      <Row gap={8} align="flex-end">
        <Column fill>
          <FieldLabel label={label} hint={hint} />
        </Column>
        {lengthLimit !== undefined && (
          <AppText variant="caption" secondary>
            {formatFraction(value.length, lengthLimit)}
          </AppText>
        )}
      </Row>
      {/* Below the input, the keyboard would cover the message. */}
      {message && <FieldError message={message} submitCount={submitCount} />}
      <AppTextInput label={name} value={value} invalid={message !== undefined} {...inputProps} />
    </Column>
  );
}
