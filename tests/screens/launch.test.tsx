import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import * as headerModule from '@/components/ride/HomeHeader';

import { createFakeServices } from '../../dev/fakes';
import { press, renderApp } from '../support/renderApp';

function renderWithValues(values) {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(values)) services.keyValueStore.values.set(key, value);
  return renderApp({ services, isNoticeAccepted: false });
}

describe('launch', () => {
  it('shows an error, not an empty app, when storage cannot be read', async () => {
    const app = await renderApp();
    app.services.keyValueStore.isLocked = true;

    await app.relaunch();

    expect(screen.getByText('Couldn’t open your data')).toBeVisible();
  });

  it('opens on Retry once storage can be read', async () => {
    const app = await renderApp();
    app.services.keyValueStore.isLocked = true;
    await app.relaunch();
    app.services.keyValueStore.isLocked = false;

    await press('Retry');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('asks for an update when the stored format is newer', async () => {
    await renderWithValues({ formatVersion: '99' });

    expect(screen.getByText('Please update Chirin')).toBeVisible();
  });

  it('tells the rider about a damaged value', async () => {
    await renderWithValues({ 'ride/a': '{"id":' });

    expect(screen.getByText('Some data couldn’t be read')).toBeVisible();
  });
});

describe('routes', () => {
  it('leads from an unknown route to Ride', async () => {
    await renderApp({ url: '/unknown' });

    await press('Go to Ride');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('goes back to Ride from a cold deep link', async () => {
    await renderApp({ url: '/settings' });

    await press('Back');

    expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
  });

  it('keeps the tabs beneath a cold deep link, for Android Back', async () => {
    await renderApp({ url: '/settings' });

    expect(router.canGoBack()).toBe(true);
  });

  it('opens one screen for a double tap', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'History' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await press('Back');

    expect(screen).toHavePathname('/');
  });

  it('shows the error boundary when a screen throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const header = jest.spyOn(headerModule, 'HomeHeader').mockImplementation(() => {
      throw new Error('render failure');
    });

    await renderApp();
    header.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });
});
