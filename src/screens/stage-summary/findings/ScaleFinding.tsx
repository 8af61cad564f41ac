import { router } from "expo-router";
import { findResult } from "../../../state/selectors";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { ScoreBars } from "../../shared/ScoreBars";
import { TopCode } from "../../shared/TopCode";
import type { FindingProps } from "./finding-props";

const text = { open: "أنماطي والمهن القريبة منها" };

export function ScaleFinding({ headline, records }: FindingProps) {
  const result = findResult(records);
  return (
    <Card title={headline}>
      {result && <TopCode scores={result.scores} />}
      {result && <ScoreBars scores={result.scores} />}
      <Button variant="tonal" title={text.open} onPress={() => router.push("/scale/result")} />
    </Card>
  );
}
