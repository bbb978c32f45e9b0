import fc from 'fast-check';

import { decodeTrack, encodedTrackSchema, encodeTrack } from './trackCodec';

const START_MS = Date.parse('2027-01-11T00:00:00.123Z');

const pointArbitrary = fc.record({
  timestampMs: fc.nat(10_000_000).map((tenths) => START_MS + tenths * 100),
  lat: fc.integer({ min: -9e6, max: 9e6 }).map((units) => units / 1e5),
  lon: fc.integer({ min: -18e6, max: 18e6 }).map((units) => units / 1e5),
  accuracyM: fc.nat(30),
  speedKmh: fc.nat(3000).map((units) => units / 10),
  segmentIndex: fc.nat(100),
});

it('round-trips any track at the stored resolution', () => {
  const property = fc.property(fc.array(pointArbitrary), (points) => {
    const storedTrack = encodedTrackSchema.parse(JSON.parse(JSON.stringify(encodeTrack(points))));

    expect(decodeTrack(storedTrack)).toEqual(points);
  });

  fc.assert(property, { seed: 20270111 });
});
