/** The phone's media volume on the current output, from 0 to 1. */
export type Volume = {
  getLevel(): Promise<number>;
  setLevel(level: number): Promise<void>;
};
