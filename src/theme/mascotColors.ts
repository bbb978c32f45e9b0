import { colors } from './tokens';

export const mascotColors = {
  outline: colors.pastelText,
  body: colors.caution,
  rim: '#F2B33D',
  limb: '#E9A93A',
  glove: '#FFF4FB',
  shoe: colors.accent,
  helmet: colors.primary,
  vent: colors.pastel,
  cheek: '#FF9A8B',
  sweat: '#8FD3FF',
  steel: '#C9D1D9',
} as const;
