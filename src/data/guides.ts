import type { GuidePhase } from '@/logic/guide';
import type { IncidentKind } from '@/logic/incident';

import { ACCIDENT_GUIDE } from './accidentGuide';
import { THEFT_GUIDE } from './theftGuide';

export const GUIDES: Record<IncidentKind, readonly GuidePhase[]> = {
  accident: ACCIDENT_GUIDE,
  theft: THEFT_GUIDE,
};
