import { createAnswers } from "../../../test/builders";
import { failWrites } from "../../../test/memory-storage";
import { getStageStatuses, startApp } from "../../../test/start-app";
import {
  createServicesWithTexts,
  DAMAGED_TEXT,
  expectLoaded,
  PROFILE_FIELDS,
  RECORDS,
  startWithTexts,
  throwStorageError,
} from "../../../test/stored-records";
import { getStage } from "../../content/stages";
import { EMPTY_RECORDS } from "../../domain/records";
import { encodeRecord } from "../record-codec";
import { RECORD_KEYS } from "../repository";

const getPreservedTexts = ({ storage }) =>
  [...storage.values].filter(([key]) => key.startsWith("unreadable.")).map(([, text]) => text);

describe.each(RECORD_KEYS)("the %s record", (key) => {
  const emptied = { [key]: EMPTY_RECORDS[key] };

  test("loads as empty when its key is missing", () => {
    expectLoaded(startWithTexts({ [key]: undefined }), emptied, []);
  });

  test("leaves the other records intact when it is truncated", () => {
    const text = encodeRecord(RECORDS[key]).slice(0, -5);
    expectLoaded(startWithTexts({ [key]: text }), emptied, [key]);
  });

  test("leaves the other records intact when it has the wrong shape", () => {
    expectLoaded(startWithTexts({ [key]: encodeRecord({ length: 1 }) }), emptied, [key]);
  });

  test("is reported only once", () => {
    const { actions, services } = startWithTexts({ [key]: DAMAGED_TEXT });
    actions.acknowledgeDamage();
    expectLoaded(startApp(services), emptied, []);
  });
});

describe("damaged data", () => {
  test.each([
    "",
    "null",
    "[]",
    '{"data":[]}',
    '{"version":1}',
    '{"version":1,"data":null}',
    '{"version":0,"data":[]}',
    '{"version":"1","data":[]}',
  ])("the stored text %j is damaged", (text) => {
    expectLoaded(startWithTexts({ goals: text }), { goals: [] }, ["goals"]);
  });

  const [attempt] = RECORDS.scaleAttempts;
  const [goal] = RECORDS.goals;
  const [plan] = RECORDS.plans;
  const createAnswer = (activityId, value) => createAnswers({ [activityId]: value })[0];

  test.each([
    ...RECORD_KEYS.filter((key) => Array.isArray(RECORDS[key])).map((key) => [key, "null", null]),
    ["stageProgress", "an unknown stage", { stageNumber: 11 }],
    ["answers", "an unknown activity", createAnswer("unknown", "a")],
    ["answers", "a reading card's answer", createAnswer("stage-1-self-image", "a")],
    ["answers", "an unknown option", createAnswer("stage-1-group-role", "unknown")],
    ["answers", "an unknown group", createAnswer("stage-1-fair-description", { unknown: [] })],
    ["answers", "an unknown occupation", createAnswer("stage-7-fallback", "unknown")],
    ["answers", "a value of another type", createAnswer("stage-1-proud-moment", 3)],
    ["scaleAttempts", "a finished attempt without scores", { ...attempt, scores: undefined }],
    ["scaleAttempts", "a score of 11", { ...attempt, scores: { ...attempt.scores, R: 11 } }],
    ["favourites", "an unknown occupation", { ...RECORDS.favourites[0], occupationId: "unknown" }],
    ["goals", "a malformed date", { ...goal, targetDate: "soon" }],
    ["goals", "a date that does not exist", { ...goal, targetDate: "2027-02-30" }],
    ["plans", "an unknown occupation", { ...plan, occupationId: "unknown" }],
    ["drafts", "a malformed date", { id: "other", fields: { targetDate: "soon" } }],
  ])("%s keeps its valid elements beside %s", (key, _name, element) => {
    const text = encodeRecord([element, ...RECORDS[key]]);
    expectLoaded(startWithTexts({ [key]: text }), {}, [key]);
  });

  test("a plan keeps its valid steps beside an invalid one", () => {
    const steps = [{ ...plan.steps[0], term: "never" }, ...plan.steps];
    expectLoaded(startWithTexts({ plans: encodeRecord([{ ...plan, steps }]) }), {}, ["plans"]);
  });

  test.each(["occupationId", "sector"])("a path with an unknown %s is damaged", (field) => {
    const text = encodeRecord({ ...RECORDS.pathChoice, [field]: "unknown" });
    expectLoaded(startWithTexts({ pathChoice: text }), { pathChoice: null }, ["pathChoice"]);
  });

  test("a new profile replaces a lost one with the work intact", () => {
    const { actions, services } = startWithTexts({ profile: DAMAGED_TEXT });
    actions.acknowledgeDamage();
    actions.saveProfile(PROFILE_FIELDS);
    expectLoaded(startApp(services), { profile: expect.objectContaining(PROFILE_FIELDS) }, []);
  });

  test("lost progress is rebuilt from the answers that remain", () => {
    const { actions, getRecords } = startWithTexts({ stageProgress: DAMAGED_TEXT });
    for (let number = 1; number <= 10; number += 1) actions.completeStage(getStage(number));
    expect(getStageStatuses(getRecords())).toEqual(Array(10).fill("completed"));
  });
});

describe("preservation", () => {
  const startDamaged = () => startWithTexts({ favourites: DAMAGED_TEXT });

  test("loading writes nothing", () => {
    const services = createServicesWithTexts({ favourites: DAMAGED_TEXT });
    const values = new Map(services.storage.values);
    startApp(services);
    expect(services.storage.values).toEqual(values);
  });

  test("acknowledging copies the damaged text", () => {
    const { actions, services } = startDamaged();
    actions.acknowledgeDamage();
    expect(services.storage.getString("unreadable.favourites.0")).toBe(DAMAGED_TEXT);
  });

  test("later writes add no second copy", () => {
    const { actions, services } = startDamaged();
    actions.acknowledgeDamage();
    actions.toggleFavourite("nurse");
    expect(getPreservedTexts(services)).toEqual([DAMAGED_TEXT]);
  });

  test("new damage does not overwrite an earlier copy", () => {
    const { actions, services } = startDamaged();
    actions.acknowledgeDamage();
    services.storage.set("favourites", "{");
    startApp(services).actions.acknowledgeDamage();
    expect(getPreservedTexts(services)).toEqual([DAMAGED_TEXT, "{"]);
  });

  test("the damaged text is not overwritten when its copy fails", () => {
    const { actions, services } = startDamaged();
    jest.spyOn(services.storage, "set").mockImplementationOnce(throwStorageError);
    actions.acknowledgeDamage();
    expect(services.storage.getString("favourites")).toBe(DAMAGED_TEXT);
  });

  test("the next write retries a failed copy", () => {
    const { actions, services } = startDamaged();
    jest.spyOn(services.storage, "set").mockImplementationOnce(throwStorageError);
    actions.acknowledgeDamage();
    expect(actions.toggleFavourite("nurse")).toBe(true);
    expect(getPreservedTexts(services)).toEqual([DAMAGED_TEXT]);
  });

  test("the student can dismiss the report while writes fail", () => {
    const { actions, services, getState } = startDamaged();
    failWrites(services.storage);
    actions.acknowledgeDamage();
    expect(getState().damagedKeys).toEqual([]);
  });
});
