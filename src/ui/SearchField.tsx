import { StyleSheet, View } from "react-native";
import { AppTextInput } from "./AppTextInput";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { MIN_TARGET_SIZE, useColors } from "./theme";

const text = { clear: "مسح البحث" };

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
  onFocus: () => void;
}

export function SearchField({ label, placeholder = label, value, onChangeText, onFocus }: Props) {
  const colors = useColors();
  return (
    <View>
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        enterKeyHint="search"
        autoCorrect={false}
        style={styles.input}
      />
      <View style={[styles.accessory, styles.leading]}>
        <Icon name="search" color={colors.textSecondary} />
      </View>
      {value !== "" && (
        <View style={[styles.accessory, styles.trailing]}>
          <IconButton borderless icon="x" label={text.clear} onPress={() => onChangeText("")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: MIN_TARGET_SIZE },
  accessory: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  leading: { start: 0, pointerEvents: "none" },
  trailing: { end: 0 },
});
