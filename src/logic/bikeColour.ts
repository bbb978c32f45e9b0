import type { LocalizedText } from './language';

export const BIKE_COLOUR_NAMES = {
  black: { ja: '黒', en: 'Black' },
  white: { ja: '白', en: 'White' },
  silver: { ja: 'シルバー', en: 'Silver' },
  grey: { ja: 'グレー', en: 'Grey' },
  navy: { ja: '紺', en: 'Navy' },
  blue: { ja: '青', en: 'Blue' },
  green: { ja: '緑', en: 'Green' },
  yellow: { ja: '黄', en: 'Yellow' },
  orange: { ja: 'オレンジ', en: 'Orange' },
  red: { ja: '赤', en: 'Red' },
  pink: { ja: 'ピンク', en: 'Pink' },
  purple: { ja: '紫', en: 'Purple' },
  brown: { ja: '茶', en: 'Brown' },
  beige: { ja: 'ベージュ', en: 'Beige' },
} satisfies Record<string, LocalizedText>;

export type BikeColour = keyof typeof BIKE_COLOUR_NAMES;

export const BIKE_COLOURS = Object.keys(BIKE_COLOUR_NAMES) as BikeColour[];

const ALTERNATIVE_SPELLINGS: Partial<Record<BikeColour, string[]>> = {
  black: ['ブラック'],
  white: ['ホワイト'],
  silver: ['銀'],
  grey: ['gray', '灰'],
  navy: ['navy blue', 'ネイビー'],
  blue: ['ブルー'],
  green: ['グリーン'],
  yellow: ['イエロー'],
  red: ['レッド'],
  purple: ['パープル'],
  brown: ['ブラウン'],
};

/** Returns the common colour that the free-form `text` names in either language, if any. */
export function findBikeColour(text: string): BikeColour | undefined {
  const spelling = text.normalize('NFKC').trim().toLowerCase().replace(/色$/, '');
  return BIKE_COLOURS.find((colour) =>
    [colour, BIKE_COLOUR_NAMES[colour].ja, ...(ALTERNATIVE_SPELLINGS[colour] ?? [])].includes(
      spelling,
    ),
  );
}

/** Returns a common colour in Japanese and English, and any other `text` unchanged. */
export function formatBilingualColour(text: string): string {
  const colour = findBikeColour(text);
  if (!colour) return text;
  const { ja, en } = BIKE_COLOUR_NAMES[colour];
  return `${ja} ${en}`;
}
