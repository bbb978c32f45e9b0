import { round } from 'es-toolkit/math';

import { PREFECTURES } from '@/data/municipalities';
import type { Shop } from '@/logic/shop';

/** No Japanese subscriber has a number with the exchange code 0000. */
function createPhoneNumber(index: number): string {
  return `03-0000-${String(index % 10_000).padStart(4, '0')}`;
}

const SETAGAYA_SHOPS: [name: string, address: string, hours: string, lat: number, lon: number][] = [
  ['Sample Green Wheel', '1-2-3 Sample-cho, Setagaya', '09:00–18:00', 35.6492, 139.6514],
  ['サンプル輪業 本店', '東京都世田谷区見本町2-8-1', '10:00～19:00 水曜定休', 35.6438, 139.6586],
  ['Sample Pedal Works', '4-1-9 Sample-cho, Setagaya', '10:00–20:00', 35.6425, 139.6468],
  ['サンプルサイクル 駅前店', '東京都世田谷区見本町5-3-12', '9:30～19:30', 35.6532, 139.6601],
  ['サンプル自転車商会', '東京都世田谷区見本台1-14-6', '', 35.6558, 139.6452],
  ['Sample Bell & Spoke', '3-7-2 Sample-dai, Setagaya', '11:00–19:00', 35.6371, 139.6549],
  [
    'サンプル電動アシスト自転車・子ども乗せ自転車専門店 見本通り店',
    '東京都世田谷区見本通り3-22-5 サンプルビルディング1階',
    '平日 10:00～20:00、土日祝 9:00～18:00',
    35.6596,
    139.6538,
  ],
  ['Sample Cycle Garage', '2-5-8 Sample-dori, Setagaya', '08:00–17:00', 35.6512, 139.6438],
  ['サンプルサイクル 公園店', '東京都世田谷区見本公園4-2', '10:00～18:00', 35.6263, 139.6612],
  ['サンプルモータース', '東京都世田谷区見本坂2-9-3', '9:00～18:00 日曜定休', 35.6436, 139.6712],
  ['Sample Riverside Bikes', '6-4-1 Sample-gawa, Setagaya', '10:00–19:00', 35.6124, 139.6271],
  ['サンプル輪店', '東京都世田谷区見本原1-6-10', '9:00～19:00', 35.6655, 139.6735],
];

/** Fictional shops around the fake rider's position. The first is the nearest. */
export const SAMPLE_SHOPS: readonly Shop[] = SETAGAYA_SHOPS.map(
  ([name, address, hours, lat, lon], index) => ({
    id: `sample-${index + 1}`,
    name,
    address,
    phone: createPhoneNumber(index + 1),
    hours,
    lat,
    lon,
  }),
);

const GOLDEN_ANGLE_RADIANS = 2.39996;
const SPIRAL_STEP_DEGREES = 0.005;

/** Returns `shopCount` fictional shops, in a spiral around the centre of each municipality. */
export function generateNationwideShops(shopCount: number): Shop[] {
  const municipalities = PREFECTURES.flatMap((prefecture) =>
    prefecture.municipalities.map((municipality) => ({ prefecture, ...municipality })),
  );
  const branchCount = Math.ceil(shopCount / municipalities.length);

  return Array.from({ length: branchCount }, (_, branchIndex) => branchIndex + 1)
    .flatMap((branch) => municipalities.map((municipality) => ({ branch, ...municipality })))
    .slice(0, shopCount)
    .map(({ branch, prefecture, code, name, lat, lon }, index) => {
      const radius = SPIRAL_STEP_DEGREES * Math.sqrt(branch);
      const angle = GOLDEN_ANGLE_RADIANS * branch;
      return {
        id: `sample-${code}-${branch}`,
        name: `サンプルサイクル ${name.ja}${branch}号店`,
        address: `${prefecture.name.ja}${name.ja}見本町${branch}-2-3`,
        phone: createPhoneNumber(index),
        hours: '10:00～19:00 水曜定休',
        lat: round(lat + radius * Math.sin(angle), 6),
        lon: round(lon + radius * Math.cos(angle), 6),
      };
    });
}
