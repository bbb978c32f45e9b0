import { screen } from 'expo-router/testing-library';

import { pickDate } from '../support/pickDate';
import { press, pressInDialog, renderApp, typeText } from '../support/renderApp';

test('adding, editing and deleting a bike each survive a restart', async () => {
  let app = await renderApp({ url: '/bikes' });

  await press('Add your bike');
  await typeText('Nickname', 'Commuter');
  await typeText('Colour', 'Navy');
  await typeText('Insurer', 'Example Insurance');
  await typeText('Policy no.', 'P-0042');
  await typeText('Claims phone', '0120-123-456');
  await pickDate('Valid until', '2027-04-12');
  await press('Save');

  app = await app.relaunch('/bikes');
  await press(/^Commuter/);
  expect(screen.getByText('Navy')).toBeVisible();
  expect(screen.getByText('Example Insurance')).toBeVisible();
  expect(screen.getByText('P-0042')).toBeVisible();
  expect(screen.getByText('0120-123-456')).toBeVisible();
  expect(screen.getByText('12 Apr 2027')).toBeVisible();

  await press('Edit');
  await typeText('Colour', 'Red');
  await press('Save');

  app = await app.relaunch('/bikes');
  await press(/^Commuter/);
  expect(screen.getByText('Red')).toBeVisible();

  await press('Delete this bike');
  await pressInDialog('Delete');

  await app.relaunch('/bikes');
  expect(screen.queryByText('Commuter')).toBeNull();
  expect(screen.getByRole('button', { name: 'Add your bike' })).toBeVisible();
});
