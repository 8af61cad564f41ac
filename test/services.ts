import { useEffect } from "react";
import { createFakeAds } from "../dev/ads-fake";
import { seedStorage } from "../dev/seed/seed";
import type { SeedOptions } from "../dev/seed/seed";
import type { DatePickerProps, Services } from "../src/services/services";
import { createApp } from "../src/state/create-app";
import { createMemoryStorage } from "./memory-storage";

export const NOW = new Date(2027, 0, 10, 12);

/** A date picker that confirms `date` as soon as it opens. */
export function createDatePicker(date: Date) {
  return function FakeDatePicker({ onConfirm }: DatePickerProps) {
    useEffect(() => onConfirm(date), [onConfirm]);
    return null;
  };
}

export function createTestServices(seedName = "fresh", seedOptions?: SeedOptions) {
  let idCount = 0;
  const services = {
    storage: createMemoryStorage(),
    ads: createFakeAds("fill"),
    shareText: jest.fn((_message: string) => Promise.resolve()),
    printHtml: jest.fn((_html: string) => Promise.resolve()),
    DatePicker: createDatePicker(NOW),
    createId: () => `id-${(idCount += 1)}`,
    getNow: () => NOW,
  };
  seedStorage(services, seedName, seedOptions);
  return services;
}

/** The records that a restart would load. */
export function readRecords(services: Services) {
  return createApp(services).store.getState().records;
}
