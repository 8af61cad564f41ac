import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { toLocalDate } from "../../src/i18n/dates";
import type { DatePickerProps } from "../../src/services/services";
import { Button } from "../../src/ui/Button";
import { Sheet } from "../../src/ui/Sheet";

const text = { title: "اختيار التاريخ", field: "التاريخ", confirm: "تأكيد" };

export function BrowserDatePicker({ initialDate, onConfirm, onDismiss }: DatePickerProps) {
  const [value, setValue] = useState(toLocalDate(initialDate));
  return (
    <Sheet
      title={text.title}
      onClose={onDismiss}
      footer={
        <Button
          title={text.confirm}
          onPress={() => (value ? onConfirm(parseISO(value)) : onDismiss())}
        />
      }
    >
      <input
        type="date"
        aria-label={text.field}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{ minHeight: 48, fontSize: 18 }}
      />
    </Sheet>
  );
}
