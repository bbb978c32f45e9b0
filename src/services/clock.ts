export type Clock = {
  /** Returns the current time in milliseconds since the epoch. */
  now(): number;
  /** Returns the phone's offset from UTC at `timeMs`: 540 in Japan. */
  getUtcOffsetMinutes(timeMs: number): number;
};
