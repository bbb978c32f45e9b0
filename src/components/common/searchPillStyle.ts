import type { ViewStyle } from 'react-native';

import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

/** Shared by `SearchField` and by a button that opens one, so that they look like one control. */
export const searchPillStyle: ViewStyle = {
  minHeight: touchTarget.regular,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingLeft: spacing.lg,
  borderRadius: radius.pill,
  backgroundColor: colors.card,
};
