import { createContext, use } from "react";
import type { ComponentType } from "react";

/** Synchronous storage. Each method throws when the store cannot be opened or written. */
export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  clearAll: () => void;
}

export type AdSlot = "stageMap";
export type AdOutcome = "shown" | "skipped";

/** The only data that an ad request carries besides its slot. */
export interface AdRequest {
  nonPersonalized: true;
}

export interface BannerProps {
  /** The slot takes no space before this call. */
  onLoad: () => void;
  onError: () => void;
}

export interface AdsService {
  showBanner: (slot: AdSlot, request: AdRequest) => ComponentType<BannerProps> | null;
  /** Resolves to "shown" when an interstitial is ready for showInterstitial. */
  loadInterstitial: (request: AdRequest) => Promise<AdOutcome>;
  showInterstitial: () => Promise<AdOutcome>;
}

/** A date picker is open while it is mounted, and calls exactly one of its callbacks. */
export interface DatePickerProps {
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. Only entry points and tests construct it. */
export interface Services {
  storage: KeyValueStorage;
  ads: AdsService;
  /** Opens the share sheet. Cancelling is not an error, and the promise may never settle. */
  shareText: (message: string) => Promise<void>;
  /** Opens the print dialog. Cancelling is not an error, and the promise may never settle. */
  printHtml: (html: string) => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  createId: () => string;
  getNow: () => Date;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
