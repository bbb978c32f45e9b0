import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '@/services/datePicker';

// The pickers, parseISO and format all use the phone's time zone, so wall-clock values round-trip.
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', dateTime: "yyyy-MM-dd'T'HH:mm" };
const IOS_LOCALES = { ja: 'ja_JP', en: 'en_GB' };

function parseMaximumDate(maximumDate: string | undefined): Date | undefined {
  return maximumDate ? endOfDay(parseISO(maximumDate)) : undefined;
}

function IosPicker(props: DatePickerProps): ReactElement {
  const { mode, label, language, value, maximumDate, onChange } = props;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode === 'date' ? 'date' : 'datetime'}
      display="spinner"
      themeVariant="dark"
      locale={IOS_LOCALES[language]}
      value={parseISO(value)}
      maximumDate={parseMaximumDate(maximumDate)}
      onValueChange={(_event, date) => onChange(format(date, VALUE_PATTERNS[mode]))}
    />
  );
}

/** Resolves to null when the dialog is dismissed or cannot open. */
function openAndroidDialog(
  mode: 'date' | 'time',
  value: Date,
  maximumDate?: Date,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `dateTime` asks for the day and then for the time. */
function AndroidPicker({ mode, value, maximumDate, onChange, onClose }: DatePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    let date = await openAndroidDialog('date', parseISO(value), parseMaximumDate(maximumDate));
    if (date && mode === 'dateTime') date = await openAndroidDialog('time', date);
    if (date) onChange(format(date, VALUE_PATTERNS[mode]));
    onClose();
  });
  useEffect(() => void openDialogs(), []);
  return null;
}

export function createDeviceDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { isInline: false, Picker: AndroidPicker }
    : { isInline: true, Picker: IosPicker };
}
