import type { TextInputProps } from "react-native";
import { formatFraction } from "../i18n/format";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { Column, Row } from "./Flex";
import { memoizeRow } from "./memoize-row";

const text = { tooLong: "النص أطول من الحد المسموح. أختصره قليلًا." };

interface Props extends Pick<
  TextInputProps,
  "multiline" | "placeholder" | "autoCorrect" | "style"
> {
  label: string;
  /** The input's accessible name, when it differs from the visible label. */
  name?: string;
  hint?: string;
  value: string;
  onChangeText: (value: string) => void;
  /** Longer text gets a message. The native maxLength would silently cut a paste. */
  lengthLimit?: number;
  error?: string;
  submitCount?: number;
}

export const TextField = memoizeRow(function TextField({
  label,
  name,
  hint,
  value,
  lengthLimit,
  error,
  submitCount,
  onChangeText,
  multiline,
  placeholder,
  autoCorrect,
  style,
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
      <AppTextInput
        label={name ?? label}
        value={value}
        invalid={message !== undefined}
        onChangeText={onChangeText}
        multiline={multiline}
        placeholder={placeholder}
        autoCorrect={autoCorrect}
        style={style}
      />
    </Column>
  );
}, "onChangeText");
