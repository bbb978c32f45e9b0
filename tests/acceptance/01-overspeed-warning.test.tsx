import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';
import { playRide, stopRide } from '../support/rideScreen';

describe('5 s at 25 km/h with a reference speed of 20 km/h', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await press('Start');
    await playRide(app, { speedKmh: 25, durationSec: 5 });
  });

  it('beeps once', () => {
    expect(app.services.audio.playedCues).toEqual(['overspeed']);
  });

  it('vibrates once', () => {
    expect(app.services.vibration.playedCues).toEqual(['overspeed']);
  });

  it('shows the red banner', () => {
    expect(screen.getByText('Slow down')).toBeVisible();
  });

  it('saves one overspeed event', async () => {
    await stopRide();

    const { stores } = await app.relaunch();

    expect(stores.rideHistory.getState().rides[0].overspeedEvents).toHaveLength(1);
  });
});
