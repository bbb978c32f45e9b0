import type { TFunction } from 'i18next';

import { formatDate } from '@/i18n/format';
import type { Position } from '@/logic/incident';
import type { Language } from '@/logic/language';
import { toWallClock } from '@/logic/time';

/** About one metre of latitude. */
const COORDINATE_FRACTION_DIGITS = 5;

/** Formats a YYYY-MM-DDTHH:mm value; returns an empty string for null. */
export function formatLocalDateTime(value: string | null, language: Language): string {
  return value ? formatDate(toWallClock(`${value}Z`, 0), 'dateTime', language) : '';
}

/** Returns the latitude and the longitude, each named by its hemisphere for reading aloud. */
export function formatCoordinates({ lat, lon }: Position, t: TFunction): [string, string] {
  const formatDegrees = (degrees: number): string =>
    Math.abs(degrees).toFixed(COORDINATE_FRACTION_DIGITS);
  return [
    t(`incidents.position.${lat < 0 ? 'south' : 'north'}`, { degrees: formatDegrees(lat) }),
    t(`incidents.position.${lon < 0 ? 'west' : 'east'}`, { degrees: formatDegrees(lon) }),
  ];
}

export function formatAccuracy({ accuracyM }: Position, t: TFunction): string {
  if (accuracyM === null) return t('incidents.position.unknownAccuracy');
  return t('incidents.position.accuracy', { accuracyM: Math.ceil(accuracyM) });
}
