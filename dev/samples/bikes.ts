import type { AppDependencies } from '@/hooks/appContext';
import type { Bike } from '@/logic/bike';
import { DAY_MS, toCalendarDate } from '@/logic/time';

/** Returns an insured bike and one whose cover expires soon, as of `nowMs`. */
export function createSampleBikes(nowMs: number): [Bike, Bike] {
  const getFutureDate = (dayCount: number): string => toCalendarDate(nowMs + dayCount * DAY_MS, 0);
  return [
    {
      id: 'sample-commuter',
      createdAt: '2025-04-12T03:00:00.000Z',
      nickname: 'Sample commuter',
      maker: 'Bridgestone',
      model: 'TB1',
      colour: 'Navy',
      frameNo: 'B4K123456',
      antiTheftRegNo: '世田谷 A-123456',
      purchaseDate: '2025-04-12',
      insurance: {
        insurer: 'Sample Insurance',
        policyNo: 'P-0042-7781',
        validUntil: getFutureDate(91),
        claimsPhone: '0120-123-456',
      },
      photoNames: [],
      slipPhotoNames: [],
    },
    {
      id: 'sample-shopper',
      createdAt: '2025-09-20T03:00:00.000Z',
      nickname: 'Sample shopper',
      maker: 'Panasonic',
      model: 'ViVi DX',
      colour: 'Yellow',
      frameNo: 'P9C654321',
      antiTheftRegNo: '玉川 B-654321',
      purchaseDate: '2025-09-20',
      insurance: {
        insurer: 'Sample Mutual',
        policyNo: 'M-2210-0365',
        validUntil: getFutureDate(12),
        claimsPhone: '0120-654-321',
      },
      photoNames: [],
      slipPhotoNames: [],
    },
  ];
}

export async function loadSampleBikes({ services, stores }: AppDependencies): Promise<void> {
  for (const bike of createSampleBikes(services.clock.now())) await stores.bikes.save(bike);
}
