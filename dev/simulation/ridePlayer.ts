import { SECOND_MS } from '@/logic/time';
import type { Stores } from '@/stores/createStores';

import type { PreviewServices } from '../preview/services';
import { RIDE_PROFILES, type RideProfileName } from './rideProfiles';
import { createRider } from './rider';

export type RidePlayer = {
  profileName: RideProfileName;
  /** Simulated seconds per real second. */
  playbackRate: number;
  /** Plays `durationSec` of the ride at once. */
  skip(durationSec: number): Promise<void>;
};

/** Stands in for the location task: feeds the recorder one fix per simulated second. */
export function createRidePlayer(
  { clock, location }: PreviewServices,
  { rideRecorder }: Stores,
): RidePlayer {
  const rider = createRider();
  let elapsedSec = 0;

  async function playSecond(): Promise<void> {
    const conditions = RIDE_PROFILES[player.profileName](elapsedSec);
    elapsedSec += 1;
    rider.move(conditions.speedKmh, 1);
    const fix = location.access === 'granted' && rider.getFix(conditions, clock.now());
    await rideRecorder.handleFixes(fix ? [fix] : []);
  }

  const player: RidePlayer = {
    profileName: 'city',
    playbackRate: 1,
    async skip(durationSec) {
      for (let count = 0; count < durationSec && location.isTracking; count += 1) {
        clock.skip(SECOND_MS);
        await playSecond();
      }
    },
  };

  async function playRealSecond(): Promise<void> {
    if (!location.isTracking) elapsedSec = 0;
    else if (player.playbackRate > 0)
      await playSecond().then(() => player.skip(player.playbackRate - 1));
  }
  setInterval(playRealSecond, SECOND_MS);

  return player;
}
