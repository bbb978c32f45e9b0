import { screen } from 'expo-router/testing-library';

import { commuter, openGuide } from '../support/incidents';
import { press } from '../support/renderApp';

const FIRST_STEP = 'Check if the city removed it';

test('the theft guide shows its steps, starting with municipal removal', async () => {
  await openGuide('theft', { bikes: [commuter] });

  const steps = screen.getAllByRole('checkbox');
  expect(steps).toHaveLength(8);
  expect(steps[0]).toHaveAccessibleName(FIRST_STEP);
});

test('the bike card shows the frame number and the registration number', async () => {
  await openGuide('theft', { bikes: [commuter] });

  expect(screen.getByText('B4K123456')).toBeVisible();
  expect(screen.getByText('世田谷 A-123456')).toBeVisible();
});

test('ticked progress survives a restart', async () => {
  const { relaunch } = await openGuide('theft', { bikes: [commuter] });
  await press(FIRST_STEP, 'checkbox');
  await press('Gather your papers', 'checkbox');

  await relaunch('/learn');
  await press('After a theft');

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Gather your papers' })).toBeChecked();
  expect(screen.getByText('2 of 8')).toBeVisible();
});
