/** A new file in the app's cache. */
export type BackupWriter = {
  append(bytes: Uint8Array): Promise<void>;
  close(): void;
};

export type BackupReader = {
  byteCount: number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  read(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's copy of the file. The rider's own file is never changed. */
  close(): void;
};

export type PickedFile = {
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  /** Copies the file into the app's cache, which can take seconds. */
  open(): Promise<BackupReader>;
};

/** Files that are too large to hold in memory. Methods reject on an I/O failure. */
export type BackupFiles = {
  /** Creates the empty file `fileName`, and deletes the previously created file. */
  create(fileName: string): Promise<BackupWriter>;
  /** Opens the share sheet for the created file `fileName`, and resolves when it closes. */
  share(fileName: string): Promise<void>;
  /** Deletes the created file, if any. */
  removeCreated(): Promise<void>;
  /** Opens the document picker. Resolves to null when the rider cancels. */
  pick(): Promise<PickedFile | null>;
};
