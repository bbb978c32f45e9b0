import { xor } from 'es-toolkit/array';
import { z } from 'zod';

import { bikeSchema } from './bike';
import { calendarDateSchema, createId, idSchema, timestampSchema } from './record';
import { DAY_MS, HOUR_MS, toTimestamp, toWallClock } from './time';

/** A wall-clock date and time. `time` is stored as typed, so it may be incomplete. */
const localDateTimeSchema = z.object({ date: calendarDateSchema.nullable(), time: z.string() });

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().positive().nullable(),
  recordedAt: timestampSchema,
});

/** A copy of a bike's details, which outlives the bike. */
export const bikeSnapshotSchema = bikeSchema.pick({
  id: true,
  nickname: true,
  maker: true,
  model: true,
  colour: true,
  frameNo: true,
  antiTheftRegNo: true,
  purchaseDate: true,
  insurance: true,
});

const witnessSchema = z.object({ id: idSchema, name: z.string(), phone: z.string() });

const commonSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  stepsDone: z.array(z.int().positive()),
  closed: z.boolean(),
  bike: bikeSnapshotSchema.nullable(),
  location: z.string(),
  policeStation: z.string(),
  reportNo: z.string(),
  notes: z.string(),
  photoNames: z.array(z.string()),
});

const accidentSchema = commonSchema.extend({
  kind: z.literal('accident'),
  occurredAt: localDateTimeSchema,
  position: positionSchema.nullable(),
  otherParty: z.object({
    name: z.string(),
    phone: z.string(),
    address: z.string(),
    numberPlate: z.string(),
    insurer: z.string(),
  }),
  witnesses: z.array(witnessSchema),
});

const theftSchema = commonSchema.extend({
  kind: z.literal('theft'),
  parkedAt: localDateTimeSchema,
  discoveredAt: localDateTimeSchema,
  lockStatus: z.enum(['locked', 'unlocked', 'unknown']).nullable(),
});

export const incidentSchema = z.discriminatedUnion('kind', [accidentSchema, theftSchema]);

export type Incident = z.infer<typeof incidentSchema>;
export type IncidentKind = Incident['kind'];
export type Accident = z.infer<typeof accidentSchema>;
export type Theft = z.infer<typeof theftSchema>;
export type BikeSnapshot = z.infer<typeof bikeSnapshotSchema>;
export type LocalDateTime = z.infer<typeof localDateTimeSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Witness = z.infer<typeof witnessSchema>;

/** How long after its creation an open incident counts as the one in progress. */
const ONGOING_DURATION_MS: Record<IncidentKind, number> = { accident: HOUR_MS, theft: 7 * DAY_MS };

export function createIncident(
  kind: IncidentKind,
  nowMs: number,
  utcOffsetMinutes: number,
): Incident {
  const wallClock = toWallClock(nowMs, utcOffsetMinutes).toISOString();
  const now = { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
  const commonFields = {
    id: createId(),
    createdAt: toTimestamp(nowMs),
    stepsDone: [],
    closed: false,
    bike: null,
    location: '',
    policeStation: '',
    reportNo: '',
    notes: '',
    photoNames: [],
  };

  if (kind === 'theft') {
    const parkedAt = { date: null, time: '' };
    return { ...commonFields, kind, parkedAt, discoveredAt: now, lockStatus: null };
  }
  const otherParty = { name: '', phone: '', address: '', numberPlate: '', insurer: '' };
  return { ...commonFields, kind, occurredAt: now, position: null, otherParty, witnesses: [] };
}

/** Returns whether opening the guide at `nowMs` resumes `incident` instead of creating another. */
export function isIncidentOngoing(incident: Incident, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(incident.createdAt);
  return !incident.closed && ageMs < ONGOING_DURATION_MS[incident.kind];
}

export function toggleStep(stepsDone: readonly number[], stepId: number): number[] {
  return xor(stepsDone, [stepId]);
}

export function getIncidentPhotoNames(incident: Incident): string[] {
  return incident.photoNames;
}
