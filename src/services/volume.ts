export type Volume = object;
