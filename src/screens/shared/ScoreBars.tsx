import { inclinationTypes } from "../../content/scale";
import { MAX_SCORE } from "../../domain/scale";
import { getInterestTypes, getProfileShape } from "../../domain/scale-interpretation";
import type { Scores } from "../../domain/vocabulary";
import { BarChart } from "../../ui/BarChart";
import { getTypeTint } from "./tints";

export function ScoreBars({ scores }: { scores: Scores }) {
  const emphasizedTypes = getProfileShape(scores) === "clear" ? getInterestTypes(scores) : [];
  const bars = inclinationTypes.map(({ code, name, icon }) => ({
    label: name,
    icon,
    value: scores[code],
    tint: getTypeTint(code),
    emphasized: emphasizedTypes.includes(code),
  }));
  return <BarChart bars={bars} max={MAX_SCORE} />;
}
