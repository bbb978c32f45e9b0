import type { AppDependencies } from '@/hooks/appContext';
import type { Bike } from '@/logic/bike';
import {
  type BikePart,
  type CheckSession,
  createCheckDraft,
  createCheckSession,
  getBikePart,
} from '@/logic/check';
import { DAY_MS, toTimestamp } from '@/logic/time';

type CheckOptions = {
  id: string;
  timeMs: number;
  bike?: Bike | null;
  /** The note of each part that needs repair. Every other part is OK. */
  faults?: Partial<Record<BikePart, string>>;
};

export function createSampleCheck({
  id,
  timeMs,
  bike = null,
  faults = {},
}: CheckOptions): CheckSession {
  const draft = { ...createCheckDraft(), id };
  for (const result of draft.results) {
    const note = faults[getBikePart(result.itemId)];
    result.status = note === undefined ? 'ok' : 'repair';
    result.note = note ?? '';
  }
  return createCheckSession(draft, bike, toTimestamp(timeMs));
}

/** Saves one check with an open fault, one without faults and one whose faults were cleared. */
export async function loadSampleChecks({ services, stores }: AppDependencies): Promise<void> {
  const nowMs = services.clock.now();
  const bike = stores.bikes.getState().records[0];
  const samples: CheckOptions[] = [
    {
      id: 'sample-check-1',
      timeMs: nowMs - 3 * DAY_MS,
      faults: { chain: 'Sample note: skips in third gear' },
    },
    { id: 'sample-check-2', timeMs: nowMs - 34 * DAY_MS },
    {
      id: 'sample-check-3',
      timeMs: nowMs - 71 * DAY_MS,
      faults: { tyres: 'Sample note: slow puncture at the rear', headlamp: '' },
    },
  ];
  for (const sample of samples) await stores.checks.save(createSampleCheck({ ...sample, bike }));
}
