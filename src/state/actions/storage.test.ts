import { createAnswers } from "../../../test/builders";
import { failWrites } from "../../../test/memory-storage";
import { createTestServices, readRecords } from "../../../test/services";
import { getStageStatuses, startApp, startSeededApp } from "../../../test/start-app";
import { getStage } from "../../content/stages";
import { EMPTY_RECORDS } from "../../domain/records";
import { SAVE_FAILED_TOAST } from "../action-context";
import { INITIAL_STATE } from "../app-state";
import { SCHEMA_VERSION } from "../migrations";
import { encodeRecord } from "../record-codec";
import { RECORD_KEYS } from "../repository";

const DRAFT = { id: "goal:new", fields: { text: "مسودة" } };
const PROFILE_FIELDS = { firstName: "نور", grade: 8, textSize: "normal" };
const DAMAGED_TEXT = '{"version":1,"data":[{"occupationId":"nur';

/** A value for every record key. */
const RECORDS = { ...readRecords(createTestServices("completed")), drafts: [DRAFT] };

/** Stores RECORDS, except for the keys of `storedTexts`. An undefined text is a missing key. */
function createServices(storedTexts = {}) {
  const services = { ...createTestServices(), createId: () => "new-id" };
  for (const key of RECORD_KEYS) {
    const text = key in storedTexts ? storedTexts[key] : encodeRecord(RECORDS[key]);
    if (text !== undefined) services.storage.set(key, text);
  }
  return services;
}

const startWithTexts = (storedTexts) => startApp(createServices(storedTexts));
const getPreservedTexts = ({ storage }) =>
  [...storage.values].filter(([key]) => key.startsWith("unreadable.")).map(([, text]) => text);

function throwStorageError() {
  throw new Error("Simulated storage failure");
}

function expectLoaded({ getState }, changedRecords, damagedKeys) {
  const records = { ...RECORDS, ...changedRecords };
  expect(getState()).toEqual({ ...INITIAL_STATE, storageStatus: "ready", records, damagedKeys });
}

describe.each(RECORD_KEYS)("the %s record", (key) => {
  const emptied = { [key]: EMPTY_RECORDS[key] };

  test("loads as empty when its key is missing", () => {
    expectLoaded(startWithTexts({ [key]: undefined }), emptied, []);
  });

  test("costs no other record when it is truncated", () => {
    const text = encodeRecord(RECORDS[key]).slice(0, -5);
    expectLoaded(startWithTexts({ [key]: text }), emptied, [key]);
  });

  test("costs no other record when it has the wrong shape", () => {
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
    const services = createServices({ favourites: DAMAGED_TEXT });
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

describe("data from a newer version", () => {
  const newerText = JSON.stringify({ version: SCHEMA_VERSION + 1, items: {} });

  test("asks for an update instead of reporting damage", () => {
    expect(startWithTexts({ favourites: newerText }).getState()).toMatchObject({
      storageStatus: "newerVersion",
      damagedKeys: [],
    });
  });

  test("is left untouched, together with every other record", () => {
    const { actions, services } = startWithTexts({ favourites: newerText, goals: DAMAGED_TEXT });
    const values = new Map(services.storage.values);
    actions.acknowledgeDamage();
    actions.toggleFavourite("nurse");
    expect(services.storage.values).toEqual(values);
  });
});

describe("storage that cannot open", () => {
  function startUnopened() {
    const services = createServices();
    jest.spyOn(services.storage, "getString").mockImplementationOnce(throwStorageError);
    return startApp(services);
  }

  test("is reported as unavailable", () => {
    expect(startUnopened().getState().storageStatus).toBe("unavailable");
  });

  test("loads whole on Retry", () => {
    const app = startUnopened();
    app.actions.loadRecords();
    expectLoaded(app, {}, []);
  });

  test("is not overwritten from the empty state", () => {
    const { actions, services } = startUnopened();
    actions.toggleFavourite("electrician");
    expect(readRecords(services)).toEqual(RECORDS);
  });
});

describe("Reset", () => {
  test("deletes every record, draft and preserved value", () => {
    const { actions, services } = startWithTexts({ goals: DAMAGED_TEXT });
    actions.acknowledgeDamage();
    actions.resetAllData();
    expect(services.storage.values.size).toBe(0);
  });

  test("clears the in-memory state", () => {
    const { actions, getState } = startSeededApp("answered-3");
    actions.completeStage(getStage(3));
    actions.saveDraft(DRAFT);
    actions.toggleCompared("nurse");
    actions.showToast({ message: "حُذف الهدف", icon: "trash" });
    actions.resetAllData();
    expect(getState()).toEqual({ ...INITIAL_STATE, storageStatus: "ready" });
  });

  test("a damaged value that had no copy is not written back afterwards", () => {
    const { actions, services } = startWithTexts({ profile: DAMAGED_TEXT });
    actions.resetAllData();
    actions.saveProfile(PROFILE_FIELDS);
    expect([...services.storage.values.keys()]).toEqual(["profile"]);
  });

  test("a failure before the deletion keeps the records and shows the toast", () => {
    const { actions, services, getState } = startWithTexts({});
    services.storage.clearAll = throwStorageError;
    actions.resetAllData();
    expect(getState()).toMatchObject({ records: RECORDS, toast: SAVE_FAILED_TOAST });
  });

  test("a failure after the deletion leaves no record in memory", () => {
    const { actions, services, getRecords } = startWithTexts({});
    services.storage.clearAll = () => {
      services.storage.values.clear();
      throwStorageError();
    };
    actions.resetAllData();
    expect(getRecords()).toEqual(EMPTY_RECORDS);
  });
});
