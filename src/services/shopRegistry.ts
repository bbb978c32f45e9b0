import type { Shop } from '@/logic/shop';

/** Covers the whole request, from connecting to the last byte. */
export const REGISTRY_TIMEOUT_MS = 10_000;

export type ShopRegistry = {
  /** Returns every certified shop in the country, at least one. Rejects with a `RegistryError`. */
  fetchShops(): Promise<Shop[]>;
};
