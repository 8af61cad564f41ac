import { StyleSheet } from "react-native";
import { Row } from "../../ui/Flex";
import { Segment } from "../../ui/Segment";
import { radii } from "../../ui/theme";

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
  return (
    <Row align="stretch" role="radiogroup" aria-label={text.label}>
      {RESPONSES.map(({ liked, label, icon }) => (
        <Segment
          key={label}
          size="large"
          icon={icon}
          label={label}
          checked={value === liked}
          onPress={() => onRespond(liked)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    gap: 2,
    paddingTop: 16,
    paddingBottom: 10,
    borderRadius: radii.card,
  },
});
