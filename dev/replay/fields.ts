import { z } from 'zod';

import { parseNumber } from '@/logic/numberInput';

const LATEST_TIME_MS = Date.parse('2100-01-01T00:00:00Z');
const EARLIEST_TIME_MS = Date.parse('1980-01-01T00:00:00Z');

export const FIELD_RANGES = {
  timestamp_ms: [EARLIEST_TIME_MS, LATEST_TIME_MS],
  latitude: [-90, 90],
  longitude: [-180, 180],
  accuracy_m: [-1e9, 1e9],
  speed_mps: [-1e9, 1e9],
} as const;

export type FieldName = keyof typeof FIELD_RANGES;

/** Parses the value of field `name`. `source` locates it in the error message. */
export function parseField(name: FieldName, text: string | undefined, source: string): number {
  const [min, max] = FIELD_RANGES[name];
  const value = parseNumber(text ?? '');
  if (value === null || value < min || value > max) {
    throw new Error(
      `${source}: ${name} must be a number from ${min} to ${max}, got ${JSON.stringify(text ?? '')}`,
    );
  }
  return value;
}

export function parseOptionalField(
  name: FieldName,
  text: string | undefined,
  source: string,
): number | null {
  return text?.trim() ? parseField(name, text, source) : null;
}

const isoTimeSchema = z.iso.datetime({ offset: true, local: true });

/** Parses an ISO 8601 time. Without an offset it is UTC, as GPX specifies. */
export function parseIsoTime(text: string, source: string): number {
  const time = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (!isoTimeSchema.safeParse(time).success)
    throw new Error(`${source}: expected an ISO 8601 time, got ${JSON.stringify(text)}`);
  return Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`);
}
