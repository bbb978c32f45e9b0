import { colors } from './tokens';

/** The lightness of the background behind a piece of content. */
export type Surface = 'dark' | 'light';

export type Tone = 'default' | 'secondary' | 'accent' | 'ok' | 'caution' | 'danger';

/** Foreground colours with a contrast of at least 4.5:1 on each surface. */
export const toneColors: Record<Surface, Record<Tone, string>> = {
  dark: {
    default: colors.text,
    secondary: colors.textSecondary,
    accent: colors.accent,
    ok: colors.ok,
    caution: colors.caution,
    danger: colors.dangerLight,
  },
  light: {
    default: colors.pastelText,
    secondary: colors.pastelTextSecondary,
    accent: colors.primaryDark,
    ok: colors.okDark,
    caution: colors.cautionDark,
    danger: colors.dangerDark,
  },
};

export type StatusTone = 'secondary' | 'ok' | 'caution' | 'danger';

/** Tinted backgrounds for the foreground colour of the same tone. */
export const statusBackgrounds: Record<Surface, Record<StatusTone, string>> = {
  dark: {
    secondary: colors.card,
    ok: colors.okSurface,
    caution: colors.cautionSurface,
    danger: colors.dangerSurface,
  },
  light: {
    secondary: colors.white,
    ok: colors.okPale,
    caution: colors.cautionPale,
    danger: colors.dangerPale,
  },
};
