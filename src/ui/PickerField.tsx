import { StyleSheet } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { FieldLabel } from "./FieldLabel";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { radii, useColors } from "./theme";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  hint?: string;
  icon: IconName;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or a dialog. */
export function PickerField({ label, hint, icon, value, placeholder, onPress }: Props) {
  const colors = useColors();
  return (
    <Column gap={6}>
      <FieldLabel label={label} hint={hint} />
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        style={[styles.field, { borderColor: colors.inputBorder }]}
        onPress={onPress}
      >
        <Icon name={icon} color={colors.primary} />
        <AppText secondary={value === undefined} fill>
          {value ?? placeholder}
        </AppText>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
