import { inclinationTypes } from "../../content/scale";
import { environments, levels, sectors } from "../../content/taxonomy";
import type { OccupationFilters } from "../../domain/filters";
import { FACT_LABELS } from "../shared/labels";
import { TRAINING_LENGTHS } from "../shared/TrainingLengthChoice";

const ANY = { id: undefined, label: "الكل" };

export interface FilterGroup {
  key: keyof OccupationFilters;
  label: string;
  options: { id: string | undefined; label: string }[];
}

export const FILTER_GROUPS: FilterGroup[] = [
  { key: "level", label: FACT_LABELS.level, options: [ANY, ...levels] },
  { key: "maxLevel", label: FACT_LABELS.duration, options: TRAINING_LENGTHS },
  { key: "environment", label: FACT_LABELS.environment, options: [ANY, ...environments] },
  {
    key: "type",
    label: FACT_LABELS.types,
    options: [ANY, ...inclinationTypes.map(({ code, name }) => ({ id: code, label: name }))],
  },
  { key: "sector", label: FACT_LABELS.sector, options: [ANY, ...sectors] },
];

export function getActiveFilters(
  filters: OccupationFilters,
): { key: keyof OccupationFilters; label: string }[] {
  return FILTER_GROUPS.flatMap(({ key, options }) =>
    options
      .filter(({ id }) => id !== undefined && id === filters[key])
      .map(({ label }) => ({ key, label })),
  );
}
