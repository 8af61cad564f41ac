import { createMMKV } from "react-native-mmkv";
import type { MMKV } from "react-native-mmkv";
import type { KeyValueStorage } from "./services";

/** The largest memory page on Android and iOS. */
const MAX_PAGE_BYTES = 16_384;

/**
 * MMKV's clearAll truncates the file to one memory page and leaves that page's values readable, so
 * padding overwrites them. deleteMMKV is no alternative: it frees the instance while the library's
 * AppState listener still uses it (https://github.com/margelo/react-native-mmkv/issues/1082).
 */
function eraseFile(mmkv: MMKV): void {
  mmkv.clearAll();
  mmkv.set("padding", "0".repeat(MAX_PAGE_BYTES));
  mmkv.clearAll();
}

function openFile(): MMKV {
  // The default strategy discards every key when the file's checksum does not match.
  const mmkv = createMMKV({ id: "bawsalati", recoveryStrategy: "recover-on-error" });
  // A file that failed to open reads as empty, like a new one. Only a write throws.
  if (mmkv.length === 0) {
    mmkv.set("probe", "1");
    mmkv.remove("probe");
  }
  return mmkv;
}

export function createPhoneStorage(): KeyValueStorage {
  let instance: MMKV | undefined;

  // Opens on first use, so that a failure reaches the caller and the next call retries.
  function getInstance(): MMKV {
    instance ??= openFile();
    return instance;
  }

  return {
    getString: (key) => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    clearAll: () => eraseFile(getInstance()),
  };
}
