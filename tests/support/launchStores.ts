import { createStores } from '@/stores/createStores';

import { createFakeServices, createRelaunchedServices } from '../../dev/fakes';

/** Launches the app without a screen. `relaunch` ends the process and launches it again. */
export async function launchStores(services = createFakeServices()) {
  const stores = createStores(services);
  await stores.launch.run();
  return { services, stores, relaunch: () => launchStores(createRelaunchedServices(services)) };
}
