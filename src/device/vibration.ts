import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Vibration as NativeVibration, Platform } from 'react-native';

import type { Cue } from '@/services/audio';
import type { Vibration } from '@/services/vibration';

/**
 * In milliseconds. Android's values alternate between a pause and a pulse. On iOS every pulse
 * lasts 400 ms, and each value is the delay before the next one starts.
 */
const PATTERNS: Record<Cue | 'alarm', number[]> =
  Platform.OS === 'android'
    ? { overspeed: [0, 400, 150, 400], gpsLost: [0, 200], alarm: [0, 750, 250] }
    : { overspeed: [0, 550], gpsLost: [0], alarm: [0, 600] };

export function createDeviceVibration(): Vibration {
  let isAlarmOn = false;

  return {
    playCue(cue) {
      if (isAlarmOn) return;
      // On iOS a running pattern blocks every other call.
      NativeVibration.cancel();
      NativeVibration.vibrate(PATTERNS[cue]);
      // Haptics only reinforce the pattern, so a phone without a haptic engine is not an error.
      notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
    },
    startAlarm() {
      if (!isAlarmOn) NativeVibration.cancel();
      isAlarmOn = true;
      NativeVibration.vibrate(PATTERNS.alarm, true);
    },
    stopAlarm() {
      isAlarmOn = false;
      NativeVibration.cancel();
    },
  };
}
