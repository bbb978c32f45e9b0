import { BackgroundTimerModule } from '@modules/background-timer';
import { withTimeout } from 'es-toolkit/promise';
import * as ExpoLocation from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Fix } from '@/logic/geo';
import type { Lifecycle } from '@/services/lifecycle';
import type { Location, LocationAccess, TrackingNotification } from '@/services/location';
import { colors } from '@/theme/tokens';

const LOCATION_TASK_NAME = 'chirin-ride-location';
const CURRENT_FIX_TIMEOUT_MS = 15_000;
const TICK_INTERVAL_MS = 2000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

type TaskData = { locations?: ExpoLocation.LocationObject[] } | null;

function toFix({ coords, timestamp }: ExpoLocation.LocationObject): Fix {
  return {
    // iOS reports fractional milliseconds.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

/** Must run at module scope of the entry file: the OS can run the task with no screen. */
export function defineLocationTask(handleFixes: (fixes: Fix[]) => Promise<void>): void {
  // iOS reports a location error as a call without locations; the ride continues.
  TaskManager.defineTask<TaskData>(LOCATION_TASK_NAME, ({ data }) =>
    handleFixes((data?.locations ?? []).map(toFix)),
  );
  // Android pauses JavaScript timers while the screen is locked, and without fixes the task does
  // not run. An empty batch on each tick lets the handler detect that GPS is lost.
  BackgroundTimerModule?.addListener('onTick', () => void handleFixes([]));
}

async function toAccess(
  permission: ExpoLocation.LocationPermissionResponse,
): Promise<LocationAccess> {
  // iOS reports "denied" for every app while location is off, so this check comes first.
  if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'disabled';
  if (permission.status === ExpoLocation.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}

async function getCurrentFix(): Promise<Fix | null> {
  try {
    const position = await withTimeout(
      () =>
        ExpoLocation.getCurrentPositionAsync({
          accuracy: ExpoLocation.Accuracy.High,
          mayShowUserSettingsDialog: false,
        }),
      CURRENT_FIX_TIMEOUT_MS,
    );
    return toFix(position);
  } catch {
    return null;
  }
}

/** Android 13 hides the ride notification without this permission; a refusal blocks nothing. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

function waitForForeground(lifecycle: Lifecycle): Promise<void> {
  if (lifecycle.isForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

async function stopTracking(): Promise<void> {
  await BackgroundTimerModule?.stop();
  // The call rejects when the task is not registered, which is the requested state.
  await ExpoLocation.stopLocationUpdatesAsync(LOCATION_TASK_NAME).catch(() => undefined);
}

export function createDeviceLocation(lifecycle: Lifecycle): Location {
  let hasRequestedAccess = false;

  async function getAccess(): Promise<LocationAccess> {
    const permission = await ExpoLocation.getForegroundPermissionsAsync();
    const access = await toAccess(permission);
    // Android ends the process when an "Only this time" grant expires, and then reports "denied".
    const canPromptAgain = access === 'denied' && permission.canAskAgain && !hasRequestedAccess;
    return canPromptAgain ? 'undetermined' : access;
  }

  async function requestAccess(): Promise<LocationAccess> {
    hasRequestedAccess = true;
    return toAccess(await ExpoLocation.requestForegroundPermissionsAsync());
  }

  async function startTracking(notification: TrackingNotification): Promise<void> {
    await requestNotificationPermission();
    // Android refuses to start the service until a permission dialog has fully closed.
    await waitForForeground(lifecycle);
    await ExpoLocation.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: ExpoLocation.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      activityType: ExpoLocation.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        notificationColor: colors.primary,
        killServiceOnDestroy: true,
      },
    });
    await BackgroundTimerModule?.start(TICK_INTERVAL_MS);
  }

  return { getAccess, requestAccess, getCurrentFix, startTracking, stopTracking };
}
