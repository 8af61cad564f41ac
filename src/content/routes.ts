import { createLookup, sortByScore } from "../domain/collections";
import type { EducationRoute, Occupation } from "../domain/content-schemas";
import routesJson from "./routes.json";

export const educationRoutes = routesJson as readonly EducationRoute[];
const getRouteById = createLookup(educationRoutes, "id", "educationRouteId");

/** The occupation's route, with its field of study written into the three steps. */
export function getEducationRoute({ educationRouteId, studyField }: Occupation): EducationRoute {
  const route = getRouteById(educationRouteId);
  const fillField = (template: string): string => template.replaceAll("{field}", studyField);
  return {
    ...route,
    track: fillField(route.track),
    training: fillField(route.training),
    entry: fillField(route.entry),
  };
}

export function getTrainingYears({ educationRouteId }: Occupation): number {
  return getRouteById(educationRouteId).totalYears;
}

export function sortByTrainingLength(occupations: readonly Occupation[]): Occupation[] {
  return sortByScore(occupations, (occupation) => -getTrainingYears(occupation));
}
