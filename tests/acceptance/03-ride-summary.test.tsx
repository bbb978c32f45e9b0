import { screen } from 'expo-router/testing-library';

import { press, renderApp } from '../support/renderApp';
import { playRide, stopRide } from '../support/rideScreen';

describe('the summary of 30 minutes at 15 km/h and 60 kg', () => {
  beforeEach(async () => {
    const app = await renderApp();
    await press('Start');
    await playRide(app, { speedKmh: 15, durationSec: 1800 });
    await stopRide();
  });

  it('shows 7.5 km', () => {
    expect(screen.getByLabelText(/^7\.50? km$/)).toBeVisible();
  });

  it('shows 120 kcal', () => {
    expect(screen.getByLabelText('120 kcal')).toBeVisible();
  });
});
