import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Japanese "#" service numbers, such as #8139, which libphonenumber-js counts as invalid. */
const SHORT_CODE_PATTERN = /^#\d{4}$/;

/**
 * Returns `text` in national format for Japan and in international format for other countries.
 * Returns null unless `text` is exactly one valid number without an extension.
 */
export function normalizePhoneNumber(text: string): string | null {
  const halfWidthText = text.normalize('NFKC').trim();
  if (SHORT_CODE_PATTERN.test(halfWidthText)) return halfWidthText;

  const number = parsePhoneNumberFromString(halfWidthText, {
    defaultCountry: 'JP',
    extract: false,
  });
  if (!number?.isValid() || number.ext) return null;
  return number.country === 'JP' ? number.formatNational() : number.formatInternational();
}

/** Returns the normalised form of `text`, or `text` itself when it is not a valid number. */
export function formatPhoneNumber(text: string): string {
  return normalizePhoneNumber(text) ?? text;
}
