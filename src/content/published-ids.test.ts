import { getIds } from "../../test/content-checks";
import publishedIds from "../../test/fixtures/published-ids.json";
import { occupations } from "./occupations";
import { scaleItems } from "./scale";
import { activities } from "./stages";
import { sectors } from "./taxonomy";

/** Option and group ids are unique only within their activity. */
const getNestedIds = (field) =>
  activities.flatMap((activity) =>
    getIds(activity[field] ?? []).map((id) => `${activity.id}/${id}`),
  );

const CONTENT_IDS = {
  activities: getIds(activities),
  options: getNestedIds("options"),
  groups: getNestedIds("groups"),
  scaleItems: getIds(scaleItems),
  occupations: getIds(occupations),
  sectors: getIds(sectors),
};

describe.each(Object.entries(CONTENT_IDS))("%s", (kind, contentIds) => {
  test("every published id is still in the content", () => {
    expect(publishedIds[kind].filter((id) => !contentIds.includes(id))).toEqual([]);
  });

  test("every content id is listed in published-ids.json", () => {
    expect(contentIds.filter((id) => !publishedIds[kind].includes(id))).toEqual([]);
  });
});
