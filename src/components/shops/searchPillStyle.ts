import type { ViewStyle } from 'react-native';

import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

/** Shared by the button on Shops and the field that it opens, so that they look like one control. */
export const searchPillStyle: ViewStyle = {
  flex: 1,
  minHeight: touchTarget.regular,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingLeft: spacing.lg,
  borderRadius: radius.pill,
  backgroundColor: colors.card,
};
