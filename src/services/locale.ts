export type Locale = {
  /** Returns the phone's languages as ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
};
