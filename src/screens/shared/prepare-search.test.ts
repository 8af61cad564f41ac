import { occupations } from "../../content/occupations";
import { extendSearchIndex } from "../../domain/search-index";
import { prepareSearch } from "./prepare-search";

test("indexes the whole catalog over several tasks", () => {
  jest.useFakeTimers();
  prepareSearch();
  expect(extendSearchIndex(occupations, 0).indexedCount).toBeLessThan(occupations.length);
  jest.runAllTimers();

  expect(extendSearchIndex(occupations, 0).indexedCount).toBe(occupations.length);
});
