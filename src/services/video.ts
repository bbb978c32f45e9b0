export type Video = object;
