import { MAX_REPLY_BYTES } from '@/logic/registryReply';

import { generateNationwideShops, SAMPLE_SHOPS } from './sampleShops';

const NATIONWIDE_SHOP_COUNT = 15_000;

/** The response body of each mode that answers with status 200. */
const BODY_FACTORIES = {
  fixed: () => JSON.stringify(SAMPLE_SHOPS),
  nationwide: () => JSON.stringify(generateNationwideShops(NATIONWIDE_SHOP_COUNT)),
  empty: () => '[]',
  badRecord: () => JSON.stringify([{ id: 'sample-bad', lat: 'north' }, ...SAMPLE_SHOPS]),
  malformed: () => '<!doctype html><title>Under maintenance</title>',
  oversized: () => JSON.stringify(SAMPLE_SHOPS).padEnd(MAX_REPLY_BYTES + 1),
};

type BodyMode = keyof typeof BODY_FACTORIES;

export type RegistryMode = BodyMode | 'timeout' | 'serverError';

export const REGISTRY_MODES = [
  ...Object.keys(BODY_FACTORIES),
  'timeout',
  'serverError',
] as RegistryMode[];

export function createReplyBody(mode: BodyMode): string {
  return BODY_FACTORIES[mode]();
}
