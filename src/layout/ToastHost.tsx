import { StyleSheet, View } from "react-native";
import { useActions, useAppState } from "../state/hooks";
import { AppText } from "../ui/AppText";
import { Entrance } from "../ui/Entrance";
import { Icon } from "../ui/Icon";
import { contentColumn, radii, useColors } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

const FADE_IN = { opacity: 0, translateY: 12 };

export function ToastHost() {
  const toast = useAppState((state) => state.toast);
  const { hideToast } = useActions();
  const colors = useColors();
  if (!toast) return null;
  const { message, icon, action } = toast;
  return (
    <View style={contentColumn}>
      <Entrance from={FADE_IN} style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon name={icon} color={colors.background} />
        <AppText
          role="alert"
          aria-live="polite"
          color={colors.background}
          fill
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="label" color={colors.tints.primary.container}>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginVertical: 6,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  message: { paddingVertical: 12 },
  action: { alignItems: "center", justifyContent: "center" },
});
