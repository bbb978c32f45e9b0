import { mascotColors } from '@/theme/mascotColors';
import { colors } from '@/theme/tokens';

export const palette = {
  outline: mascotColors.outline,
  white: colors.white,
  magenta: colors.primary,
  pink: colors.accent,
  pale: colors.pastelTrack,
  purple: colors.tabBar,
  yellow: colors.caution,
  mint: colors.ok,
  sky: mascotColors.sweat,
  steel: mascotColors.steel,
  skin: '#FFD9BF',
  hair: '#6B4A5F',
  green: '#159A67',
  red: '#E5484D',
  blue: '#2F7FE0',
} as const;
