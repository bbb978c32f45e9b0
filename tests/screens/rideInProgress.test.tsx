import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import * as controlsModule from '@/components/ride/RideControls';
import * as tabBarModule from '@/components/app/TabBar';

import { advanceTimers, press, pressInDialog, renderApp } from '../support/renderApp';
import { playRide } from '../support/rideScreen';

async function startRide() {
  const app = await renderApp();
  await press('Start');
  await playRide(app, { speedKmh: 15, durationSec: 10 });
  return app;
}

describe('Ride in progress', () => {
  it('shows the current speed', async () => {
    await startRide();

    expect(screen.getByLabelText('15 km/h, Reference 20')).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    const { services } = await startRide();

    expect(services.keepAwake.activeTags).toContain('ride');
  });

  it('removes the red banner once the rider slows down', async () => {
    const app = await startRide();
    await playRide(app, { speedKmh: 25, durationSec: 10 });

    await playRide(app, { speedKmh: 19, durationSec: 3 });

    expect(screen.queryByText('Slow down')).toBeNull();
  });

  it('announces overspeed to a screen reader', async () => {
    const app = await startRide();

    await playRide(app, { speedKmh: 25, durationSec: 10 });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Slow down');
  });

  it('shows a weak GPS when accuracy is worse than 30 m', async () => {
    const app = await startRide();

    await playRide(app, { speedKmh: 15, durationSec: 2, accuracyM: 31 });

    expect(screen.getByText('GPS weak')).toBeVisible();
  });

  it('shows a lost GPS after 15 s without a fix', async () => {
    const { services } = await startRide();

    services.clock.advance(15_000);
    await advanceTimers(1000);

    expect(screen.getByText('GPS lost')).toBeVisible();
  });

  it('warns that checkpoints are failing', async () => {
    const app = await startRide();
    app.services.keyValueStore.isFull = true;

    await playRide(app, { speedKmh: 15, durationSec: 5 });

    expect(screen.getByText('Can’t save. Storage may be full.')).toBeVisible();
  });

  it('goes on recording when Stop is cancelled', async () => {
    await startRide();

    await press('Stop');
    await pressInDialog('Keep riding');

    expect(screen.getByText('Recording')).toBeVisible();
  });

  it('sounds the warning while the light is on', async () => {
    const app = await startRide();
    await press('Light');

    await playRide(app, { speedKmh: 25, durationSec: 10 });

    expect(app.services.audio.playedCues).toEqual(['overspeed']);
  });

  it('reaches 119 in two taps', async () => {
    const { services } = await startRide();

    await press('Accident');
    await press(/^Call 119/);

    expect(services.links.openedUrls).toEqual(['tel:119']);
  });

  it('pauses the ride for an accident', async () => {
    const { stores } = await startRide();

    await press('Accident');

    expect(stores.rideRecorder.getState().status).toBe('paused');
  });

  it('re-renders neither the controls nor the tab bar for a fix', async () => {
    const renderSpies = [
      jest.spyOn(controlsModule, 'RideControls'),
      jest.spyOn(tabBarModule, 'TabBar'),
    ];
    const app = await startRide();
    const renderCounts = renderSpies.map((spy) => spy.mock.calls.length);

    await playRide(app, { speedKmh: 25, durationSec: 10 });

    expect(Math.min(...renderCounts)).toBeGreaterThan(0);
    expect(renderSpies.map((spy) => spy.mock.calls.length)).toEqual(renderCounts);
  });
});

describe('the overlay on other tabs', () => {
  it.each(['Check', 'Shops', 'Learn', 'My Bike'])('covers %s during a ride', async (tab) => {
    await startRide();

    await press(tab, 'tab');

    expect(screen.getByText('Don’t use while riding')).toBeVisible();
  });

  it('stays while the ride is only paused', async () => {
    await startRide();
    await press('Pause');

    await press('Learn', 'tab');

    expect(screen.getByText('Don’t use while riding')).toBeVisible();
  });

  it('lifts when the rider has stopped', async () => {
    await startRide();
    await press('Learn', 'tab');

    await press('I’ve stopped');

    expect(screen.queryByText('Don’t use while riding')).toBeNull();
  });

  it('returns after Resume', async () => {
    await startRide();
    await press('Learn', 'tab');
    await press('I’ve stopped');

    await press('Ride', 'tab');
    await press('Resume');
    await press('Learn', 'tab');

    expect(screen.getByText('Don’t use while riding')).toBeVisible();
  });
});
