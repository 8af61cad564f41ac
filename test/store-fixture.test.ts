import { RECORD_KEYS } from "../src/state/repository";
import storeV1 from "./fixtures/store-v1.json";
import { createTestServices } from "./services";
import { getStageStatuses, startApp } from "./start-app";

function openFixture() {
  const services = createTestServices();
  for (const [key, envelope] of Object.entries(storeV1))
    services.storage.set(key, JSON.stringify(envelope));
  return startApp(services);
}

describe("a version-1 store", () => {
  test("has every record type", () => {
    expect(new Set(Object.keys(storeV1))).toEqual(new Set(RECORD_KEYS));
  });

  test("opens without damage", () => {
    expect(openFixture().getState()).toMatchObject({ storageStatus: "ready", damagedKeys: [] });
  });

  test("keeps every stored value", () => {
    const entries = Object.entries(storeV1).map(([key, { data }]) => [key, data]);
    expect(openFixture().getRecords()).toEqual(Object.fromEntries(entries));
  });

  test("keeps its ten stages completed", () => {
    expect(getStageStatuses(openFixture().getRecords())).toEqual(Array(10).fill("completed"));
  });
});
