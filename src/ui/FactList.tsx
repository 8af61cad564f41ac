import { StyleSheet } from "react-native";
import type { IconName } from "../icons/icons";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { IconTile } from "./Icon";
import { LabeledValue } from "./LabeledValue";

export interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

/** Two columns where they fit, and one on a narrow phone. */
export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <Row wrap align="flex-start">
      {facts.map(({ icon, label, value }) => (
        <Row key={label} gap={10} align="flex-start" style={styles.fact}>
          <IconTile name={icon} size={36} />
          <Column fill>
            <LabeledValue label={label}>
              <AppText variant="captionStrong">{value}</AppText>
            </LabeledValue>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexBasis: "45%", minWidth: 140 } });
