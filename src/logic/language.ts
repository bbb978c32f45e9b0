export const LANGUAGES = ['ja', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Bundled content in every supported language. */
export type LocalizedText = Record<Language, string>;

/** Returns the first supported language among the phone's `languageCodes`, or English. */
export function resolveSystemLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find((code) => code === 'ja' || code === 'en') ?? 'en';
}
