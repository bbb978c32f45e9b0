import type { ParseKeys, TFunction } from 'i18next';

/** Returns the text of `key` in Japanese and then in English, whatever the app's language. */
export function translateBilingually(
  t: TFunction,
  key: Extract<ParseKeys, `bikes.${string}`>,
): string {
  return `${t(key, { lng: 'ja' })} ${t(key, { lng: 'en' })}`;
}
