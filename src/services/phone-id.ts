import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** Without `random`, uuid reads a global `crypto` that Hermes and Expo do not provide. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
