export type Pdf = object;
