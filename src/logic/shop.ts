import { z } from 'zod';

import { DAY_MS } from './time';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

/** `address`, `phone` and `hours` are empty when the registry does not give them. */
export const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  hours: z.string(),
  lat: z.number(),
  lon: z.number(),
});

export type Shop = z.infer<typeof shopSchema>;

export type ShopCache = { fetchedAt: string; shops: readonly Shop[] };

/** A `fetchedAt` far in the future, left by a wrong clock, is stale too. */
export function isCacheStale({ fetchedAt }: ShopCache, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(fetchedAt)) > MAX_CACHE_AGE_MS;
}
