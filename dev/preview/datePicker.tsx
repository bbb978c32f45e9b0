import type { CSSProperties, ReactElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceDatePicker } from '@/device/datePicker';
import type { DatePickerProps } from '@/services/datePicker';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

import type { FakeDatePicker } from '../fakes/datePicker';

function BrowserPicker(props: DatePickerProps): ReactElement {
  const { mode, label, value, maximumDate = '9999-12-31', onChange } = props;
  return (
    <input
      aria-label={label}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={value}
      max={mode === 'date' ? maximumDate : `${maximumDate}T23:59`}
      required
      style={inputStyle}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export function createPreviewDatePicker(): FakeDatePicker {
  if (Platform.OS === 'web') return { isInline: true, Picker: BrowserPicker };
  return createDeviceDatePicker();
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  marginInline: spacing.sm,
  minHeight: touchTarget.regular,
  padding: spacing.md,
  border: 0,
  borderRadius: radius.sm,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  font: '600 16px system-ui',
};
