import { colors } from './tokens';

/** The three shades in which one part of the bicycle is drawn. */
export type Shade = 'main' | 'light' | 'dark';

export type Highlight = 'current' | 'ok' | 'repair';

export const bicyclePalettes: Record<Highlight | 'plain', Record<Shade, string>> = {
  plain: { main: '#7C7088', light: '#A69CB0', dark: '#4D4556' },
  current: { main: colors.pastelBorder, light: colors.pastel, dark: colors.primary },
  ok: { main: colors.ok, light: colors.okPale, dark: '#2F9873' },
  repair: { main: colors.caution, light: colors.cautionPale, dark: '#DE9B26' },
};

export const sceneryColors = {
  skyTop: '#1E1A26',
  skyBottom: '#38263A',
  mountain: '#30263C',
  snow: '#443853',
  town: '#2A2130',
  star: '#8A7A99',
  road: '#1B171D',
  leekStalk: '#CFCBC4',
  leekLeaf: '#5E9478',
} as const;
