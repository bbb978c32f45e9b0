import { compact } from 'es-toolkit/array';
import type { i18n as I18n, TFunction } from 'i18next';

import type { Accident, Incident, Theft } from '@/logic/incident';
import type { Language } from '@/logic/language';

import { formatLocalDateTime } from './formatIncident';

function composeAccidentStatement(accident: Accident, t: TFunction, language: Language): string[] {
  const time = formatLocalDateTime(accident.occurredAt, language);
  const location = accident.location.trim();
  return compact([
    t('incidents.statement.accident'),
    time && t('incidents.statement.occurredAt', { time }),
    location && t('incidents.statement.occurredIn', { location }),
  ]);
}

function composeTheftStatement(theft: Theft, t: TFunction, language: Language): string[] {
  const parkedAt = formatLocalDateTime(theft.parkedAt, language);
  const discoveredAt = formatLocalDateTime(theft.discoveredAt, language);
  const location = theft.location.trim();
  const reportNo = theft.reportNo.normalize('NFKC').trim();
  return compact([
    t(reportNo ? 'incidents.statement.reportedTheft' : 'incidents.statement.theft'),
    parkedAt && t('incidents.statement.parkedAt', { time: parkedAt }),
    location && t('incidents.statement.parkedIn', { location }),
    theft.lockStatus && t(`incidents.statement.${theft.lockStatus}`),
    discoveredAt && t('incidents.statement.discoveredAt', { time: discoveredAt }),
    reportNo && t('incidents.statement.reportNo', { reportNo }),
  ]);
}

/** Returns the sentences to show an officer, in `language`. An empty field adds no sentence. */
export function composeStatement(incident: Incident, i18n: I18n, language: Language): string[] {
  const t = i18n.getFixedT(language);
  return incident.kind === 'accident'
    ? composeAccidentStatement(incident, t, language)
    : composeTheftStatement(incident, t, language);
}
