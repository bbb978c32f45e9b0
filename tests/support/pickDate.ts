import { fireEvent, screen } from 'expo-router/testing-library';

import { press } from './renderApp';

/** Opens the `DateField` labelled `label`, selects the wall-clock `value` and closes it. */
export async function pickDate(label, value) {
  await press(new RegExp(`^${label}: `));
  fireEvent(screen.getByTestId('date-picker'), 'change', value);
  await press('Done');
}
