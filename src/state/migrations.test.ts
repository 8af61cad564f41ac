import { migrateRecord } from "./migrations";

const SAMPLE_MIGRATIONS = [
  { goals: (goals) => goals.map((text) => ({ text })) },
  { profile: (profile) => ({ ...profile, textSize: "normal" }) },
  { goals: (goals) => goals.map((goal) => ({ ...goal, done: false })) },
];

test.each([
  [1, ["a"]],
  [2, [{ text: "a" }]],
  [3, [{ text: "a" }]],
])("applies the migrations after version %i in order", (version, data) => {
  expect(migrateRecord("goals", { version, data }, SAMPLE_MIGRATIONS)).toEqual([
    { text: "a", done: false },
  ]);
});

test("leaves a record of the current version unchanged", () => {
  const data = [{ text: "a", done: true }];
  expect(migrateRecord("goals", { version: 4, data }, SAMPLE_MIGRATIONS)).toBe(data);
});

test("leaves a record that no migration names unchanged", () => {
  const data = [{ id: "1" }];
  expect(migrateRecord("plans", { version: 1, data }, SAMPLE_MIGRATIONS)).toBe(data);
});

test("returns undefined when damaged data makes a migration throw", () => {
  expect(migrateRecord("goals", { version: 1, data: 7 }, SAMPLE_MIGRATIONS)).toBeUndefined();
});

test("does not pass a null record to a migration", () => {
  expect(migrateRecord("profile", { version: 1, data: null }, SAMPLE_MIGRATIONS)).toBeNull();
});
