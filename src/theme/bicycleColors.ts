import { colors } from './tokens';

/** The three shades in which one part of the bicycle is drawn. */
export type Shade = 'main' | 'light' | 'dark';

export type Highlight = 'current' | 'ok' | 'repair';

export const bicyclePalettes: Record<Highlight | 'plain', Record<Shade, string>> = {
  plain: { main: '#8488B4', light: '#B6B9DA', dark: '#53567F' },
  current: { main: colors.pastelBorder, light: colors.pastel, dark: colors.primary },
  ok: { main: colors.ok, light: colors.okPale, dark: '#2F9873' },
  repair: { main: colors.caution, light: colors.cautionPale, dark: '#DE9B26' },
};

export const sceneryColors = {
  skyTop: '#171B3A',
  skyBottom: '#43326B',
  mountain: '#2B2A55',
  snow: '#4A4B80',
  town: '#222044',
  star: '#D9D2B0',
  road: '#16152C',
  leekStalk: '#E6E6DC',
  leekLeaf: '#63AE88',
} as const;
