import { findDuplicates, findSchemaIssues, getIds } from "../../test/content-checks";
import { EducationRouteSchema } from "../domain/content-schemas";
import type { Occupation } from "../domain/content-schemas";
import { isStepTextValid, suggestSteps } from "../domain/plans";
import type { StepFields } from "../domain/plans";
import { GRADES, TERMS } from "../domain/vocabulary";
import type { Grade } from "../domain/vocabulary";
import { getOccupation, occupations } from "./occupations";
import { sortByTrainingLength, educationRoutes, getEducationRoute } from "./routes";
import { getSubject } from "./taxonomy";

const PLACEHOLDER_DELIMITER = /[{}]/;
const TIMESTAMP = "2026-01-01T00:00:00.000Z";

function getSuggestedSteps(occupation: Occupation, grade: Grade): StepFields[] {
  const emptyPlan = {
    id: "plan",
    occupationId: occupation.id,
    steps: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
  return suggestSteps(emptyPlan, {
    occupation,
    route: getEducationRoute(occupation),
    subjectLabels: occupation.schoolSubjects.map((id) => getSubject(id).label),
    grade,
  });
}

/** Each occupation and grade whose suggested steps match `predicate`. */
function findSuggestions(predicate: (steps: StepFields[]) => boolean): string[] {
  return occupations.flatMap((occupation) =>
    GRADES.filter((grade) => predicate(getSuggestedSteps(occupation, grade))).map(
      (grade) => `${occupation.id}, grade ${grade}`,
    ),
  );
}

describe("routes", () => {
  test("every route satisfies the schema", () => {
    expect(findSchemaIssues(EducationRouteSchema, educationRoutes)).toEqual([]);
  });

  test("route ids are unique", () => {
    expect(findDuplicates(getIds(educationRoutes))).toEqual([]);
  });

  test("every route is used by an occupation", () => {
    const usedIds = new Set(occupations.map(({ educationRouteId }) => educationRouteId));
    expect(getIds(educationRoutes).filter((id) => !usedIds.has(id))).toEqual([]);
  });

  test("routes with the same duration have the same totalYears", () => {
    const violations = educationRoutes.filter((route) =>
      educationRoutes.some(
        (other) => other.duration === route.duration && other.totalYears !== route.totalYears,
      ),
    );
    expect(getIds(violations)).toEqual([]);
  });

  test("no occupation's route has a leftover placeholder", () => {
    const violations = occupations.filter((occupation) => {
      const { name, track, training, entry, duration } = getEducationRoute(occupation);
      return [name, track, training, entry, duration].some((text) =>
        PLACEHOLDER_DELIMITER.test(text),
      );
    });
    expect(getIds(violations)).toEqual([]);
  });
});

describe("suggested plan steps", () => {
  test("every step fits the step length limit", () => {
    expect(findSuggestions((steps) => steps.some(({ text }) => !isStepTextValid(text)))).toEqual(
      [],
    );
  });

  test("no step has a leftover placeholder", () => {
    expect(
      findSuggestions((steps) => steps.some(({ text }) => PLACEHOLDER_DELIMITER.test(text))),
    ).toEqual([]);
  });

  test("no step is suggested twice", () => {
    expect(
      findSuggestions((steps) => findDuplicates(steps.map(({ text }) => text)).length > 0),
    ).toEqual([]);
  });

  test("every grade gets a step for each term", () => {
    expect(
      findSuggestions((steps) => TERMS.some((term) => !steps.some((step) => step.term === term))),
    ).toEqual([]);
  });
});

test("sorts occupations by training length, shortest first", () => {
  const sorted = sortByTrainingLength(["physician", "packer", "nurse"].map(getOccupation));
  expect(sorted.map(({ id }) => id)).toEqual(["packer", "nurse", "physician"]);
});
