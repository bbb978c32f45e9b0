import type { ComponentType } from 'react';

import type { Language } from '@/logic/language';

/** Values are wall-clock strings: YYYY-MM-DD for `date`, and YYYY-MM-DDTHH:mm for `dateTime`. */
export type DatePickerMode = 'date' | 'dateTime';

export type DatePickerProps = {
  mode: DatePickerMode;
  label: string;
  language: Language;
  value: string;
  /** The last selectable day, as YYYY-MM-DD. */
  maximumDate?: string;
  onChange(value: string): void;
  /** Called when a dialog closes, after any `onChange`. An inline picker never calls it. */
  onClose(): void;
};

export type DatePicker = {
  /** True when `Picker` draws in place; false when mounting it opens a system dialog. */
  isInline: boolean;
  Picker: ComponentType<DatePickerProps>;
};
