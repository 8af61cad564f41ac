import { readRecords } from "../../../test/services";
import { startSeededApp } from "../../../test/start-app";

const FIELDS = { firstName: "", grade: 8, textSize: "normal" };

test("creates a profile without a name", () => {
  const { actions, services } = startSeededApp("fresh");
  actions.saveProfile(FIELDS);
  expect(readRecords(services).profile).toMatchObject({ ...FIELDS, adsShownSinceInterstitial: 0 });
});

test("an edit keeps the id, the creation time and the ad counter", () => {
  const { actions, services, getRecords } = startSeededApp("stage-3");
  const { profile } = getRecords();
  const updatedAt = "2027-02-01T00:00:00.000Z";
  services.getNow = () => new Date(updatedAt);
  actions.saveProfile(FIELDS);
  expect(getRecords().profile).toEqual({ ...profile, ...FIELDS, updatedAt });
});

test("the name limit is 30 UTF-16 units", () => {
  const { actions } = startSeededApp();
  const names = ["🙂".repeat(15), `${"🙂".repeat(15)}.`];
  const results = names.map((firstName) => actions.saveProfile({ ...FIELDS, firstName }));
  expect(results).toEqual([true, false]);
});
