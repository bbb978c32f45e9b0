import { chunk } from 'es-toolkit/array';
import { z } from 'zod';

import { type Municipality, municipalitySchema } from '@/logic/municipality';
import { type ShopCache, shopSchema } from '@/logic/shop';

import type { Database } from './database';
import { createValueStorage, type ValueStorage } from './valueStorage';

const MANIFEST_KEY = 'shops/manifest';
const CHUNK_KEY_PREFIX = 'shops/chunks/';
const LAST_MUNICIPALITY_KEY = 'shops/place';

/** Keeps a value under 1 MB even with `MAX_FIELD_LENGTHS` six-byte JSON escapes in every shop. */
const SHOPS_PER_CHUNK = 250;

const manifestSchema = z.object({
  fetchedAt: z.iso.datetime(),
  generation: z.int(),
  chunkKeys: z.array(z.string()),
});
const chunkSchema = z.array(shopSchema);

type ShopCacheStorage = {
  /** Returns null when there is no cache or a part of it is damaged. */
  load(): Promise<ShopCache | null>;
  /** Replaces the cache atomically. */
  save(cache: ShopCache): Promise<void>;
};

/**
 * The shops are split over many values. Each save writes a new generation of them beside the
 * current one, and commits it by writing the manifest.
 */
export function createShopCacheStorage(database: Database): ShopCacheStorage {
  const manifestStorage = createValueStorage(database, MANIFEST_KEY, manifestSchema);

  async function load(): Promise<ShopCache | null> {
    const manifest = await manifestStorage.load();
    if (!manifest) return null;
    const chunks = await database.readMany(manifest.chunkKeys, chunkSchema);
    if (chunks.length < manifest.chunkKeys.length) return null;
    return { fetchedAt: manifest.fetchedAt, shops: chunks.flat() };
  }

  async function save({ fetchedAt, shops }: ShopCache): Promise<void> {
    const generation = ((await manifestStorage.load())?.generation ?? 0) + 1;
    const chunkKeys: string[] = [];
    for (const [index, chunkShops] of chunk(shops, SHOPS_PER_CHUNK).entries()) {
      const key = `${CHUNK_KEY_PREFIX}${generation}/${index}`;
      await database.write(key, chunkShops);
      chunkKeys.push(key);
    }
    await manifestStorage.save({ fetchedAt, generation, chunkKeys });

    // This also removes the chunks of any interrupted save.
    const storedKeys = await database.listKeys(CHUNK_KEY_PREFIX);
    await database.remove(storedKeys.filter((key) => !chunkKeys.includes(key)));
  }

  return { load, save };
}

/** The municipality that the rider last searched for. */
export function createLastMunicipalityStorage(database: Database): ValueStorage<Municipality> {
  return createValueStorage(database, LAST_MUNICIPALITY_KEY, municipalitySchema);
}
