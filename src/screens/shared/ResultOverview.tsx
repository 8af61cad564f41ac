import { StyleSheet } from "react-native";
import type { Scores } from "../../domain/vocabulary";
import { Heading } from "../../ui/AppText";
import { Column, Row } from "../../ui/Flex";
import { LabeledValue } from "../../ui/LabeledValue";
import { getResultHeadline } from "./headlines";
import { Hexagon } from "./Hexagon";
import { TopCode } from "./TopCode";

const text = { code: "رمز ميولي" };

/** The finding, the code and the hexagon. */
export function ResultOverview({ scores }: { scores: Scores }) {
  return (
    <Row wrap style={styles.row}>
      <Column gap={4} style={styles.finding}>
        <Heading>{getResultHeadline(scores)}</Heading>
        <LabeledValue label={text.code}>
          <TopCode scores={scores} />
        </LabeledValue>
      </Column>
      <Hexagon scores={scores} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", columnGap: 0 },
  finding: { flexGrow: 1, flexBasis: 140 },
});
