import { MAX_RATING } from "../../../domain/answers";
import type { RatedOption } from "../../../domain/answers";
import { sortByRating } from "../../../domain/findings";
import { BarChart } from "../../../ui/BarChart";
import type { TintName } from "../../../ui/theme";

interface Props {
  options: RatedOption[];
  tint: TintName;
  /** Drawn in `tint` and in bold, with the rest in grey. All are tinted when there are none. */
  highlighted?: RatedOption[];
}

export function RatingBars({ options, tint, highlighted = [] }: Props) {
  const bars = sortByRating(options).map(({ id, label, rating }) => {
    const emphasized = highlighted.some((option) => option.id === id);
    return {
      label,
      value: rating,
      emphasized,
      tint: emphasized || highlighted.length === 0 ? tint : ("neutral" as const),
    };
  });
  return <BarChart bars={bars} max={MAX_RATING} />;
}
