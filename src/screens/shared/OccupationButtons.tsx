import { router } from "expo-router";
import type { Occupation } from "../../domain/content-schemas";
import { LIMITS } from "../../domain/records";
import { useActions, useAppState, useRecords } from "../../state/hooks";
import { IconButton } from "../../ui/Button";
import { useColors } from "../../ui/theme";

const text = {
  favourite: (name: string): string => `المفضلة: ${name}`,
  compare: (name: string): string => `المقارنة: ${name}`,
  added: "أُضيفت إلى المقارنة",
  full: `تتسع المقارنة لـ${LIMITS.comparisonCount} مهن فقط`,
  open: "عرض",
};

interface Props {
  occupation: Occupation;
  borderless?: boolean;
}

export function FavouriteButton({ occupation, borderless }: Props) {
  const { toggleFavourite } = useActions();
  const { tints } = useColors();
  const isFavourite = useRecords(({ favourites }) =>
    favourites.some(({ occupationId }) => occupationId === occupation.id),
  );
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={text.favourite(occupation.name)}
      icon="star"
      filled={isFavourite}
      color={isFavourite ? tints.gold.solid : undefined}
      borderless={borderless}
      onPress={() => toggleFavourite(occupation.id)}
    />
  );
}

export function CompareButton({ occupation, borderless }: Props) {
  const { toggleCompared, showToast } = useActions();
  const { primary } = useColors();
  const isCompared = useAppState(({ comparedIds }) => comparedIds.includes(occupation.id));

  function toggleComparison(): void {
    const isToggled = toggleCompared(occupation.id);
    if (isCompared) return;
    showToast({
      message: isToggled ? text.added : text.full,
      icon: "columns-3",
      action: { title: text.open, onPress: () => router.push("/occupations/compare") },
    });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isCompared}
      label={text.compare(occupation.name)}
      icon={isCompared ? "square-check" : "columns-3"}
      color={isCompared ? primary : undefined}
      borderless={borderless}
      onPress={toggleComparison}
    />
  );
}
