import { StyleSheet } from "react-native";
import { VIEWPOINTS } from "../../domain/answers";
import type { Grouping, Viewpoint } from "../../domain/answers";
import type { IconName } from "../../icons/icons";
import { Row } from "../../ui/Flex";
import { Segment } from "../../ui/Segment";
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
          <Segment
            key={viewpoint}
            size="small"
            icon={isAnswered ? "check" : ICONS[viewpoint]}
            label={VIEWPOINT_LABELS[viewpoint]}
            hint={isAnswered ? text.answered : undefined}
            checked={viewpoint === value}
            onPress={() => onChange(viewpoint)}
            style={styles.tab}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    minWidth: "23%",
    paddingTop: 10,
    paddingBottom: 6,
  },
});
