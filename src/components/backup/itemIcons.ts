import type { IconName } from '@/components/common/Icon';
import type { ItemKind } from '@/logic/backup';

export const ITEM_ICONS: Record<ItemKind, IconName> = {
  rides: 'speedometer',
  tracks: 'map',
  bikes: 'bicycle',
  checks: 'construct',
  quizResults: 'school',
  incidents: 'medkit',
  photos: 'images',
};
