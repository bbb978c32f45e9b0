import { createSampleBikes } from '../../dev/samples/bikes';
import { createSampleCheck } from '../../dev/samples/checks';
import {
  checkSessionSchema,
  createCheckDraft,
  createCheckSession,
  findNextUncheckedItemId,
  findOpenFaults,
  isUnsafeToRide,
  resolveDraftBike,
  summarizeCheck,
} from './check';

const [commuter, shopper] = createSampleBikes(0);
const DATE = '2027-01-11T00:00:00.000Z';

function createDraft(okItemIds: number[]) {
  const draft = createCheckDraft();
  for (const result of draft.results) {
    if (okItemIds.includes(result.itemId)) result.status = 'ok';
  }
  return draft;
}

describe('findNextUncheckedItemId', () => {
  it('skips answered items', () => {
    expect(findNextUncheckedItemId(createDraft([3, 4]).results, 3)).toBe(5);
  });

  it('wraps around after the last item', () => {
    expect(findNextUncheckedItemId(createDraft([1, 11]).results, 11)).toBe(2);
  });

  it('returns null when every item is answered', () => {
    const { results } = createSampleCheck({ id: 'complete', timeMs: 0 });
    expect(findNextUncheckedItemId(results, 5)).toBeNull();
  });
});

describe('resolveDraftBike', () => {
  const bikes = [commuter, shopper];
  const shopperCheck = createSampleCheck({ id: 'last', timeMs: 0, bike: shopper });

  it('prefers the chosen bike', () => {
    const draft = { ...createCheckDraft(), bikeId: commuter.id };
    expect(resolveDraftBike(draft, bikes, [shopperCheck])).toBe(commuter);
  });

  it('defaults to the most recently checked bike', () => {
    expect(resolveDraftBike(createCheckDraft(), bikes, [shopperCheck])).toBe(shopper);
  });

  it('falls back to the first bike when the chosen one is deleted', () => {
    const draft = { ...createCheckDraft(), bikeId: 'deleted' };
    expect(resolveDraftBike(draft, bikes, [])).toBe(commuter);
  });
});

describe('findOpenFaults', () => {
  const faulty = createSampleCheck({ id: 'a', timeMs: 10, bike: commuter, faults: { bell: '' } });

  it('clears a fault that a later check of the same bike found OK', () => {
    const later = createSampleCheck({ id: 'b', timeMs: 20, bike: commuter });
    expect(findOpenFaults(faulty, [later, faulty])).toEqual([]);
  });

  it('clears a fault that is marked as repaired', () => {
    expect(findOpenFaults({ ...faulty, repairedAt: DATE }, [])).toEqual([]);
  });

  it('clears a repeated fault when the later check is marked as repaired', () => {
    const later = { ...faulty, id: 'b', date: DATE, repairedAt: DATE };
    expect(findOpenFaults(faulty, [later, faulty])).toEqual([]);
  });

  it('clears a fault saved without a bike through a later check of any bike', () => {
    const later = createSampleCheck({ id: 'b', timeMs: 20, bike: shopper });
    expect(findOpenFaults({ ...faulty, bike: null }, [later])).toEqual([]);
  });

  it.each([
    ['an earlier check', createSampleCheck({ id: 'b', timeMs: 5, bike: commuter })],
    ['a check of another bike', createSampleCheck({ id: 'b', timeMs: 20, bike: shopper })],
    ['a check that skipped the item', createCheckSession(createDraft([1]), commuter, DATE)],
  ])('keeps a fault open despite %s', (_, other) => {
    expect(findOpenFaults(faulty, [other, faulty])).toHaveLength(1);
  });
});

it.each([
  ['brakes', true],
  ['tyres', true],
  ['bell', false],
])('isUnsafeToRide for faulty %s is %s', (part, expected) => {
  const check = createSampleCheck({ id: 'a', timeMs: 0, faults: { [part]: '' } });
  expect(isUnsafeToRide(findOpenFaults(check, []))).toBe(expected);
});

it('summarises a check with unchecked items as partial', () => {
  const check = createCheckSession(createDraft([1, 2]), null, DATE);
  expect(summarizeCheck(check, [check])).toMatchObject({ verdict: 'partial', okCount: 2 });
});

it('rejects a saved check whose results are out of order', () => {
  const check = createSampleCheck({ id: 'a', timeMs: 0 });
  check.results.reverse();
  expect(checkSessionSchema.safeParse(check).success).toBe(false);
});
