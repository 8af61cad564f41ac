import { createTestServices, readRecords } from "../../../test/services";
import { storeAnswers } from "../../../test/student";
import { ACTIVITY_IDS } from "../../content/activity-ids";
import { getActivity, stages } from "../../content/stages";
import { getResultHeadline, getStageHeadline } from "./headlines";

function getHeadlineForAnswers(stageNumber, answers) {
  const services = createTestServices("completed");
  storeAnswers(services, answers);
  return getStageHeadline(stageNumber, readRecords(services));
}

/** An answer that rates `topIds` 5 and every other option of the rating list 2. */
function createRatings(activityId, topIds = []) {
  const optionIds = getActivity(activityId).options.map(({ id }) => id);
  return { [activityId]: { 5: topIds, 2: optionIds.filter((id) => !topIds.includes(id)) } };
}

test.each([
  [["patience"], ["patience"], "الجميع يرى فيّ الصبر"],
  [["patience"], ["unknown"], "يرى غيري فيّ ما أراه: الصبر"],
  [["courage"], ["unknown"], "يرى غيري فيّ صفات لم أخترها"],
  [["unknown"], ["unknown"], "هكذا أرى نفسي، وبقي أن أسأل غيري"],
])("stage 1 with family %j and the other groups %j", (family, others, expected) => {
  const traits = { self: ["patience"], family, friends: others, teachers: others };

  expect(getHeadlineForAnswers(1, { [ACTIVITY_IDS.traits]: traits })).toBe(expected);
});

test.each([
  [["movement", "rest"], "الأهم عندي الحاجات الجسمية"],
  [["belonging", "security"], "الأهم عندي الحاجات الاجتماعية والحاجات الانفعالية"],
  [[], "حاجاتي متقاربة في أهميتها"],
])("stage 2 with the top needs %j", (topIds, expected) => {
  expect(getHeadlineForAnswers(2, createRatings(ACTIVITY_IDS.needs, topIds))).toBe(expected);
});

test.each([
  [["math"], "أحب وأجيد الحساب"],
  [["writing"], "أحب الحساب، والإتقان يأتي بالتدريب"],
])("stage 3 with math enjoyed and the strengths %j", (topIds, expected) => {
  const answers = {
    [ACTIVITY_IDS.enjoyed]: ["math"],
    ...createRatings(ACTIVITY_IDS.abilities, topIds),
  };

  expect(getHeadlineForAnswers(3, answers)).toBe(expected);
});

test.each([
  [[2, 3, 1, 9, 7, 4], "أميل إلى مساعدة الناس وقيادة المبادرات"],
  [[0, 0, 6, 0, 0, 0], "أميل إلى التعبير الفني"],
  [[4, 5, 4, 5, 4, 4], "لم يظهر لي ميل واضح بعد"],
])("stage 4 with the scores %j", (scores, expected) => {
  const records = readRecords(createTestServices("stage-5", { scores }));

  expect(getStageHeadline(4, records)).toBe(expected);
});

test.each([
  ["people", "أفضّل العمل مع الناس"],
  ["data", "أفضّل العمل مع البيانات"],
])("stage 5 with the nature %j", (nature, expected) => {
  expect(getHeadlineForAnswers(5, { [ACTIVITY_IDS.nature]: nature })).toBe(expected);
});

test.each([
  [["math", "writing"], "من أقوى مهاراتي: الحساب، الكتابة"],
  [[], "لم تبرز لي مهارة بعد، والتدريب يكشفها"],
])("stage 6 with the strengths %j", (topIds, expected) => {
  const answers = {
    ...createRatings(ACTIVITY_IDS.abilities, topIds),
    ...createRatings(ACTIVITY_IDS.taskSkills),
    ...createRatings(ACTIVITY_IDS.peopleSkills),
  };

  expect(getHeadlineForAnswers(6, answers)).toBe(expected);
});

test.each([
  [["cost", "distance"], "أكثر ما يؤثر في قراري: التكلفة، المسافة"],
  [[], "كل العوامل تؤثر في قراري بالقدر نفسه"],
])("stage 7 with the top factors %j", (topIds, expected) => {
  expect(getHeadlineForAnswers(7, createRatings(ACTIVITY_IDS.factors, topIds))).toBe(expected);
});

test.each([
  [8, "started", "لم أكتب هدفًا بعد"],
  [8, "completed", "عندي هدف أسعى إليه"],
  [8, "maximum", "5 أهداف أسعى إليها"],
  [9, "started", "لم أضع خطوات لخطتي بعد"],
  [9, "completed", "بدأت خطتي نحو تركيب الطاقة الشمسية"],
  [10, "started", "لم أختر مساري بعد"],
  [10, "completed", "اخترت تركيب الطاقة الشمسية"],
])("stage %i with the %s seed", (stageNumber, seedName, expected) => {
  expect(getStageHeadline(stageNumber, readRecords(createTestServices(seedName)))).toBe(expected);
});

test("stage 9 with every step done", () => {
  const records = readRecords(createTestServices("completed"));
  for (const step of records.plans[0].steps) step.done = true;

  expect(getStageHeadline(9, records)).toBe("أنجزت خطتي نحو تركيب الطاقة الشمسية");
});

test.each(stages.map(({ number }) => number))("stage %i without answers", (stageNumber) => {
  const records = readRecords(createTestServices("started"));

  expect(getStageHeadline(stageNumber, records)).toMatch(/^[\p{Script=Arabic}\p{M}، ]+$/u);
});

test("the result names all three types that tie for first", () => {
  expect(getResultHeadline({ R: 8, I: 8, A: 2, S: 8, E: 1, C: 0 })).toBe(
    "أميل إلى العمل بيديّ وفهم الأشياء ومساعدة الناس",
  );
});

test("the result names no type when four tie for first", () => {
  expect(getResultHeadline({ R: 10, I: 10, A: 9, S: 8, E: 10, C: 10 })).toMatch(/^ميولي متعددة/);
});
