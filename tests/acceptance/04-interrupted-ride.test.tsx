import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';
import { playRide } from '../support/rideScreen';

describe('relaunching after the app is killed during a ride', () => {
  let app;
  beforeEach(async () => {
    const killedApp = await renderApp();
    await press('Start');
    await playRide(killedApp, { speedKmh: 15, durationSec: 130 });
    app = await killedApp.relaunch();
  });

  it('saves the ride as interrupted', () => {
    expect(app.stores.rideHistory.getState().rides).toMatchObject([
      { status: 'interrupted', interruptReason: 'background' },
    ]);
  });

  it('shows the notice with the time of the last data', () => {
    expect(screen.getByText('Your ride was stopped; data saved up to 09:02.')).toBeVisible();
  });

  it('continues the ride from its saved time', async () => {
    await press('Continue ride');

    expect(screen.getByLabelText('2:08 Time')).toBeVisible();
  });

  it('does not offer to continue after an hour', async () => {
    app.services.clock.advance(61 * 60_000);

    await app.relaunch();

    expect(screen.queryByRole('button', { name: 'Continue ride' })).toBeNull();
  });

  it('does not show a dismissed notice again', async () => {
    await press('Dismiss');

    await app.relaunch();

    expect(screen.queryByText(/Your ride was stopped/)).toBeNull();
  });
});
