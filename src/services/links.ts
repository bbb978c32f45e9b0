/** Each call rejects when the phone has no app for it. */
export type Links = {
  /** Hands `url` to another app, such as the dialler or the maps app. */
  openUrl(url: string): Promise<void>;
  /** Opens an HTTP(S) `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
};
