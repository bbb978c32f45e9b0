import { xor } from 'es-toolkit/array';
import { z } from 'zod';

import { bikeDetailsSchema } from './bike';
import { photoNameSchema } from './photo';
import { createId, idSchema, timestampSchema } from './record';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp, toWallClock } from './time';

export const LOCK_STATUSES = ['locked', 'unlocked', 'unknown'] as const;

/** A wall-clock time as YYYY-MM-DDTHH:mm, which no time zone shifts. */
const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).regex(/\d$/);

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().positive().nullable(),
  recordedAt: timestampSchema,
});

/** A copy of a bike's details, which outlives the bike. */
export const bikeSnapshotSchema = bikeDetailsSchema.extend({ id: idSchema });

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
  photoNames: z.array(photoNameSchema),
});

const accidentSchema = commonSchema.extend({
  kind: z.literal('accident'),
  occurredAt: localDateTimeSchema.nullable(),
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
  parkedAt: localDateTimeSchema.nullable(),
  discoveredAt: localDateTimeSchema.nullable(),
  lockStatus: z.enum(LOCK_STATUSES).nullable(),
});

export const incidentSchema = z.discriminatedUnion('kind', [accidentSchema, theftSchema]);

export type Incident = z.infer<typeof incidentSchema>;
export type IncidentKind = Incident['kind'];
export type Accident = z.infer<typeof accidentSchema>;
export type Theft = z.infer<typeof theftSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Witness = z.infer<typeof witnessSchema>;

/** How long after its creation an open incident counts as the one in progress. */
const ONGOING_DURATION_MS: Record<IncidentKind, number> = { accident: HOUR_MS, theft: 7 * DAY_MS };

const MAX_CURRENT_POSITION_AGE_MS = 5 * MINUTE_MS;

export function createIncident(
  kind: IncidentKind,
  nowMs: number,
  utcOffsetMinutes: number,
): Incident {
  const now = toWallClock(nowMs, utcOffsetMinutes)
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length);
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
    return { ...commonFields, kind, parkedAt: null, discoveredAt: now, lockStatus: null };
  }
  const otherParty = { name: '', phone: '', address: '', numberPlate: '', insurer: '' };
  return { ...commonFields, kind, occurredAt: now, position: null, otherParty, witnesses: [] };
}

/** Returns whether opening the guide at `nowMs` resumes `incident` instead of creating another. */
export function isIncidentOngoing(incident: Incident, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(incident.createdAt);
  return !incident.closed && ageMs < ONGOING_DURATION_MS[incident.kind];
}

/** Returns whether the rider has ticked or entered nothing, as after only reading the guide. */
export function isIncidentBlank(incident: Incident): boolean {
  const { stepsDone, photoNames, location, policeStation, reportNo, notes } = incident;
  const commonValues = [stepsDone, photoNames, location, policeStation, reportNo, notes];
  const kindValues =
    incident.kind === 'accident'
      ? [incident.witnesses, ...Object.values(incident.otherParty)]
      : [incident.parkedAt, incident.lockStatus];
  return [...commonValues, ...kindValues].every((value) => value === null || value.length === 0);
}

/** Returns whether `position` is recent enough to present as where the rider is. */
export function isPositionCurrent(position: Position, nowMs: number): boolean {
  return nowMs - Date.parse(position.recordedAt) <= MAX_CURRENT_POSITION_AGE_MS;
}

export function isDiscoveryBeforeParking({ parkedAt, discoveredAt }: Theft): boolean {
  return parkedAt !== null && discoveredAt !== null && discoveredAt < parkedAt;
}

export function toggleStep(stepsDone: readonly number[], stepId: number): number[] {
  return xor(stepsDone, [stepId]);
}

export function getIncidentPhotoNames(incident: Incident): string[] {
  return incident.photoNames;
}
