export type Brightness = object;
