import Svg, { Circle, Polygon } from "react-native-svg";
import { MAX_SCORE } from "../../domain/scale";
import { TYPE_CODES } from "../../domain/vocabulary";
import type { Scores, TypeCode } from "../../domain/vocabulary";
import { getCirclePoint } from "../../ui/geometry";
import type { Point } from "../../ui/geometry";
import { useColors } from "../../ui/theme";
import { getTypeTint } from "./tints";
import { TypeRing } from "./TypeRing";

const RADIUS = 52;
const SIZE = 2 * RADIUS + 12;

function getVertex(type: TypeCode, score: number): Point {
  return getCirclePoint(TYPE_CODES.indexOf(type) / TYPE_CODES.length, (RADIUS * score) / MAX_SCORE);
}

function formatPoints(getScore: (type: TypeCode) => number): string {
  return TYPE_CODES.map((type) => getVertex(type, getScore(type)))
    .map(({ x, y }) => `${x},${y}`)
    .join(" ");
}

/** Holland's hexagon. The bar chart below it is its text equivalent. */
export function Hexagon({ scores }: { scores: Scores }) {
  const colors = useColors();
  return (
    <TypeRing radius={RADIUS + 20} tileSize={26}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {[MAX_SCORE, MAX_SCORE / 2].map((gridScore) => (
          <Polygon
            key={gridScore}
            points={formatPoints(() => gridScore)}
            fill="none"
            stroke={colors.border}
            strokeWidth={1.5}
          />
        ))}
        <Polygon
          points={formatPoints((type) => scores[type])}
          fill={colors.primary}
          fillOpacity={0.18}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {TYPE_CODES.map((type) => {
          const { x, y } = getVertex(type, scores[type]);
          return (
            <Circle key={type} cx={x} cy={y} r={4} fill={colors.tints[getTypeTint(type)].solid} />
          );
        })}
      </Svg>
    </TypeRing>
  );
}
