export type HapticFeedback = 'selection' | 'success' | 'error';

/** Subtle touch feedback. Warnings and the alarm use `Vibration`. */
export type Haptics = {
  play(feedback: HapticFeedback): void;
};
