import type { Cue } from '@/services/audio';
import type { Vibration } from '@/services/vibration';

export type FakeVibration = Vibration & { playedCues: Cue[] };

export function createFakeVibration(): FakeVibration {
  const playedCues: Cue[] = [];
  return { playedCues, playCue: (cue) => playedCues.push(cue) };
}
