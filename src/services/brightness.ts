/** The screen's brightness. Calls must not overlap: await one before making the next. */
export type Brightness = {
  maximize(): Promise<void>;
  /** Undoes `maximize`. Does nothing when the brightness is not maximized. */
  restore(): Promise<void>;
};
