import type { AppDependencies } from '@/hooks/appContext';
import { type Accident, bikeSnapshotSchema, type Theft } from '@/logic/incident';

import { createSampleBikes } from './bikes';

/** Returns an open accident and a closed theft, both with every text field filled in. */
export function createSampleIncidents(nowMs: number): { accident: Accident; theft: Theft } {
  const [commuter, shopper] = createSampleBikes(nowMs);
  return {
    accident: {
      id: 'sample-accident',
      kind: 'accident',
      createdAt: '2027-01-07T23:14:00.000Z',
      stepsDone: [1, 2, 3, 4, 5, 6, 7],
      closed: false,
      bike: bikeSnapshotSchema.parse(commuter),
      occurredAt: '2027-01-08T08:12',
      location: 'サンプル一丁目交差点',
      position: {
        lat: 35.6464,
        lon: 139.6532,
        accuracyM: 8,
        recordedAt: '2027-01-07T23:14:05.000Z',
      },
      otherParty: {
        name: '見本 太郎',
        phone: '090-1234-5678',
        address: '東京都見本区サンプル1-2-3',
        numberPlate: '見本 500 さ 12-34',
        insurer: 'Sample Motor Insurance',
      },
      witnesses: [{ id: 'sample-witness', name: '見本 花子', phone: '080-1234-5678' }],
      policeStation: '見本警察署',
      reportNo: '2027-0108',
      notes:
        'Sample notes. A car turned left across the crossing on a green signal.\nThe front wheel is bent.',
      photoNames: [],
    },
    theft: {
      id: 'sample-theft',
      kind: 'theft',
      createdAt: '2026-11-20T10:05:00.000Z',
      stepsDone: [1, 2, 3, 4, 5, 6, 7, 8],
      closed: true,
      bike: bikeSnapshotSchema.parse(shopper),
      parkedAt: '2026-11-20T08:30',
      discoveredAt: '2026-11-20T19:00',
      location: 'サンプル駅 北口駐輪場',
      lockStatus: 'locked',
      policeStation: 'サンプル駅前交番',
      reportNo: '2026-1120',
      notes: 'Sample notes. It has a front basket and a child seat.',
      photoNames: [],
    },
  };
}

export async function loadSampleIncidents({ services, stores }: AppDependencies): Promise<void> {
  const { accident, theft } = createSampleIncidents(services.clock.now());
  await stores.incidents.save(accident);
  await stores.incidents.save(theft);
}
