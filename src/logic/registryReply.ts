import { chunk, uniqBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import type { Shop } from './shop';

export const MAX_REPLY_BYTES = 10_000_000;
export const MAX_SHOP_COUNT = 30_000;
/** Records validated between two yields to the event loop: under one frame of work. */
const VALIDATION_BATCH_SIZE = 300;

/** In characters. The cache's chunk size relies on these limits. */
export const MAX_FIELD_LENGTHS = { id: 64, name: 100, address: 200, phone: 32, hours: 200 };

export type RegistryFailure =
  'unreachable' | 'timeout' | 'serverError' | 'malformed' | 'empty' | 'oversized';

export class RegistryError extends Error {
  readonly failure: RegistryFailure;

  constructor(failure: RegistryFailure, options?: ErrorOptions) {
    super(`Shop registry request failed: ${failure}`, options);
    this.failure = failure;
  }
}

/** Converts full-width digits and half-width kana, but keeps the full-width tilde of a range. */
function normalizeWidth(text: string): string {
  return text.normalize('NFKC').replaceAll('~', '～');
}

const textSchema = z
  .union([z.string(), z.number()])
  .transform((value) => normalizeWidth(String(value)).trim());

function createRequiredTextSchema(maxLength: number): z.ZodType<string> {
  return textSchema.pipe(z.string().min(1).max(maxLength));
}

/** A missing or invalid value becomes empty text, so that the rest of the record is kept. */
function createOptionalTextSchema(maxLength: number): z.ZodType<string> {
  return textSchema.pipe(z.string().max(maxLength)).catch('');
}

function createDegreesSchema(min: number, max: number): z.ZodType<number> {
  return z.union([z.number(), textSchema.transform(Number)]).pipe(z.number().min(min).max(max));
}

const recordSchema = z.object({
  id: createRequiredTextSchema(MAX_FIELD_LENGTHS.id),
  name: createRequiredTextSchema(MAX_FIELD_LENGTHS.name),
  address: createOptionalTextSchema(MAX_FIELD_LENGTHS.address),
  phone: createOptionalTextSchema(MAX_FIELD_LENGTHS.phone),
  hours: createOptionalTextSchema(MAX_FIELD_LENGTHS.hours),
  // Japan's extent, which rejects zeros and swapped coordinates.
  lat: createDegreesSchema(20, 46),
  lon: createDegreesSchema(122, 154),
});

/**
 * Maps the registry's response `body` to shops, skipping malformed records and repeated IDs.
 * Rejects with a `RegistryError` unless at least one shop results. docs/shops.md has the format.
 */
export async function parseRegistryReply(body: string): Promise<Shop[]> {
  if (new TextEncoder().encode(body).length > MAX_REPLY_BYTES) throw new RegistryError('oversized');

  // `trim` removes a byte order mark, which `JSON.parse` rejects.
  const [syntaxError, records] = attempt((): unknown => JSON.parse(body.trim()));
  if (!Array.isArray(records)) throw new RegistryError('malformed', { cause: syntaxError });
  if (records.length === 0) throw new RegistryError('empty');
  if (records.length > MAX_SHOP_COUNT) throw new RegistryError('oversized');

  const shops: Shop[] = [];
  for (const [batchIndex, batch] of chunk(records, VALIDATION_BATCH_SIZE).entries()) {
    if (batchIndex > 0) await delay(0);
    shops.push(...batch.flatMap((record) => recordSchema.safeParse(record).data ?? []));
  }
  if (shops.length === 0) throw new RegistryError('malformed');
  return uniqBy(shops, (shop) => shop.id);
}
