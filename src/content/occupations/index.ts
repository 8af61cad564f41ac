import { createLookup } from "../../domain/collections";
import type { Occupation } from "../../domain/content-schemas";
import agriculture from "./agriculture.json";
import arts from "./arts.json";
import business from "./business.json";
import community from "./community.json";
import construction from "./construction.json";
import crafts from "./crafts.json";
import education from "./education.json";
import energy from "./energy.json";
import health from "./health.json";
import hospitality from "./hospitality.json";
import manufacturing from "./manufacturing.json";
import science from "./science.json";
import technology from "./technology.json";
import transport from "./transport.json";

export const occupations = [
  ...agriculture,
  ...construction,
  ...energy,
  ...manufacturing,
  ...crafts,
  ...transport,
  ...technology,
  ...health,
  ...science,
  ...education,
  ...business,
  ...hospitality,
  ...arts,
  ...community,
] as readonly Occupation[];

export const occupationIds: ReadonlySet<string> = new Set(occupations.map(({ id }) => id));
export const getOccupation = createLookup(occupations, "id", "occupationId");

/** For ids from a draft or a URL, which can be unknown. */
export function findOccupation(occupationId: string | undefined): Occupation | undefined {
  return occupations.find(({ id }) => id === occupationId);
}
