export type Clipboard = object;
