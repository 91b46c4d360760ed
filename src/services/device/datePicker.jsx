import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** Calls `onConfirm` when the selection changes; tapping the selected day calls nothing. */
function InlineCalendar({ value, onConfirm }) {
  return (
    <DateTimePicker
      display="inline"
      mode="date"
      onValueChange={(_event, date) => onConfirm(date)}
      style={styles.calendar}
      value={value}
    />
  );
}

/** Uses the imperative API, because the component resets its dialog whenever a handler changes. */
function SystemDialog({ value, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

export const datePicker = {
  Picker: Platform.select({ ios: InlineCalendar, android: SystemDialog }),
};
