import { loadDefaultJapaneseParser } from 'budoux';
import { memoize } from 'es-toolkit/function';

const WORD_JOINER = '\u2060';
const KANA_PATTERN = /[ぁ-ヿ]/;
/** A Japanese character that is directly followed by a character other than a space. */
const JAPANESE_BOUNDARY_PATTERN = /[ぁ-ヺー-ヿ一-鿿々](?=\S)|[A-Za-z0-9](?=[ぁ-ヺー-ヿ一-鿿])/g;

const parser = loadDefaultJapaneseParser();

const joinPhrases = memoize((text: string): string =>
  parser
    .parse(text)
    .map((phrase) => phrase.replace(JAPANESE_BOUNDARY_PATTERN, `$&${WORD_JOINER}`))
    .join(''),
);

/**
 * Makes Japanese `text` wrap between phrases, by inserting invisible word joiners inside each.
 * Both platforms otherwise break between any two characters. Other text is returned unchanged.
 */
export function restrictLineBreaks(text: string): string {
  return KANA_PATTERN.test(text) ? joinPhrases(text) : text;
}
