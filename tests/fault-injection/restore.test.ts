import { range } from 'es-toolkit/math';

import { MAX_RIDE_COUNT } from '@/logic/ride';

import { exportBackup, restoreBackup } from '../support/backup';
import { launchStores } from '../support/launchStores';
import { addRides, launchFullPhone } from '../support/phoneData';
import { describeFaults } from './harness';

let fullBackup;
let twoRideBackup;

beforeAll(async () => {
  fullBackup = await exportBackup(await launchFullPhone());

  const app = await launchStores();
  await addRides(app, range(2));
  await app.stores.settings.update({ weightKg: 72 });
  twoRideBackup = await exportBackup(app);
});

const restoreEverything = (app) => restoreBackup(app, fullBackup);
const restoreWithEviction = (app) =>
  restoreBackup(app, twoRideBackup, { shouldEvictRides: true, shouldReplaceSettings: true });

describeFaults('restoring onto an empty phone', {
  run: restoreEverything,
  retry: restoreEverything,
  writeCount: 32,
});

describeFaults('restoring with eviction and replaced settings', {
  async prepare(app) {
    await addRides(app, range(2, MAX_RIDE_COUNT + 2));
    await app.stores.settings.update({ weightKg: 55 });
  },
  run: restoreWithEviction,
  retry: restoreWithEviction,
  writeCount: 14,
});
