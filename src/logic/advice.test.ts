import { createSampleBikes } from '../../dev/samples/bikes';
import { createSampleCheck } from '../../dev/samples/checks';
import { type AdviceInput, selectAdvice } from './advice';
import { createIncident } from './incident';
import { DAY_MS } from './time';

const NOW_MS = Date.parse('2027-01-11T00:00:00Z');
const [insuredBike, expiringBike] = createSampleBikes(NOW_MS);
const recentCheck = createSampleCheck({ id: 'recent', timeMs: NOW_MS });
const bellCheck = createSampleCheck({
  id: 'bell',
  timeMs: NOW_MS,
  bike: expiringBike,
  faults: { bell: '' },
});
const incident = createIncident('theft', NOW_MS, 540);

function getAdvice(overrides: Partial<AdviceInput>) {
  return selectAdvice({
    incidents: [],
    checks: [recentCheck],
    bikes: [],
    today: '2027-01-11',
    utcOffsetMinutes: 540,
    ...overrides,
  });
}

it('ranks an open incident above a fault', () => {
  const advice = getAdvice({ incidents: [incident], checks: [bellCheck], bikes: [expiringBike] });
  expect(advice).toEqual({ kind: 'incident', incident });
});

it('ignores a closed incident', () => {
  expect(getAdvice({ incidents: [{ ...incident, closed: true }] }).kind).toBe('tip');
});

it('ignores a blank incident from an earlier day', () => {
  expect(getAdvice({ incidents: [incident], today: '2027-01-12' }).kind).toBe('tip');
});

it('returns an incident with a ticked step from an earlier day', () => {
  const incidents = [{ ...incident, stepsDone: [1] }];
  expect(getAdvice({ incidents, today: '2027-01-12' }).kind).toBe('incident');
});

it('ranks a fault above expiring insurance', () => {
  const advice = getAdvice({ checks: [bellCheck], bikes: [expiringBike] });
  expect(advice).toMatchObject({ kind: 'fault', checkId: 'bell', faultCount: 1 });
});

it('ranks an older brake fault above a newer minor fault', () => {
  const brakeCheck = createSampleCheck({
    id: 'brakes',
    timeMs: NOW_MS - DAY_MS,
    bike: insuredBike,
    faults: { brakes: '' },
  });
  const advice = getAdvice({ checks: [bellCheck, brakeCheck], bikes: [insuredBike, expiringBike] });
  expect(advice).toMatchObject({ checkId: 'brakes', isUnsafe: true });
});

it('ignores the faults of a deleted bike', () => {
  expect(getAdvice({ checks: [bellCheck] }).kind).toBe('tip');
});

it('ranks expiring insurance above the first check', () => {
  const advice = getAdvice({ checks: [], bikes: [insuredBike, expiringBike] });
  expect(advice).toMatchObject({ kind: 'insurance', bikeId: expiringBike.id, isExpired: false });
});

it('ranks expired insurance above expiring insurance', () => {
  const insurance = { ...insuredBike.insurance, validUntil: '2027-01-10' };
  const advice = getAdvice({ bikes: [expiringBike, { ...insuredBike, insurance }] });
  expect(advice).toMatchObject({ bikeId: insuredBike.id, isExpired: true });
});

it('suggests a first check when none is saved', () => {
  expect(getAdvice({ checks: [] })).toEqual({ kind: 'firstCheck' });
});

it.each([
  ['2027-02-10', { kind: 'tip' }],
  ['2027-02-11', { kind: 'overdueCheck', dayCount: 31 }],
])('on %s, a check of 11 January gives %o', (today, expected) => {
  expect(getAdvice({ today })).toMatchObject(expected);
});

it('counts the age of a check from its local day', () => {
  const check = createSampleCheck({ id: 'a', timeMs: Date.parse('2027-01-11T07:00:00+09:00') });
  expect(getAdvice({ checks: [check], today: '2027-02-10' }).kind).toBe('tip');
});
