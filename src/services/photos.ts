export type PhotoSource = 'camera' | 'library';

export type PhotoRequest = {
  source: PhotoSource;
  /** The most photos that the rider may select from the library; at least 1. */
  maxCount: number;
  /** Identifies the requesting field to `recoverPendingResult`, across launches. */
  fieldId: string;
};

/** `names` is empty when the rider cancels. */
export type PhotoResult = { status: 'completed'; names: string[] } | { status: 'denied' };

export type PhotoFile = { name: string; byteCount: number };

/** JPEG files in the app's own directory, addressed by name. Methods reject on an I/O failure. */
export type Photos = {
  /** Opens the camera or the library, and stores a copy of about 300 KB of each photo. */
  pick(request: PhotoRequest): Promise<PhotoResult>;
  /** Stores and returns the photos that `fieldId` requested before Android ended the process. */
  recoverPendingResult(fieldId: string): Promise<string[]>;
  /** For display only: the directory's path can change between launches. */
  getUri(name: string): string;
  readBase64(name: string): Promise<string>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Creates or replaces the file `name`. */
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  list(): Promise<PhotoFile[]>;
  /** Ignores any of `names` that does not exist. */
  remove(names: readonly string[]): Promise<void>;
};
