import fc from 'fast-check';

import { generateNationwideShops } from '../../dev/registry/sampleShops';
import { computeDistanceM } from './geo';
import { listNearestShops, MAX_LISTED_SHOP_COUNT } from './nearestShops';

const ORIGIN = { lat: 35.6464, lon: 139.6532 };

describe('listNearestShops', () => {
  it('equals the head of a full sort by distance, from anywhere in the world', () => {
    const shops = generateNationwideShops(2000);
    const origins = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(origins, (origin) => {
        const expectedDistances = shops
          .map((shop) => computeDistanceM(origin, shop))
          .sort((first, second) => first - second)
          .slice(0, MAX_LISTED_SHOP_COUNT);

        const distances = listNearestShops(shops, origin).map(({ distanceM }) => distanceM);

        expect(distances).toEqual(expectedDistances);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('lists every shop when there are fewer than the limit', () => {
    expect(listNearestShops(generateNationwideShops(3), ORIGIN)).toHaveLength(3);
  });

  it('keeps to the limit when many shops share one position', () => {
    const shops = generateNationwideShops(300).map((shop) => ({ ...shop, ...ORIGIN }));

    expect(listNearestShops(shops, ORIGIN)).toHaveLength(MAX_LISTED_SHOP_COUNT);
  });
});
