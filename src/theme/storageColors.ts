import type { StorageKind } from '@/logic/storageUsage';

import { colors } from './tokens';

export const storageColors: Record<StorageKind, string> = {
  rides: colors.accent,
  photos: colors.ok,
  records: colors.caution,
  shops: colors.info,
  other: colors.textSecondary,
};
