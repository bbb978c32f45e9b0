import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes';
import { press, renderApp } from '../support/renderApp';
import { playRide, stopRide } from '../support/rideScreen';

function renderWithLocation(overrides) {
  const services = createFakeServices();
  Object.assign(services.location, overrides);
  return renderApp({ services });
}

describe('Ride home', () => {
  it('starts the ride once the rider grants access', async () => {
    await renderWithLocation({ access: 'undetermined' });

    await press('Start');

    expect(screen.getByText('Recording')).toBeVisible();
  });

  it('shows the banner when the rider refuses access', async () => {
    await renderWithLocation({ access: 'undetermined', promptResult: 'denied' });

    await press('Start');

    expect(screen.getByText('Location access is off')).toBeVisible();
  });

  it.each([
    ['approximate', 'Precise location is off'],
    ['disabled', 'Location is off on this phone'],
  ])('explains %s location access', async (access, title) => {
    await renderWithLocation({ access });

    expect(screen.getByText(title)).toBeVisible();
  });

  it('reports that tracking failed to start', async () => {
    await renderWithLocation({ isStartFailing: true });

    await press('Start');

    expect(screen.getByText('Recording didn’t start')).toBeVisible();
  });

  it('refuses to start while the thermal state is critical', async () => {
    const { services } = await renderApp();
    services.thermal.state = 'critical';

    await press('Start');

    expect(screen.getByText('Your phone is too hot')).toBeVisible();
  });

  it('stores a changed reference speed', async () => {
    const app = await renderApp();
    await press('Raise the reference speed');

    await app.relaunch();

    expect(screen.getByText('21 km/h')).toBeVisible();
  });

  it('counts a saved ride in the totals of the week', async () => {
    const app = await renderApp();
    await press('Start');
    await playRide(app, { speedKmh: 18, durationSec: 200 });
    await stopRide();

    await press('Back');

    expect(screen.getByText('1.0 km')).toBeVisible();
  });

  describe('when the write at Stop fails', () => {
    let app;
    beforeEach(async () => {
      app = await renderApp();
      await press('Start');
      await playRide(app, { speedKmh: 18, durationSec: 60 });
      app.services.keyValueStore.isFull = true;
      await stopRide();
    });

    it('shows an error', () => {
      expect(screen.getByText('Your ride isn’t saved yet')).toBeVisible();
    });

    it('saves exactly one ride on Retry', async () => {
      await press('Retry');
      app.services.keyValueStore.isFull = false;
      await press('Retry');

      const { stores } = await app.relaunch();

      expect(stores.rideHistory.getState().rides).toMatchObject([
        { status: 'finished', durationSec: 60 },
      ]);
    });
  });
});
