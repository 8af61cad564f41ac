import { readRecords } from "../../../test/services";
import { startApp, startSeededApp } from "../../../test/start-app";
import {
  createServicesWithTexts,
  DAMAGED_TEXT,
  DRAFT,
  expectLoaded,
  PROFILE_FIELDS,
  RECORDS,
  startWithTexts,
  throwStorageError,
} from "../../../test/stored-records";
import { getStage } from "../../content/stages";
import { EMPTY_RECORDS } from "../../domain/records";
import { SAVE_FAILED_TOAST } from "../action-context";
import { INITIAL_STATE } from "../app-state";
import { SCHEMA_VERSION } from "../migrations";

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
    const services = createServicesWithTexts();
    jest.spyOn(services.storage, "getString").mockImplementationOnce(throwStorageError);
    return startApp(services);
  }

  test("is reported as unavailable", () => {
    expect(startUnopened().getState().storageStatus).toBe("unavailable");
  });

  test("loads every record on Retry", () => {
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
