import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import type { DatePickerProps } from "./services";

const text = {
  title: "اختيار التاريخ",
  confirm: "تأكيد",
  cancel: "إلغاء",
};

// Levantine month names and Western digits, as in the rest of the app.
const IOS_LOCALE = "ar_JO@calendar=gregorian;numbers=latn";

function AndroidDateDialog({ initialDate, onConfirm, onDismiss }: DatePickerProps) {
  const [value] = useState(initialDate);
  const handleResult = useEffectEvent((date?: Date) => (date ? onConfirm(date) : onDismiss()));

  useEffect(() => {
    let isOpen = true;
    function reportResult(date?: Date): void {
      if (!isOpen) return;
      isOpen = false;
      handleResult(date);
    }

    DateTimePickerAndroid.open({
      value,
      mode: "date",
      positiveButton: { label: text.confirm },
      negativeButton: { label: text.cancel },
      onValueChange: (_event, date) => reportResult(date),
      onDismiss: () => reportResult(),
      onError: () => reportResult(),
    });

    return () => {
      if (!isOpen) return;
      isOpen = false;
      // dismiss rejects when the activity is destroyed, which also closes the dialog.
      DateTimePickerAndroid.dismiss("date").catch(() => {});
    };
  }, [value]);

  return null;
}

function IosDateSheet({ initialDate, onConfirm, onDismiss }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <Sheet
      title={text.title}
      onClose={onDismiss}
      footer={<Button title={text.confirm} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        testID="date-spinner"
        value={selectedDate}
        mode="date"
        display="spinner"
        locale={IOS_LOCALE}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
    </Sheet>
  );
}

export const PhoneDatePicker = Platform.OS === "android" ? AndroidDateDialog : IosDateSheet;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
