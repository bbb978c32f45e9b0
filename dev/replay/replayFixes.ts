import type { Fix } from '@/logic/geo';
import type { Ride } from '@/logic/ride';
import type { Settings } from '@/logic/settings';
import { createStores } from '@/stores/createStores';

import { createFakeServices } from '../fakes';

/** Delivers `fixes` one by one to the app's recorder, and returns the ride that it saves. */
export async function replayFixes(
  fixes: readonly Fix[],
  startMs: number,
  settings: Partial<Settings>,
): Promise<Ride> {
  const services = createFakeServices();
  const stores = createStores(services);
  await stores.launch.run();
  await stores.settings.update(settings);

  services.clock.setTime(startMs);
  await stores.rideRecorder.start();
  for (const fix of fixes) {
    services.clock.setTime(fix.timestampMs);
    await stores.rideRecorder.handleFixes([fix]);
  }
  await stores.rideRecorder.stop();

  const [ride] = stores.rideHistory.getState().rides;
  if (!ride) throw new Error('the recorder saved no ride');
  return ride;
}
