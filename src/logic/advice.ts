import { minBy } from 'es-toolkit/array';

import type { Bike } from './bike';
import { type CheckSession, findOpenFaults, isUnsafeToRide } from './check';
import { type Incident, isIncidentBlank } from './incident';
import { getInsuranceStatus } from './insurance';
import { toCalendarDate, toDayIndex } from './time';

const CHECK_INTERVAL_DAYS = 30;

export type Advice =
  | { kind: 'incident'; incident: Incident }
  | { kind: 'fault'; checkId: string; faultCount: number; isUnsafe: boolean }
  | { kind: 'insurance'; bikeId: string; validUntil: string; isExpired: boolean }
  | { kind: 'firstCheck' }
  | { kind: 'overdueCheck'; dayCount: number }
  /** `dayIndex` increases by one each day. */
  | { kind: 'tip'; dayIndex: number };

export type AdviceInput = {
  /** Newest first. */
  incidents: readonly Incident[];
  /** Newest first. */
  checks: readonly CheckSession[];
  bikes: readonly Bike[];
  /** A YYYY-MM-DD day at `utcOffsetMinutes`. */
  today: string;
  utcOffsetMinutes: number;
};

/** Reading a guide creates a blank incident, so a blank one counts only on its first day. */
function findIncidentAdvice(input: AdviceInput): Advice | undefined {
  const isCreatedToday = ({ createdAt }: Incident): boolean =>
    toCalendarDate(createdAt, input.utcOffsetMinutes) === input.today;
  const incident = input.incidents
    .filter(({ closed }) => !closed)
    .find((candidate) => !isIncidentBlank(candidate) || isCreatedToday(candidate));
  return incident && { kind: 'incident', incident };
}

/** Prefers a fault that makes riding unsafe, and ignores deleted bikes. */
function findFaultAdvice({ checks, bikes }: AdviceInput): Advice | undefined {
  const candidates = checks
    .filter((check) => !check.bike || bikes.some(({ id }) => id === check.bike?.id))
    .map((check) => {
      const faults = findOpenFaults(check, checks);
      return { checkId: check.id, faultCount: faults.length, isUnsafe: isUnsafeToRide(faults) };
    })
    .filter(({ faultCount }) => faultCount > 0);
  const candidate = candidates.find(({ isUnsafe }) => isUnsafe) ?? candidates[0];
  return candidate && { kind: 'fault', ...candidate };
}

/** Prefers the cover that ends first. */
function findInsuranceAdvice({ bikes, today }: AdviceInput): Advice | undefined {
  const candidates = bikes.flatMap(({ id, insurance }) => {
    const { validUntil } = insurance;
    const status = getInsuranceStatus(insurance, today);
    if (!validUntil || status === 'valid') return [];
    return { bikeId: id, validUntil, isExpired: status === 'expired' };
  });
  const candidate = minBy(candidates, ({ validUntil }) => toDayIndex(validUntil));
  return candidate && { kind: 'insurance', ...candidate };
}

function findCheckAdvice({ checks, today, utcOffsetMinutes }: AdviceInput): Advice | undefined {
  const [lastCheck] = checks;
  if (!lastCheck) return { kind: 'firstCheck' };
  const dayCount = toDayIndex(today) - toDayIndex(toCalendarDate(lastCheck.date, utcOffsetMinutes));
  return dayCount > CHECK_INTERVAL_DAYS ? { kind: 'overdueCheck', dayCount } : undefined;
}

/** Returns the one most useful thing to tell the rider. */
export function selectAdvice(input: AdviceInput): Advice {
  return (
    findIncidentAdvice(input) ??
    findFaultAdvice(input) ??
    findInsuranceAdvice(input) ??
    findCheckAdvice(input) ?? { kind: 'tip', dayIndex: toDayIndex(input.today) }
  );
}
