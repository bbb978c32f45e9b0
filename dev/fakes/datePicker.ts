import type { DatePicker } from '@/services/datePicker';

export type FakeDatePicker = DatePicker;

export function createFakeDatePicker(): FakeDatePicker {
  return {};
}
