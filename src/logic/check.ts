import { z } from 'zod';

import type { Bike } from './bike';
import type { LocalizedText } from './language';
import { createId, idSchema, timestampSchema } from './record';

/** The checklist's order. An item's stored ID is its index here plus one, so never reorder. */
export const BIKE_PARTS = [
  'brakes',
  'tyres',
  'wheels',
  'handlebar',
  'saddle',
  'pedals',
  'chain',
  'headlamp',
  'reflectors',
  'bell',
  'frame',
] as const;

export const CHECK_ITEM_COUNT = BIKE_PARTS.length;
export const MAX_NOTE_LENGTH = 500;

const NO_RIDE_PARTS: readonly BikePart[] = ['brakes', 'tyres'];

const checkResultSchema = z.object({
  itemId: z.int(),
  status: z.enum(['unchecked', 'ok', 'repair']),
  note: z.string(),
});

const checkResultsSchema = z
  .array(checkResultSchema)
  .length(CHECK_ITEM_COUNT)
  .refine((results) => results.every(({ itemId }, index) => itemId === index + 1), {
    error: `itemId must run from 1 to ${CHECK_ITEM_COUNT} in order`,
  });

/** The check in progress. Its saved check takes the same `id`, which makes saving idempotent. */
export const checkDraftSchema = z.object({
  id: idSchema,
  /** Null until the rider chooses a bike. */
  bikeId: idSchema.nullable(),
  results: checkResultsSchema,
});

export const checkSessionSchema = z.object({
  id: idSchema,
  date: timestampSchema,
  /** A copy, so that the check stays readable after its bike is deleted. */
  bike: z.object({ id: idSchema, nickname: z.string() }).nullable(),
  results: checkResultsSchema,
  /** When the rider marked this check's faults as repaired. */
  repairedAt: timestampSchema.nullable(),
});

export type BikePart = (typeof BIKE_PARTS)[number];
export type CheckResult = z.infer<typeof checkResultSchema>;
export type CheckStatus = CheckResult['status'];
export type CheckDraft = z.infer<typeof checkDraftSchema>;
export type CheckSession = z.infer<typeof checkSessionSchema>;

export type CheckSummary = {
  /** `repaired`: every fault has been cleared. `partial`: no fault, but some items are unchecked. */
  verdict: 'repair' | 'repaired' | 'partial' | 'ok';
  openFaults: CheckResult[];
  okCount: number;
};

export type CheckPoint = {
  text: LocalizedText;
  /** Set when the point applies only to bikes with this equipment. */
  equipment?: 'childSeat' | 'eAssist';
};

export type CheckItem = { title: LocalizedText; points: readonly CheckPoint[] };

export function getBikePart(itemId: number): BikePart {
  const part = BIKE_PARTS[itemId - 1];
  if (!part) throw new RangeError(`itemId must be from 1 to ${CHECK_ITEM_COUNT}, got ${itemId}`);
  return part;
}

export function createCheckDraft(): CheckDraft {
  return {
    id: createId(),
    bikeId: null,
    results: BIKE_PARTS.map((_, index) => ({ itemId: index + 1, status: 'unchecked', note: '' })),
  };
}

export function createCheckSession(
  draft: CheckDraft,
  bike: Bike | null,
  date: string,
): CheckSession {
  return {
    id: draft.id,
    date,
    bike: bike && { id: bike.id, nickname: bike.nickname },
    results: draft.results.map((result) => ({ ...result, note: result.note.trim() })),
    repairedAt: null,
  };
}

/** Orders saved checks newest first. */
export function compareChecks(first: CheckSession, second: CheckSession): number {
  return Date.parse(second.date) - Date.parse(first.date);
}

export function filterByStatus(
  results: readonly CheckResult[],
  status: CheckStatus,
): CheckResult[] {
  return results.filter((result) => result.status === status);
}

export function countAnswers(results: readonly CheckResult[]): number {
  return results.length - filterByStatus(results, 'unchecked').length;
}

/** Returns the first unchecked item after `itemId`, wrapping around, or null if none is left. */
export function findNextUncheckedItemId(
  results: readonly CheckResult[],
  itemId = 0,
): number | null {
  const unchecked = filterByStatus(results, 'unchecked');
  return (unchecked.find((result) => result.itemId > itemId) ?? unchecked[0])?.itemId ?? null;
}

/** Returns the chosen bike, else the most recently checked one, else the first. */
export function resolveDraftBike(
  draft: CheckDraft,
  bikes: readonly Bike[],
  checksNewestFirst: readonly CheckSession[],
): Bike | null {
  const findBike = (id?: string | null): Bike | undefined => bikes.find((bike) => bike.id === id);
  return findBike(draft.bikeId) ?? findBike(checksNewestFirst[0]?.bike?.id) ?? bikes[0] ?? null;
}

export function isUnsafeToRide(faults: readonly CheckResult[]): boolean {
  return faults.some((fault) => NO_RIDE_PARTS.includes(getBikePart(fault.itemId)));
}

function isItemInWorkingOrder(check: CheckSession, itemId: number): boolean {
  const status = check.results[itemId - 1]?.status;
  return status === 'ok' || (status === 'repair' && check.repairedAt !== null);
}

/**
 * Returns the faults of `check` that neither it nor a later check of the same bike has cleared.
 * A check saved before any bike was registered is cleared by a later check of any bike.
 */
export function findOpenFaults(
  check: CheckSession,
  allChecks: readonly CheckSession[],
): CheckResult[] {
  const faults = filterByStatus(check.results, 'repair');
  if (faults.length === 0) return faults;

  const laterChecks = allChecks.filter(
    (other) => other.date > check.date && (!check.bike || other.bike?.id === check.bike.id),
  );
  return faults.filter(
    ({ itemId }) => ![check, ...laterChecks].some((other) => isItemInWorkingOrder(other, itemId)),
  );
}

export function summarizeCheck(
  check: CheckSession,
  allChecks: readonly CheckSession[],
): CheckSummary {
  const openFaults = findOpenFaults(check, allChecks);
  const okCount = filterByStatus(check.results, 'ok').length;
  const counts = { openFaults, okCount };
  if (openFaults.length > 0) return { verdict: 'repair', ...counts };
  if (filterByStatus(check.results, 'repair').length > 0) return { verdict: 'repaired', ...counts };
  return { verdict: okCount === CHECK_ITEM_COUNT ? 'ok' : 'partial', ...counts };
}
