import Constants from 'expo-constants';
import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '2.3.4', scheme: 'chirin' } },
}));

it('shows the version from the app configuration', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByText(`Version ${Constants.expoConfig.version}`)).toBeOnTheScreen();
});

it('links a data credit to its terms', async () => {
  const { services } = await renderApp({ url: '/about' });

  await press(/OpenStreetMap contributors/);

  expect(services.links.openedWebPages).toEqual(['https://www.openstreetmap.org/copyright']);
});

it('shows the licence text of a chosen package', async () => {
  await renderApp({ url: '/about' });
  await press('Open-source licences');

  await press(/^zustand/);

  expect(screen.getByText(/Paul Henschel\s+Permission is hereby granted/)).toBeOnTheScreen();
});
