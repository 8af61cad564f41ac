import { createTestServices, NOW, readRecords } from "../../../../test/services";
import { activities } from "../../../content/stages";
import { collectPortfolio } from "./portfolio-data";
import { renderReport } from "./report";
import { formatShareText } from "./share-text";

const MIXED_TEXT = `<script>alert("a & 'b'")</script> 😀 C++ 2`;
const ESCAPED_TEXT = "&lt;script&gt;alert(&quot;a &amp; &#39;b&#39;&quot;)&lt;/script&gt; 😀 C++ 2";
const wrapInIsolate = (text) => `\u200F\u2068${text}\u2069`;

const textActivityIds = activities.filter(({ type }) => type === "shortText").map(({ id }) => id);

const readSeedRecords = (seedName, seedOptions) =>
  readRecords(createTestServices(seedName, seedOptions));
const collectData = (records, includeReflections = true) =>
  collectPortfolio(records, { includeReflections, now: NOW });

/** For each field that the student writes, a function that sets it in completed records. */
const FIELD_SETTERS = Object.entries({
  firstName: ({ profile }, text) => (profile.firstName = text),
  reason: ({ pathChoice }, text) => (pathChoice.reason = text),
  step: ({ plans }, text) => (plans[0].steps[0].text = text),
  ...Object.fromEntries(
    ["text", "specific", "measurable", "achievable", "relevant"].map((part) => [
      `goal ${part}`,
      ({ goals }, text) => (goals[0][part] = text),
    ]),
  ),
  ...Object.fromEntries(
    textActivityIds.map((id) => [
      id,
      ({ answers }, text) => (answers.find(({ activityId }) => activityId === id).value = text),
    ]),
  ),
});

function collectDataWithText(setField, text) {
  const records = readSeedRecords("completed");
  setField(records, text);
  return collectData(records);
}

describe.each(FIELD_SETTERS)("markup, quotes, emoji and Latin text in %s", (_name, setField) => {
  test("are escaped and isolated in the report", () => {
    const report = renderReport(collectDataWithText(setField, MIXED_TEXT));

    expect(report).toContain(wrapInIsolate(ESCAPED_TEXT));
    expect(report).not.toContain("<script");
  });

  test("are isolated and otherwise unchanged in the shared text", () => {
    const message = formatShareText(collectDataWithText(setField, MIXED_TEXT));

    expect(message).toContain(wrapInIsolate(MIXED_TEXT));
  });
});

describe.each([
  ["the report", renderReport],
  ["the shared text", formatShareText],
])("%s", (_name, formatData) => {
  test.each(["started", "stage-5", "completed", "maximum"])(
    "prints no missing value for the %s seed",
    (seedName) => {
      const output = formatData(collectData(readSeedRecords(seedName)));

      expect(output).not.toMatch(/undefined|null|false|NaN|\[object|\{(field|occupation)\}/);
    },
  );

  test("leaves out every reflection by default", () => {
    const records = readSeedRecords("completed");
    for (const answer of records.answers)
      if (textActivityIds.includes(answer.activityId)) answer.value = "private";

    expect(formatData(collectData(records, false))).not.toContain("private");
  });

  test("drops a directional override from the student's text", () => {
    const records = readSeedRecords("completed");
    records.pathChoice.reason = "a\u2069\u202Eb";

    expect(formatData(collectData(records))).toContain(wrapInIsolate("ab"));
  });

  test("names no interest after all Dislike", () => {
    const records = readSeedRecords("stage-5", { scores: [0, 0, 0, 0, 0, 0] });
    const output = formatData(collectData(records));

    expect(output).toContain("لم يظهر لي ميل واضح بعد");
    expect(output).not.toMatch(/أميل إلى|أعلى أنماطي/);
  });
});

describe("the report", () => {
  const renderSeedReport = (seedName) => renderReport(collectData(readSeedRecords(seedName)));

  test("is an Arabic right-to-left document", () => {
    expect(renderSeedReport("started")).toContain('<html lang="ar" dir="rtl">');
  });

  test("references no resource", () => {
    expect(renderSeedReport("maximum")).not.toMatch(/\b(src|href)=|url\(|@import|<link|https?:/);
  });

  test("forbids scripts and remote resources by policy", () => {
    expect(renderSeedReport("started")).toContain("default-src 'none'");
  });

  test("has a line in each empty section", () => {
    expect(renderSeedReport("started").match(/>لم [^<]* بعد\.</g)).toHaveLength(6);
  });
});

describe("the shared text", () => {
  const listSectionTitles = (seedName) =>
    formatShareText(collectData(readSeedRecords(seedName)))
      .split("\n\n")
      .slice(1)
      .map((section) => section.split("\n")[0]);

  test("leads with the path, the code and the goals, and ends with the reflections", () => {
    expect(listSectionTitles("completed")).toEqual([
      "مساري المهني:",
      "ميولي:",
      "أهدافي:",
      "خطتي نحو تركيب الطاقة الشمسية:",
      "المهن المفضلة:",
      "ملخصات المراحل:",
      "إجاباتي الشخصية:",
    ]);
  });

  test("omits empty sections", () => {
    expect(listSectionTitles("started")).toEqual([]);
  });

  test("isolates the Latin code", () => {
    const message = formatShareText(collectData(readSeedRecords("stage-5")));

    expect(message).toContain(`رمز ميولي: ${wrapInIsolate("RIA")}`);
  });
});
