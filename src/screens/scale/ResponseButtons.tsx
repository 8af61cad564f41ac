import { StyleSheet } from "react-native";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { Selectable } from "../../ui/Selectable";
import { radii, useColors } from "../../ui/theme";

const text = { label: "إجابتي" };

const RESPONSES = [
  { liked: true, label: "أحب", icon: "thumbs-up" },
  { liked: false, label: "لا أحب", icon: "thumbs-down" },
] as const;

interface Props {
  value: boolean | undefined;
  onRespond: (liked: boolean) => void;
}

export function ResponseButtons({ value, onRespond }: Props) {
  const { primary } = useColors();
  return (
    <Row align="stretch" role="radiogroup" aria-label={text.label}>
      {RESPONSES.map(({ liked, label, icon }) => (
        <Selectable
          key={label}
          role="radio"
          label={label}
          checked={value === liked}
          onPress={() => onRespond(liked)}
          style={styles.button}
        >
          {(color) => (
            <>
              <Icon name={icon} size={30} color={primary} />
              <AppText variant="heading" color={color}>
                {label}
              </AppText>
            </>
          )}
        </Selectable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "column",
    gap: 2,
    paddingTop: 16,
    paddingBottom: 10,
    borderRadius: radii.card,
  },
});
