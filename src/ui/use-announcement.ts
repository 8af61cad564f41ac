import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads each new `message` to a screen reader. Live regions alone work only on Android. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
