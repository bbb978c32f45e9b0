import { createElement } from 'react';

import type { DatePicker } from '@/services/datePicker';

export type FakeDatePicker = DatePicker;

/** Renders a view with the test ID `date-picker` that exposes the picker's props. */
export function createFakeDatePicker(): FakeDatePicker {
  return {
    isInline: true,
    Picker: (props) => createElement('View', { testID: 'date-picker', ...props }),
  };
}
