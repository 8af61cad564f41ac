import { createOccupation } from "../../test/builders";
import {
  canAddStep,
  countDoneSteps,
  findNextStep,
  findOccupationPlan,
  isStepTextValid,
  suggestSteps,
} from "./plans";

describe("steps", () => {
  const steps = [
    { id: "1", term: "long", done: false },
    { id: "2", term: "short", done: true },
    { id: "3", term: "medium", done: false },
    { id: "4", term: "medium", done: false },
  ];

  test("blank text is invalid", () => {
    expect(isStepTextValid(" \u200B")).toBe(false);
  });

  test("the text limit is 150 UTF-16 units", () => {
    const text = "🙂".repeat(75);
    expect([text, `${text}.`].map(isStepTextValid)).toEqual([true, false]);
  });

  test("the limit is 20 steps", () => {
    const plans = [19, 20].map((count) => ({ steps: Array(count).fill(steps[0]) }));
    expect(plans.map(canAddStep)).toEqual([true, false]);
  });

  test("progress counts the done steps", () => {
    expect(countDoneSteps(steps)).toBe(1);
  });

  test("the next step is the first undone one of the nearest term", () => {
    expect(findNextStep({ steps }).id).toBe("3");
  });

  test("a finished plan has no next step", () => {
    expect(findNextStep({ steps: [steps[1]] })).toBeUndefined();
  });
});

test.each([
  ["baker", "2"],
  ["pilot", undefined],
  [undefined, undefined],
])("the plan of occupation %s is %s", (occupationId, expectedId) => {
  const plans = [
    { id: "1", occupationId: "nurse" },
    { id: "2", occupationId: "baker" },
  ];
  expect(findOccupationPlan(plans, occupationId)?.id).toBe(expectedId);
});

describe("suggestSteps", () => {
  const getSuggestions = (planSteps, { grade = 9, steps = [] } = {}) =>
    suggestSteps(
      { steps },
      {
        occupation: createOccupation("nurse", { name: "التمريض", studyField: "الصحة" }),
        route: { planSteps },
        subjectLabels: ["الأحياء", "الكيمياء"],
        grade,
      },
    );

  test("fills in the occupation, the field and the subjects", () => {
    expect(getSuggestions([{ term: "long", text: "{occupation}، {field}، {subjects}" }])).toEqual([
      { term: "long", text: "التمريض، الصحة، الأحياء والكيمياء" },
    ]);
  });

  test.each([
    [8, ["any", "early"]],
    [10, ["any", "late"]],
  ])("suggests the steps of grade %i", (grade, expected) => {
    const planSteps = [
      { text: "any" },
      { text: "early", grades: [8, 9] },
      { text: "late", grades: [10] },
    ];
    expect(getSuggestions(planSteps, { grade }).map(({ text }) => text)).toEqual(expected);
  });

  test("omits a step that the plan has, in any term", () => {
    const steps = [{ term: "long", text: "أدرس الصحة" }];
    expect(getSuggestions([{ term: "short", text: "أدرس {field}" }], { steps })).toEqual([]);
  });
});
