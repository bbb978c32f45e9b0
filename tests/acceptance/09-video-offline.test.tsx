import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';

it('shows the connection message when an insurance video is opened offline', async () => {
  await renderApp({
    url: '/insurance',
    prepare: async ({ services }) => services.network.setOnline(false),
  });

  await press(/Why liability cover matters/);

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
