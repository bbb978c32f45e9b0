import type { TextStyle } from 'react-native';

export const colors = {
  background: '#282425',
  rideBackground: '#141213',
  card: '#343032',
  sunken: '#1F1C1D',
  border: '#4A4447',
  backdrop: 'rgba(12, 10, 11, 0.78)',

  text: '#FFFFFF',
  textSecondary: '#C4BCC1',
  placeholder: '#948B91',

  primary: '#D81B9C',
  primaryDark: '#A3127A',
  primaryGradientEnd: '#8E2A9E',
  accent: '#FF9ADA',

  pastel: '#FFE2F8',
  pastelBorder: '#FF6DEB',
  pastelTrack: '#E6BCDC',
  pastelText: '#3B1F30',
  pastelTextSecondary: '#6B4A5F',

  tabBar: '#8F2A86',
  tabPill: '#F3C1F4',

  ok: '#5FD0A6',
  okSurface: '#22443A',
  okDark: '#0B6B4B',
  okPale: '#D5F5E8',
  caution: '#FFD166',
  cautionSurface: '#4A3B17',
  cautionDark: '#744F00',
  cautionPale: '#FFF0C7',
  danger: '#D91E25',
  dangerLight: '#FF8A85',
  dangerBright: '#FF5A57',
  dangerSurface: '#4D2224',
  dangerDark: '#B0141A',
  dangerPale: '#FFE0DE',
  info: '#58A6F5',

  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 16, lg: 22, pill: 999 } as const;

/** Minimum sizes of touch targets, in points. */
export const touchTarget = { regular: 48, large: 64 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '800' },
  bodyStrong: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '500' },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const interactionStyles = {
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
} as const;
