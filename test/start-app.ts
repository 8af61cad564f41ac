import type { SeedOptions } from "../dev/seed/seed";
import { stages } from "../src/content/stages";
import { getStageStatus } from "../src/domain/progress";
import type { Records } from "../src/domain/records";
import { createApp } from "../src/state/create-app";
import { createTestServices } from "./services";

/** Creates the store and its actions without rendering. Reusing `services` simulates a restart. */
export function startApp(services: ReturnType<typeof createTestServices>) {
  const { store, actions } = createApp(services);
  return {
    services,
    store,
    actions,
    getState: store.getState,
    getRecords: () => store.getState().records,
  };
}

export function startSeededApp(seedName = "started", seedOptions?: SeedOptions) {
  return startApp(createTestServices(seedName, seedOptions));
}

export function getStageStatuses(records: Records) {
  return stages.map((stage) => getStageStatus(stage, records));
}

/** Whether the statuses are completed stages, then one open stage, then locked stages. */
export function isInUnlockOrder(records: Records): boolean {
  const statusText = `${getStageStatuses(records).join(" ")} `;
  return /^(completed )*((available|inProgress) (locked )*)?$/.test(statusText);
}
