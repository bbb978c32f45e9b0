import { colors } from './tokens';

/** Circles on the shop map, with sizes in points. */
export const mapMarkers = {
  pin: { radius: 17, fill: colors.primary, iconSize: 18, iconColor: colors.white },
  selectedPin: { radius: 23, fill: colors.accent, iconSize: 24, iconColor: colors.pastelText },
  cluster: { radius: 22, fill: colors.tabBar, textSize: 14, textColor: colors.white },
  rider: { radius: 7, fill: colors.info, haloRadius: 24, haloOpacity: 0.25 },
  stroke: { width: 2, color: colors.white },
} as const;
