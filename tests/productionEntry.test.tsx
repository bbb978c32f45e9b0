import { BackgroundTimerModule } from '@modules/background-timer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { act, render, screen } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createFixes } from './support/simulateRide';
import { flushPromises, press } from './support/renderApp';
import { stopRide } from './support/rideScreen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// Only Metro implements require.context.
jest.mock('../routes', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('@modules/background-timer', () => ({
  BackgroundTimerModule: { start: jest.fn(), stop: jest.fn(), addListener: jest.fn() },
}));
jest.mock('@modules/thermal-state', () => ({
  ThermalStateModule: { getThermalState: () => 'nominal' },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-volume-manager', () => ({ VolumeManager: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn() })),
}));
jest.mock('expo-location', () => {
  const getPermission = async () => ({
    status: 'granted',
    granted: true,
    ios: { accuracy: 'full' },
  });
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: getPermission,
    requestForegroundPermissionsAsync: getPermission,
    startLocationUpdatesAsync: jest.fn(async () => {}),
    stopLocationUpdatesAsync: jest.fn(async () => {}),
  };
});

async function deliverLocations(conditions) {
  const [, handleTask] = defineTask.mock.calls[0];
  for (const fix of createFixes({ clock: Date }, conditions)) {
    jest.setSystemTime(fix.timestampMs);
    const coords = {
      latitude: fix.lat,
      longitude: fix.lon,
      accuracy: fix.accuracyM,
      speed: fix.speedMps,
    };
    await act(() => handleTask({ data: { locations: [{ timestamp: fix.timestampMs, coords }] } }));
  }
}

async function renderEntry() {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.requireActual('../index');
  const [App] = registerRootComponent.mock.calls[0];
  render(<App />);
  await flushPromises();
}

describe('a ride through the production entry and its location task', () => {
  beforeAll(async () => {
    await renderEntry();
    await press('I understand', 'checkbox');
    await press('Continue');
    await press('Start');
    await deliverLocations({ speedKmh: 25, durationSec: 36 });
    await stopRide();
    screen.unmount();
  });

  it('starts and stops the task that the entry defined', () => {
    const [taskName] = defineTask.mock.calls[0];

    expect([
      startLocationUpdatesAsync.mock.calls[0][0],
      stopLocationUpdatesAsync.mock.calls[0][0],
    ]).toEqual([taskName, taskName]);
  });

  it('plays one beep', () => {
    expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
  });

  it('stores the ride in AsyncStorage', async () => {
    const rideKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('ride/'));

    expect(JSON.parse(await AsyncStorage.getItem(rideKey))).toMatchObject({
      distanceM: 250,
      durationSec: 36,
      status: 'finished',
    });
  });
});

it('plays the GPS-lost cue on a native tick while JavaScript timers are paused', async () => {
  await renderEntry();
  await press('Start');
  createAudioPlayer.mockClear();
  const [, emitTick] = BackgroundTimerModule.addListener.mock.calls[0];

  // Unlike advanceTimersByTime, setSystemTime runs no timer.
  jest.setSystemTime(Date.now() + 16_000);
  await act(async () => emitTick());

  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(1);
});
