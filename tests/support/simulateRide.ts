import { createRider } from '../../dev/simulation/rider';

const STRAIGHT_ROAD_HEADINGS = [0];
const ridersByClock = new WeakMap();

/** Returns one fix a second for `durationSec`, both ends included, starting at the clock's time. */
export function createFixes({ clock }, { speedKmh, durationSec, accuracyM = 5 }) {
  if (!ridersByClock.has(clock)) ridersByClock.set(clock, createRider(STRAIGHT_ROAD_HEADINGS));
  const rider = ridersByClock.get(clock);
  return Array.from({ length: durationSec + 1 }, (_, elapsedSec) => {
    if (elapsedSec > 0) rider.move(speedKmh, 1);
    return rider.getFix({ speedKmh, accuracyM }, clock.now() + elapsedSec * 1000);
  });
}

/** Delivers each fix to the recorder on time, as the location task does. */
export async function simulateRide({ services, stores }, conditions) {
  for (const fix of createFixes(services, conditions)) {
    services.clock.setTime(fix.timestampMs);
    await stores.rideRecorder.handleFixes([fix]);
  }
}
