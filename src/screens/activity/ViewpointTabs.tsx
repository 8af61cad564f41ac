import { StyleSheet } from "react-native";
import { VIEWPOINTS } from "../../domain/answers";
import type { Grouping, Viewpoint } from "../../domain/answers";
import type { IconName } from "../../icons/icons";
import { AppText } from "../../ui/AppText";
import { Row } from "../../ui/Flex";
import { Icon } from "../../ui/Icon";
import { Selectable } from "../../ui/Selectable";
import { VIEWPOINT_LABELS } from "../shared/labels";

const text = { label: "وجهة النظر", answered: "أجبت عنها" };

const ICONS: Record<Viewpoint, IconName> = {
  self: "user-round",
  family: "house",
  friends: "users",
  teachers: "graduation-cap",
};

interface Props {
  value: Viewpoint;
  grouping: Grouping;
  onChange: (viewpoint: Viewpoint) => void;
}

export function ViewpointTabs({ value, grouping, onChange }: Props) {
  return (
    <Row gap={6} wrap role="radiogroup" aria-label={text.label}>
      {VIEWPOINTS.map((viewpoint) => {
        const isAnswered = (grouping[viewpoint] ?? []).length > 0;
        return (
          <Selectable
            key={viewpoint}
            role="radio"
            label={VIEWPOINT_LABELS[viewpoint]}
            hint={isAnswered ? text.answered : undefined}
            checked={viewpoint === value}
            onPress={() => onChange(viewpoint)}
            style={styles.tab}
          >
            {(color) => (
              <>
                <Icon name={isAnswered ? "check" : ICONS[viewpoint]} color={color} />
                <AppText variant="captionStrong" color={color}>
                  {VIEWPOINT_LABELS[viewpoint]}
                </AppText>
              </>
            )}
          </Selectable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: "column",
    flexGrow: 1,
    minWidth: "23%",
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: 6,
  },
});
