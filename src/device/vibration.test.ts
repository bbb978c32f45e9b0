import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createDeviceVibration } from './vibration';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));

const ALARM_PATTERN = Platform.select({ android: [0, 750, 250], ios: [0, 600] });
const OVERSPEED_PATTERN = Platform.select({ android: [0, 400, 150, 400], ios: [0, 550] });

let calls;

beforeEach(() => {
  calls = [];
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation((...args) => calls.push(args));
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => calls.push('cancel'));
});

describe('cue', () => {
  it('replaces any running pattern with the platform’s own', () => {
    createDeviceVibration().playCue('overspeed');

    expect(calls).toEqual(['cancel', [OVERSPEED_PATTERN]]);
  });

  it('also plays a haptic warning', () => {
    createDeviceVibration().playCue('gpsLost');

    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  it('does not interrupt the alarm', () => {
    const vibration = createDeviceVibration();
    vibration.startAlarm();
    calls = [];

    vibration.playCue('overspeed');

    expect(calls).toEqual([]);
  });

  it('vibrates again after the alarm has stopped', () => {
    const vibration = createDeviceVibration();
    vibration.startAlarm();
    vibration.stopAlarm();

    vibration.playCue('overspeed');

    expect(calls.at(-1)).toEqual([OVERSPEED_PATTERN]);
  });
});

describe('alarm', () => {
  it('replaces any running pattern with a repeating one', () => {
    createDeviceVibration().startAlarm();

    expect(calls).toEqual(['cancel', [ALARM_PATTERN, true]]);
  });

  it('is reissued without being cancelled', () => {
    const vibration = createDeviceVibration();
    vibration.startAlarm();
    calls = [];

    vibration.startAlarm();

    expect(calls).toEqual([[ALARM_PATTERN, true]]);
  });

  it('is cancelled when stopped', () => {
    const vibration = createDeviceVibration();
    vibration.startAlarm();

    vibration.stopAlarm();

    expect(calls.at(-1)).toBe('cancel');
  });
});
