import { useState } from "react";
import { isResetConfirmed, RESET_WORD } from "../../domain/reset";
import { useActions } from "../../state/hooks";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { TextField } from "../../ui/TextField";

const text = {
  title: "حذف كل بياناتي",
  message: "ستُحذف إجاباتي ونتائجي وأهدافي وخططي من هذا الهاتف، ولا يمكن استرجاعها.",
  label: `للتأكيد أكتب كلمة «${RESET_WORD}»`,
  mismatch: `أكتب كلمة «${RESET_WORD}» كما هي.`,
  confirm: "أحذف نهائيًا",
};

export function ResetSheet({ onClose }: { onClose: () => void }) {
  const { resetAllData } = useActions();
  const [typedWord, setTypedWord] = useState("");
  const [submitCount, setSubmitCount] = useState(0);
  const isConfirmed = isResetConfirmed(typedWord);

  function confirmReset(): void {
    if (!isConfirmed) return setSubmitCount(submitCount + 1);
    onClose();
    resetAllData();
  }

  return (
    <ConfirmSheet
      destructive
      title={text.title}
      message={text.message}
      confirmTitle={text.confirm}
      onConfirm={confirmReset}
      onClose={onClose}
    >
      <TextField
        label={text.label}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCorrect={false}
        submitCount={submitCount}
        error={submitCount > 0 && !isConfirmed ? text.mismatch : undefined}
      />
    </ConfirmSheet>
  );
}
