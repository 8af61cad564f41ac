import { findDuplicates } from "../../test/content-checks";
import { normalizeText } from "../i18n/normalize";
import { occupations } from "./occupations";
import { educationRoutes } from "./routes";
import { inclinationTypes, scaleItems } from "./scale";
import { activities, stageFiles } from "./stages";
import taxonomy from "./taxonomy.json";

/** Fields that are never displayed. Any other string field, a new one included, is checked. */
const HIDDEN_FIELD =
  /^(id|\w+Ids?|icon|type|types|tool|code|term|level|sector|environment|skills|schoolSubjects|onetSocCode|searchTerms)$/;
/** The stage fields that end with a period or a question mark. */
const SENTENCE_FIELDS = new Set([
  "goals",
  "body",
  "text",
  "example",
  "hint",
  "description",
  "feedback",
]);

interface TextEntry {
  field: string;
  text: string;
}

function collectEntries(value: unknown, field = ""): TextEntry[] {
  if (HIDDEN_FIELD.test(field)) return [];
  if (typeof value === "string") return [{ field, text: value }];
  if (Array.isArray(value)) return value.flatMap((element) => collectEntries(element, field));
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => collectEntries(child, key));
}

const stageEntries = collectEntries(stageFiles);
const visibleTexts = collectEntries([
  stageFiles,
  scaleItems,
  inclinationTypes,
  educationRoutes,
  occupations,
  taxonomy,
]).map(({ text }) => text);

function findTexts(pattern: RegExp): string[] {
  return visibleTexts.filter((text) => pattern.test(text));
}

function findDuplicateTexts(texts: readonly string[]): string[] {
  return findDuplicates(texts.map(normalizeText));
}

describe("typography", () => {
  test("the first strong character of every text is Arabic", () => {
    const violations = visibleTexts.filter(
      (text) => !/^\P{Letter}*(?=\p{Letter})\p{Script=Arabic}/u.test(text),
    );
    expect(violations).toEqual([]);
  });

  test("no text has a slashed gender suffix", () => {
    expect(findTexts(/\/\s*ـ?(ة|ات)(?!\p{Letter})/u)).toEqual([]);
  });

  test("no text has a Latin comma, semicolon, question mark or quotation mark", () => {
    expect(findTexts(/[,;?"]/)).toEqual([]);
  });

  test("no text has Eastern Arabic digits", () => {
    expect(findTexts(/[٠-٩۰-۹]/)).toEqual([]);
  });

  test("no text has surrounding whitespace, repeated whitespace or a space before punctuation", () => {
    expect(findTexts(/^\s|\s$|\s\s|\s[.،؛؟:]/)).toEqual([]);
  });

  test("stage sentences end with a period or a question mark", () => {
    const violations = stageEntries.filter(
      ({ field, text }) => SENTENCE_FIELDS.has(field) && !/[.؟]»?$/.test(text),
    );
    expect(violations).toEqual([]);
  });

  test("stage titles, prompts and labels have no final period", () => {
    const violations = stageEntries.filter(
      ({ field, text }) => !SENTENCE_FIELDS.has(field) && text.endsWith("."),
    );
    expect(violations).toEqual([]);
  });
});

describe("duplicates", () => {
  test.each(["title", "goalLine"] as const)("each stage has its own %s", (field) => {
    expect(findDuplicateTexts(stageFiles.map((stage) => stage[field]))).toEqual([]);
  });

  test.each(["goals", "prompt", "body", "hint", "example", "feedback"])(
    "no %s text repeats across the stages",
    (field) => {
      const texts = stageEntries.filter((entry) => entry.field === field).map(({ text }) => text);
      expect(findDuplicateTexts(texts)).toEqual([]);
    },
  );

  test("each question has its own summary label", () => {
    const labels = activities.flatMap((activity) => ("label" in activity ? [activity.label] : []));
    expect(findDuplicateTexts(labels)).toEqual([]);
  });

  test("option labels are unique within an activity", () => {
    const violations = activities.flatMap((activity) =>
      "options" in activity ? findDuplicateTexts(activity.options.map(({ label }) => label)) : [],
    );
    expect(violations).toEqual([]);
  });

  test("each scale item has its own text", () => {
    expect(findDuplicateTexts(scaleItems.map(({ text }) => text))).toEqual([]);
  });

  test("each route has its own name", () => {
    expect(findDuplicateTexts(educationRoutes.map(({ name }) => name))).toEqual([]);
  });

  test.each(["name", "description", "tasks"] as const)(
    "no %s text repeats across the occupations",
    (field) => {
      expect(findDuplicateTexts(occupations.flatMap((occupation) => occupation[field]))).toEqual(
        [],
      );
    },
  );
});
