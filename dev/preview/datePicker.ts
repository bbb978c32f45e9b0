import { createFakeDatePicker, type FakeDatePicker } from '../fakes/datePicker';

export function createPreviewDatePicker(): FakeDatePicker {
  return createFakeDatePicker();
}
