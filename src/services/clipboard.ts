export type Clipboard = {
  /** Resolves to false when the system refuses the copy. */
  copyText(text: string): Promise<boolean>;
};
