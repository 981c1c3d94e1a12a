import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { formatIsoDate, parseIsoDate } from '../domain/calendarDate';

/** The year must have four digits. This is also the default limit of Android's dialog. */
const MIN_DATE = parseIsoDate('1900-01-01');

/** The system's date picker, which is open while the component is mounted. */
export interface DatePickerProps {
  /** Local calendar date, `YYYY-MM-DD`. */
  isoDate: string;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Wraps an inline calendar in the app's sheet. Unused on Android, which has its own dialog. */
  renderSheet(calendar: ReactNode): ReactNode;
  onChange(isoDate: string): void;
  /** Called when Android's dialog closes, after `onChange` if a date was chosen. */
  onClose(): void;
}

function AndroidDatePicker({ isoDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseIsoDate(isoDate),
      onValueChange(_event, date) {
        onChange(formatIsoDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  return props.renderSheet(
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseIsoDate(props.isoDate)}
      minimumDate={MIN_DATE}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(formatIsoDate(date))}
      style={styles.calendar}
    />,
  );
}

export function DeviceDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
