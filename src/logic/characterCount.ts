/** Combining marks, variation selectors, skin tones and emoji tags. */
const MODIFIER = String.raw`[\p{M}\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;
const JOINED_CODE_POINT = String.raw`\u200D[^]`;
const CHARACTER_PATTERN = new RegExp(`(?:${FLAG}|[^])(?:${MODIFIER}|${JOINED_CODE_POINT})*`, 'gu');

/** Counts the characters that a reader sees, so an emoji is one. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return text.match(CHARACTER_PATTERN)?.length ?? 0;
}
