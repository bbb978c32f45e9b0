import { BackgroundTimerModule } from '@modules/background-timer';
import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeLifecycle } from '../../dev/fakes/lifecycle';
import { createDeviceLocation, defineLocationTask } from './location';

jest.mock('@modules/background-timer', () => ({
  BackgroundTimerModule: { start: jest.fn(), stop: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'Title', body: 'Body' };
const REPEATABLE_DENIAL = { status: 'denied', granted: false, canAskAgain: true };

let lifecycle;
let location;
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  lifecycle = createFakeLifecycle();
  location = createDeviceLocation(lifecycle);
});

describe('getAccess', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['approximate', { status: 'granted', granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { status: 'granted', granted: true, ios: { accuracy: 'reduced' } }],
    ['granted', { status: 'granted', granted: true, android: { accuracy: 'fine' } }],
    ['granted', { status: 'granted', granted: true, ios: { accuracy: 'full' } }],
  ])('is %s for %j', async (expected, permission) => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expected);
  });

  it('is undetermined after a one-time grant has expired', async () => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);

    expect(await location.getAccess()).toBe('undetermined');
  });

  it('stays denied after the rider refuses the prompt', async () => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);
    ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(REPEATABLE_DENIAL);

    await location.requestAccess();

    expect(await location.getAccess()).toBe('denied');
  });

  it('is disabled while location is off', async () => {
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getAccess()).toBe('disabled');
  });
});

describe('startTracking', () => {
  it('requests unpaused navigation-grade updates in a foreground service', async () => {
    await location.startTracking(NOTIFICATION);

    expect(ExpoLocation.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: ExpoLocation.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      activityType: ExpoLocation.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', killServiceOnDestroy: true },
    });
  });

  it('asks for notifications on Android only', async () => {
    await location.startTracking(NOTIFICATION);

    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('waits for the foreground', async () => {
    lifecycle.setForeground(false);
    const starting = location.startTracking(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(1000);
    expect(ExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();

    lifecycle.setForeground(true);
    await starting;

    expect(ExpoLocation.startLocationUpdatesAsync).toHaveBeenCalled();
  });
});

it('stopTracking resolves when the task is not registered', async () => {
  ExpoLocation.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

  await expect(location.stopTracking()).resolves.toBeUndefined();
});

describe('the background timer', () => {
  it('starts with tracking', async () => {
    await location.startTracking(NOTIFICATION);

    expect(BackgroundTimerModule.start).toHaveBeenCalledWith(2000);
  });

  it('does not start when tracking fails to start', async () => {
    ExpoLocation.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed'));

    await expect(location.startTracking(NOTIFICATION)).rejects.toThrow('Not allowed');

    expect(BackgroundTimerModule.start).not.toHaveBeenCalled();
  });

  it('stops even when the task is not registered', async () => {
    ExpoLocation.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

    await location.stopTracking();

    expect(BackgroundTimerModule.stop).toHaveBeenCalled();
  });

  it('delivers an empty batch on each tick', () => {
    const handleFixes = jest.fn();
    defineLocationTask(handleFixes);
    const [, emitTick] = BackgroundTimerModule.addListener.mock.calls[0];

    emitTick();

    expect(handleFixes.mock.calls).toEqual([[[]]]);
  });
});

it('getCurrentFix resolves to null after its timeout', async () => {
  ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = location.getCurrentFix();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await fix).toBeNull();
});

describe('the location task', () => {
  async function runTask(body) {
    const handleFixes = jest.fn();
    defineLocationTask(handleFixes);
    await TaskManager.defineTask.mock.calls[0][1](body);
    return handleFixes.mock.calls[0][0];
  }

  it('converts locations to fixes', async () => {
    const locations = [
      { timestamp: 1000.4, coords: { latitude: 35, longitude: 139, accuracy: 5, speed: -1 } },
    ];

    expect(await runTask({ data: { locations } })).toEqual([
      { timestampMs: 1000, lat: 35, lon: 139, accuracyM: 5, speedMps: -1 },
    ]);
  });

  it('treats an error without locations as no fixes', async () => {
    expect(await runTask({ data: null, error: { message: 'kCLErrorDomain' } })).toEqual([]);
  });
});
