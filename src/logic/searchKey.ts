import { toHiragana } from 'wanakana';

import { foldText } from './foldText';

const PUNCTUATION = /[-‐–'’.・]/g;
const KATAKANA_RUNS = /[ァ-ヴー]+/g;
const SMALL_KANA = /[ヶゃゅょっ]/g;
const FULL_SIZE_KANA: Record<string, string> = { ヶ: 'け', ゃ: 'や', ゅ: 'ゆ', ょ: 'よ', っ: 'つ' };

/** Rewrites Kunrei and traditional spellings as Hepburn without long vowels. Order matters. */
const ROMAJI_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/oh(?![aiueoy])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/uu+/g, 'u'],
  [/m(?=[bmp])/g, 'n'],
  [/sy|s(?=i)/g, 'sh'],
  [/ty|t(?=i)/g, 'ch'],
  [/[jz]y|z(?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/(^|[^cs])hu/g, '$1fu'],
  [/cch/g, 'tch'],
];

/** Returns one key for the spellings of `text` that differ by width, case, kana or romanisation. */
export function toSearchKey(text: string): string {
  const key = foldText(text)
    .replace(PUNCTUATION, '')
    .replace(KATAKANA_RUNS, (katakana) => toHiragana(katakana))
    .replace(SMALL_KANA, (kana) => FULL_SIZE_KANA[kana] ?? kana);
  return ROMAJI_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    key,
  );
}
