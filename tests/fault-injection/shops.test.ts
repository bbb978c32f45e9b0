import { DAY_MS } from '@/logic/time';

import { generateNationwideShops } from '../../dev/registry/sampleShops';
import { describeFaults } from './harness';

function refreshShops({ services, stores }, shopCount) {
  services.shopRegistry.fetchShops = async () => generateNationwideShops(shopCount);
  return stores.shops.refresh();
}

describeFaults('refreshing the shops', {
  async prepare(app) {
    await refreshShops(app, 300);
    app.services.clock.advance(8 * DAY_MS);
  },
  run: (app) => refreshShops(app, 600),
  async readState({ stores }) {
    await stores.shops.load();
    return stores.shops.getState().cache;
  },
  writeCount: 6,
});
