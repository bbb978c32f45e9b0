import type { DatePicker } from '@/services/datePicker';

export function createDeviceDatePicker(): DatePicker {
  return {};
}
