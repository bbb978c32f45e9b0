import type { Cue } from './audio';

export type Vibration = {
  /** Does nothing while the alarm pattern runs. */
  playCue(cue: Cue): void;
  /** Starts the repeating alarm pattern. A repeated call restarts it if the OS has ended it. */
  startAlarm(): void;
  stopAlarm(): void;
};
