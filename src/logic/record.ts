import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';

/** Record IDs appear in storage keys, routes and file names, so they hold no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** An instant in ISO 8601 form, in UTC. Strings of this form sort chronologically. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A day without a time zone, as YYYY-MM-DD. */
export const calendarDateSchema = z.iso.date();

export function createId(): string {
  return nanoid();
}
