import { noInventoryAds } from "./no-inventory-ads";
import { createId } from "./phone-id";
import { printHtml } from "./phone-print";
import { shareText } from "./phone-share";
import { createPhoneStorage } from "./phone-storage";
import { PhoneDatePicker } from "./PhoneDatePicker";
import type { Services } from "./services";

export const phoneServices: Services = {
  storage: createPhoneStorage(),
  ads: noInventoryAds,
  shareText,
  printHtml,
  DatePicker: PhoneDatePicker,
  createId,
  getNow: () => new Date(),
};
