import { failWrites } from "../../../test/memory-storage";
import { readRecords } from "../../../test/services";
import { getStageStatuses, startSeededApp } from "../../../test/start-app";

const DRAFT = { id: "goal:new", fields: { text: "مسودة" } };

test("the latest draft survives a restart, even over the length limit", () => {
  const { actions, services } = startSeededApp();
  const longDraft = { ...DRAFT, fields: { text: "ا".repeat(1000) } };
  actions.saveDraft(DRAFT);
  actions.saveDraft(longDraft);
  expect(readRecords(services).drafts).toEqual([longDraft]);
});

test("a draft does not start a stage", () => {
  const { actions, getRecords } = startSeededApp("stage-8");
  actions.saveDraft(DRAFT);
  expect(getStageStatuses(getRecords())[7]).toBe("available");
});

test("deletes only the given draft", () => {
  const { actions, services } = startSeededApp();
  actions.saveDraft(DRAFT);
  actions.saveDraft({ id: "path", fields: {} });
  actions.deleteDraft("path");
  expect(readRecords(services).drafts).toEqual([DRAFT]);
});

test("deleting a missing draft needs no write", () => {
  const { actions, services } = startSeededApp();
  failWrites(services.storage);
  expect(actions.deleteDraft("path")).toBe(true);
});
