import { findDuplicates, findSchemaIssues, getIds } from "../../test/content-checks";
import { InclinationTypeSchema, ScaleItemSchema } from "../domain/content-schemas";
import { TYPE_CODES } from "../domain/vocabulary";
import { inclinationTypes, scaleItems } from "./scale";

describe("scale items", () => {
  test("every item satisfies the schema", () => {
    expect(findSchemaIssues(ScaleItemSchema, scaleItems)).toEqual([]);
  });

  test("the scale has 60 items", () => {
    expect(scaleItems).toHaveLength(60);
  });

  test("item ids are unique", () => {
    expect(findDuplicates(getIds(scaleItems))).toEqual([]);
  });

  test("each item has its own icon", () => {
    expect(findDuplicates(scaleItems.map(({ icon }) => icon))).toEqual([]);
  });

  test("order is the item's 1-based position", () => {
    expect(getIds(scaleItems.filter(({ order }, index) => order !== index + 1))).toEqual([]);
  });

  test("each type has ten items", () => {
    const violations = TYPE_CODES.filter(
      (code) => scaleItems.filter(({ type }) => type === code).length !== 10,
    );
    expect(violations).toEqual([]);
  });

  test("each block of six items contains every type", () => {
    const blockKeys = scaleItems.map(
      ({ type }, index) => `block ${Math.floor(index / TYPE_CODES.length)}, type ${type}`,
    );
    expect(findDuplicates(blockKeys)).toEqual([]);
  });

  test("adjacent items have different types", () => {
    const violations = scaleItems.filter(({ type }, index) => type === scaleItems[index - 1]?.type);
    expect(getIds(violations)).toEqual([]);
  });
});

describe("inclination types", () => {
  test("every type satisfies the schema", () => {
    expect(findSchemaIssues(InclinationTypeSchema, inclinationTypes)).toEqual([]);
  });

  test("the six types are listed in RIASEC order", () => {
    expect(inclinationTypes.map(({ code }) => code)).toEqual(TYPE_CODES);
  });
});
