import { useEffect } from "react";
import { useActions, useAppState } from "../state/hooks";
import { useAnnouncement } from "../ui/use-announcement";

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

/** Announces each toast and hides it in time. It is mounted once, so navigation restarts neither. */
export function ToastTimer() {
  const toast = useAppState((state) => state.toast);
  const { hideToast } = useActions();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
  return null;
}
