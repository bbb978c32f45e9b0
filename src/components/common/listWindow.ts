/**
 * Props for a virtualised list. By default it mounts 21 screens of rows, ten at a time, and
 * re-renders them all on each change; these values keep one screen on either side.
 */
export const LIST_WINDOW = {
  windowSize: 3,
  initialNumToRender: 7,
  maxToRenderPerBatch: 3,
} as const;
