import { createLookup } from "../domain/collections";
import type { Level } from "../domain/vocabulary";
import type { IconName } from "../icons/icons";
import taxonomy from "./taxonomy.json";

interface Entry {
  id: string;
  label: string;
}

export const sectors = taxonomy.sectors as (Entry & { icon: IconName })[];
export const environments = taxonomy.environments as (Entry & { icon: IconName })[];
export const levels = taxonomy.levels as (Entry & { id: Level; description: string })[];

export const getSector = createLookup(sectors, "id", "sector");
export const getEnvironment = createLookup(environments, "id", "environment");
export const getLevel = createLookup(levels, "id", "level");
export const getSkill = createLookup(taxonomy.skills, "id", "skill");
export const getSkillClass = createLookup(taxonomy.skillClasses, "id", "skillClass");
export const getSubject = createLookup(taxonomy.subjects, "id", "subject");
