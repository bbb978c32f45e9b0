export type TextFile = {
  fileName: string;
  mimeType: string;
  /** Apple's uniform type identifier for `mimeType`. */
  uti: string;
  text: string;
};

/** Each call opens the share sheet, and rejects when the file cannot be made or shared. */
export type Sharing = {
  shareTextFile(file: TextFile): Promise<void>;
};
