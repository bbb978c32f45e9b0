import { act } from 'expo-router/testing-library';

import { press, pressInDialog } from './renderApp';
import { simulateRide } from './simulateRide';

export async function playRide(app, conditions) {
  await act(() => simulateRide(app, conditions));
}

export async function stopRide() {
  await press('Stop');
  await pressInDialog('Stop and save');
}
