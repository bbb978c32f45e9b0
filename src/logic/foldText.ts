const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

/** Removes the differences of width, letter case and Latin diacritics, which searches ignore. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').normalize('NFC').toLowerCase();
}
