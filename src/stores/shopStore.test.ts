import { MAX_FIELD_LENGTHS } from '@/logic/registryReply';

import { generateNationwideShops, SAMPLE_SHOPS } from '../../dev/registry/sampleShops';
import { launchStores } from '../../tests/support/launchStores';
import { selectOrigin } from './shopStore';

const KOBE = {
  code: '281000',
  name: { ja: '神戸市', en: 'Kobe' },
  prefectureName: { ja: '兵庫県', en: 'Hyogo' },
  lat: 34.69,
  lon: 135.2,
};

async function launchWithCache(shops = SAMPLE_SHOPS) {
  const app = await launchStores();
  jest.spyOn(app.services.shopRegistry, 'fetchShops').mockResolvedValueOnce(shops);
  const cache = await app.stores.shops.refresh();
  return { ...app, cache };
}

async function loadAfterRelaunch(app) {
  const { stores } = await app.relaunch();
  await stores.shops.load();
  return stores.shops;
}

function listChunkKeys({ keyValueStore }) {
  return [...keyValueStore.values.keys()].filter((key) => key.startsWith('shops/chunks/'));
}

/**
 * Refreshes to `shops`, and ends the process after `writeCount` writes, where removing one key
 * counts as a write.
 */
async function refreshUntilKilled({ services }, shops, writeCount) {
  let reportKill;
  const kill = new Promise((resolve) => (reportKill = resolve));
  let remainingCount = writeCount;

  function runUnlessKilled(write) {
    remainingCount -= 1;
    if (remainingCount >= 0) return write();
    reportKill();
    return new Promise(() => {});
  }

  const keyValueStore = {
    ...services.keyValueStore,
    set: (key, value) => runUnlessKilled(() => services.keyValueStore.set(key, value)),
    async removeMany(keys) {
      for (const key of keys) await runUnlessKilled(() => services.keyValueStore.removeMany([key]));
    },
  };
  const shopRegistry = { fetchShops: async () => shops };
  const { stores } = await launchStores({ ...services, keyValueStore, shopRegistry });
  await Promise.race([stores.shops.refresh(), kill]);
}

describe('shop cache', () => {
  it('is not read at launch', async () => {
    const { stores } = await (await launchWithCache()).relaunch();

    expect(stores.shops.getState().cache).toBeNull();
  });

  it('survives a restart with its date', async () => {
    const shops = await loadAfterRelaunch(await launchWithCache());

    expect(shops.getState().cache).toEqual({
      fetchedAt: '2027-01-11T00:00:00.000Z',
      shops: SAMPLE_SHOPS,
    });
  });

  it.each(['empty', 'malformed', 'oversized', 'serverError'])(
    'is kept when the registry is in mode %s',
    async (mode) => {
      const app = await launchWithCache();
      app.services.shopRegistry.mode = mode;

      await expect(app.stores.shops.refresh()).rejects.toMatchObject({ failure: mode });

      expect((await loadAfterRelaunch(app)).getState().cache).toEqual(app.cache);
    },
  );

  it('removes the chunks of a killed refresh at the next refresh', async () => {
    const app = await launchWithCache();
    await refreshUntilKilled(app, generateNationwideShops(900), 3);

    await (await loadAfterRelaunch(app)).refresh();

    expect(listChunkKeys(app.services)).toHaveLength(1);
  });

  it('stores no value over 1 MB, even with the longest fields', async () => {
    const longestFields = Object.fromEntries(
      Object.entries(MAX_FIELD_LENGTHS).map(([field, length]) => [field, '\u0001'.repeat(length)]),
    );
    const shops = generateNationwideShops(600).map((shop) => ({ ...shop, ...longestFields }));

    const { services } = await launchWithCache(shops);

    const values = [...services.keyValueStore.values.values()];
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  });

  it('is not loaded in part when a chunk is damaged', async () => {
    const app = await launchWithCache(generateNationwideShops(600));
    app.services.keyValueStore.values.set(listChunkKeys(app.services)[1], '[{"id":');

    expect((await loadAfterRelaunch(app)).getState().cache).toBeNull();
  });

  it('reports a failed read instead of an empty cache', async () => {
    const { services, stores } = await launchStores();
    services.keyValueStore.isLocked = true;

    await stores.shops.load();

    expect(stores.shops.getState().loadStatus).toBe('failed');
  });
});

describe('origin of the distances', () => {
  it('is the searched municipality although the rider has a position', async () => {
    const { shops } = (await launchStores()).stores;

    await shops.selectMunicipality(KOBE);
    await shops.locateRider();

    expect(selectOrigin(shops.getState())).toEqual(KOBE);
  });

  it('is the rider again after a restart', async () => {
    const app = await launchStores();
    await app.stores.shops.selectMunicipality(KOBE);
    const shops = await loadAfterRelaunch(app);

    await shops.locateRider();

    expect(selectOrigin(shops.getState())).toMatchObject({ lat: 35.6464, lon: 139.6532 });
  });

  it('stays at the previous position when a new fix times out', async () => {
    const { services, stores } = await launchStores();
    await stores.shops.locateRider();
    services.location.position = null;

    await stores.shops.locateRider();

    expect(selectOrigin(stores.shops.getState())).toMatchObject({ lat: 35.6464 });
  });

  it('is cleared when location access is withdrawn', async () => {
    const { services, stores } = await launchStores();
    await stores.shops.locateRider();
    services.location.access = 'denied';

    await stores.shops.locateRider();

    expect(selectOrigin(stores.shops.getState())).toBeNull();
  });
});
