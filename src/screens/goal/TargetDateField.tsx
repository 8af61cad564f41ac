import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard } from "react-native";
import { formatDate, toLocalDate } from "../../i18n/dates";
import { useServices } from "../../services/services";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { PickerField } from "../../ui/PickerField";
import { SMART_LABELS } from "../shared/labels";

const text = {
  hint: "متى أنتهي؟ مثال: يوم امتحان الشهر القادم",
  placeholder: "أختار الموعد",
  clear: "إزالة الموعد",
  notInFuture: `معيار «${SMART_LABELS.timeBound}» غير متحقق، لأن الموعد ليس بعد اليوم. يمكنني حفظ الهدف وتعديله لاحقًا.`,
};

interface Props {
  value: string;
  isMet: boolean;
  onChange: (localDate: string) => void;
}

export function TargetDateField({ value, isMet, onChange }: Props) {
  const { DatePicker, getNow } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmDate(date: Date): void {
    setIsPicking(false);
    onChange(toLocalDate(date));
  }

  return (
    <>
      <PickerField
        label={SMART_LABELS.timeBound}
        hint={text.hint}
        icon="calendar"
        value={value ? formatDate(value) : undefined}
        placeholder={text.placeholder}
        onPress={openPicker}
      />
      {value !== "" && !isMet && (
        <Notice
          announced
          icon="triangle-exclamation-point"
          tint="warning"
          message={text.notInFuture}
        />
      )}
      {value !== "" && <Button variant="text" title={text.clear} onPress={() => onChange("")} />}
      {isPicking && (
        <DatePicker
          initialDate={value ? parseISO(value) : getNow()}
          onConfirm={confirmDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
