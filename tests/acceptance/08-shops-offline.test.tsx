import { screen } from 'expo-router/testing-library';

import { flushQueries, openShops } from '../support/openShops';
import { press, renderApp } from '../support/renderApp';

it('says that shop search needs a connection when offline with no cache', async () => {
  await renderApp({ prepare: async ({ services }) => services.network.setOnline(false) });

  await press('Shops', 'tab');

  expect(screen.getByText('Shop search needs a connection')).toBeVisible();
});

it('shows pins and the accuracy footer when online with a cache', async () => {
  const app = await openShops();

  await app.relaunch('/shops');
  await flushQueries();

  expect(screen.getAllByRole('button', { name: /^Pin: / })).toHaveLength(12);
  expect(screen.getByText('Registry data may be inaccurate.')).toBeVisible();
});
