import type { Cue } from './audio';

export type Vibration = {
  playCue(cue: Cue): void;
};
