import type { ReactNode } from "react";
import { useActions, useAppState } from "../state/hooks";
import { FailureScreen } from "./FailureScreen";

const text = {
  unavailable: {
    title: "تعذّر فتح بياناتي",
    message: "لم يُحذف شيء. أتأكد من وجود مساحة فارغة في الهاتف، ثم أحاول مرة أخرى.",
  },
  newerVersion: {
    title: "يحتاج التطبيق إلى تحديث",
    message: "حُفظت بياناتي بإصدار أحدث، وهي باقية كما هي. أحدّث التطبيق لأفتحها.",
  },
  damaged: {
    title: "تعذّرت قراءة جزء من بياناتي",
    message: "بقية عملي محفوظة. إن وجدت إجابة ناقصة، يمكنني كتابتها من جديد.",
  },
  continue: "أتابع",
};

/** Shows its children once the stored records are usable. */
export function StorageGate({ children }: { children: ReactNode }) {
  const storageStatus = useAppState((state) => state.storageStatus);
  const hasDamage = useAppState((state) => state.damagedKeys.length > 0);
  const { loadRecords, acknowledgeDamage } = useActions();
  if (storageStatus !== "ready") {
    const illustration = storageStatus === "newerVersion" ? "update" : "error";
    return (
      <FailureScreen illustration={illustration} {...text[storageStatus]} onAction={loadRecords} />
    );
  }
  if (hasDamage) {
    return (
      <FailureScreen
        illustration="error"
        {...text.damaged}
        actionTitle={text.continue}
        onAction={acknowledgeDamage}
      />
    );
  }
  return children;
}
