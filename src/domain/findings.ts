import { STRONG_RATING, VIEWPOINTS, WEAK_RATING } from "./answers";
import type { Grouping, RatedOption, Viewpoint } from "./answers";
import { sortByScore } from "./collections";
import type { Occupation, Option } from "./content-schemas";

export interface TraitRow {
  trait: Option;
  viewpoints: Viewpoint[];
}

interface TraitComparison {
  /** Every chosen trait, the most widely seen first. */
  rows: TraitRow[];
  /** Seen from all four viewpoints. */
  unanimous: TraitRow[];
  /** Seen by the student and by at least one other group. */
  shared: TraitRow[];
  onlyOthers: TraitRow[];
}

export function compareTraits(traits: readonly Option[], grouping: Grouping): TraitComparison {
  const rows = sortByScore(
    traits.map((trait) => ({
      trait,
      viewpoints: VIEWPOINTS.filter((viewpoint) => grouping[viewpoint]?.includes(trait.id)),
    })),
    (row) => row.viewpoints.length,
  ).filter((row) => row.viewpoints.length > 0);
  return {
    rows,
    unanimous: rows.filter(({ viewpoints }) => viewpoints.length === VIEWPOINTS.length),
    shared: rows.filter(({ viewpoints }) => viewpoints.includes("self") && viewpoints.length > 1),
    onlyOthers: rows.filter(({ viewpoints }) => !viewpoints.includes("self")),
  };
}

/** Rates each group with the mean rating of its options. */
export function rateGroups(
  groups: readonly Option[],
  options: readonly RatedOption[],
): RatedOption[] {
  return groups.flatMap((group) => {
    const members = options.filter((option) => option.groupId === group.id);
    const total = members.reduce((sum, option) => sum + option.rating, 0);
    return members.length > 0 ? [{ ...group, rating: total / members.length }] : [];
  });
}

export function sortByRating(options: readonly RatedOption[]): RatedOption[] {
  return sortByScore(options, (option) => option.rating);
}

/** The options that share the highest rating. Empty when all are equal, since none stands out. */
export function findTopRated(options: readonly RatedOption[]): RatedOption[] {
  const highestRating = Math.max(...options.map((option) => option.rating));
  const topRated = options.filter((option) => option.rating === highestRating);
  return topRated.length === options.length ? [] : topRated;
}

export function findStrengths(skills: readonly RatedOption[]): RatedOption[] {
  return sortByRating(skills).filter((skill) => skill.rating >= STRONG_RATING);
}

export function findSkillsToBuild(skills: readonly RatedOption[]): RatedOption[] {
  return skills.filter((skill) => skill.rating <= WEAK_RATING);
}

/** Splits the enjoyed activities into those that the student is strong in, and the rest. */
export function splitEnjoyedAbilities(
  abilities: readonly RatedOption[],
  enjoyedIds: readonly string[],
): { strong: RatedOption[]; developing: RatedOption[] } {
  const enjoyed = abilities.filter((ability) => enjoyedIds.includes(ability.id));
  const strong = findStrengths(enjoyed);
  return { strong, developing: enjoyed.filter((ability) => !strong.includes(ability)) };
}

interface SectorUsage {
  sector: string;
  /** The given skills that the sector uses, the most used first. */
  skillIds: string[];
  usesPerOccupation: number;
}

/** The sectors that use `skillIds`, ordered by how much a typical occupation in them does. */
export function rankSectorsBySkills(
  occupations: readonly Occupation[],
  skillIds: readonly string[],
): SectorUsage[] {
  const usages = [...new Set(occupations.map((occupation) => occupation.sector))].map((sector) => {
    const members = occupations.filter((occupation) => occupation.sector === sector);
    const uses = members.flatMap(({ skills }) => skills.filter((id) => skillIds.includes(id)));
    return {
      sector,
      skillIds: sortByScore([...new Set(uses)], (id) => uses.filter((use) => use === id).length),
      usesPerOccupation: uses.length / members.length,
    };
  });
  return sortByScore(usages, (usage) => usage.usesPerOccupation).filter(
    (usage) => usage.usesPerOccupation > 0,
  );
}
