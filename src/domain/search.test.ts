import { createOccupation } from "../../test/builders";
import { getIds } from "../../test/content-checks";
import { searchOccupations } from "./search";
import { extendSearchIndex } from "./search-index";

// A sample catalog, so that editing the content cannot change these results.
const occupations = [
  createOccupation("assistant", { name: "السكرتارية", tasks: ["حجز مواعيد الطبيب"] }),
  createOccupation("dentist", { name: "طب الأسنان", jobTitles: ["طبيب أسنان"] }),
  createOccupation("doctor", { name: "الطب", jobTitles: ["طبيب"], searchTerms: ["دكتور"] }),
  createOccupation("nurse", { name: "التمريض", jobTitles: ["ممرض"], searchTerms: ["مستشفى"] }),
  createOccupation("plumber", {
    name: "السباكة",
    searchTerms: ["مواسرجي"],
    tasks: ["إصلاح الأنابيب"],
  }),
  createOccupation("modeller", {
    name: "النمذجة",
    searchTerms: ["3D"],
    description: "بناء المجسمات",
    studyField: "الوسائط",
  }),
  createOccupation("carpenter", { name: "النجارة", jobTitles: ["نجار"] }),
  createOccupation("sailor", { name: "الملاحة", jobTitles: ["بحّار"] }),
  createOccupation("trader", { name: "البيع", searchTerms: ["تجار"] }),
];

const searchIds = (query) => getIds(searchOccupations(occupations, query));

test.each([
  ["the name", "التمريض", "nurse"],
  ["a job title", "ممرض", "nurse"],
  ["a colloquial word", "مواسرجي", "plumber"],
  ["a task", "إصلاح الأنابيب", "plumber"],
  ["the description", "المجسمات", "modeller"],
  ["the field of study", "الوسائط", "modeller"],
  ["a feminine title", "ممرضة", "nurse"],
  ["a plural title", "ممرضات", "nurse"],
  ["the start of a word", "مواس", "plumber"],
  ["a word with one wrong letter", "مواصرجي", "plumber"],
  ["a word with one missing letter", "موسرجي", "plumber"],
  ["a colloquial sentence", "بدي أصير دكتور", "doctor"],
])("finds an occupation by %s", (_name, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ["surrounding spaces", "  ممرض ", "ممرض"],
  ["vowel marks", "مُمَرِّض", "ممرض"],
  ["tatweel", "ممـــرض", "ممرض"],
  ["hamza on alef", "اسنان", "أسنان"],
  ["teh marbuta", "السباكه", "السباكة"],
  ["alef maksura", "مستشفي", "مستشفى"],
  ["letter case", "3d", "3D"],
  ["the digit set", "٣D", "3D"],
  ["an added article", "الممرض", "ممرض"],
  ["a missing article", "تمريض", "التمريض"],
  ["a particle before the article", "بالتمريض", "التمريض"],
  ["word order", "أسنان طبيب", "طبيب أسنان"],
  ["punctuation", "«ممرض»؟ (*", "ممرض"],
])("ignores %s", (_name, variant, query) => {
  expect(searchIds(query)).not.toEqual([]);
  expect(searchIds(variant)).toEqual(searchIds(query));
});

test("ranks a whole title above a longer title, and both above a task", () => {
  expect(searchIds("طبيب")).toEqual(["doctor", "dentist", "assistant"]);
});

test("ranks the occupation that matches every word first", () => {
  expect(searchIds("طبيب أسنان")[0]).toBe("dentist");
});

test("an unknown word does not hide the matches of the others", () => {
  expect(searchIds("ممرض شاطر")).toEqual(["nurse"]);
});

test("a correctly spelled word is not treated as a typo", () => {
  expect(searchIds("نجار")).toEqual(["carpenter"]);
});

test.each(["", "  ", "ال"])("the query %j keeps the whole catalog", (query) => {
  expect(searchIds(query)).toEqual(getIds(occupations));
});

test.each(["زرافة", "xyz", "🙂", ".*"])("the query %j finds nothing", (query) => {
  expect(searchIds(query)).toEqual([]);
});

test("does not reuse the index of another catalog", () => {
  searchIds("ممرض");
  const otherCatalog = [createOccupation("other", { name: "ممرض" })];
  expect(searchOccupations(otherCatalog, "ممرض")).toEqual(otherCatalog);
});

test("a search completes a partly built index", () => {
  const catalog = [...occupations];
  extendSearchIndex(catalog, 2);
  expect(getIds(searchOccupations(catalog, "طبيب"))).toEqual(["doctor", "dentist", "assistant"]);
});
