import type { PrefectureEntry } from '@/logic/municipality';

import prefectures from './generated/municipalities.json';

/** Written by `npm run generate:municipalities`. docs/shops.md has the sources and credits. */
export const PREFECTURES: readonly PrefectureEntry[] = prefectures;
