import type { Cue } from '@/services/audio';
import type { Vibration } from '@/services/vibration';

export type FakeVibration = Vibration & { playedCues: Cue[]; isAlarmVibrating: boolean };

export function createFakeVibration(): FakeVibration {
  const vibration: FakeVibration = {
    playedCues: [],
    isAlarmVibrating: false,
    playCue(cue) {
      if (!vibration.isAlarmVibrating) vibration.playedCues.push(cue);
    },
    startAlarm: () => void (vibration.isAlarmVibrating = true),
    stopAlarm: () => void (vibration.isAlarmVibrating = false),
  };
  return vibration;
}
