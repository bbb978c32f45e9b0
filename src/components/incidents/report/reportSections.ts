import type { i18n as I18n, TFunction } from 'i18next';

import type { incidents as messages } from '@/i18n/en/incidents';
import { formatDate } from '@/i18n/format';
import { type BikeDetails, formatMakerAndModel } from '@/logic/bike';
import { formatBilingualColour } from '@/logic/bikeColour';
import type { Accident, Incident, Theft } from '@/logic/incident';
import type { Language, LocalizedText } from '@/logic/language';
import { formatPhoneNumber } from '@/logic/phoneNumber';
import { toWallClock } from '@/logic/time';

import { formatAccuracy, formatCoordinates, formatLocalDateTime } from '../formatIncident';

/** `value` is a string where it is the rider's own text, which is not translated. */
export type ReportRow = { label: LocalizedText; value: LocalizedText | string };

type ReportSection = { title: LocalizedText; rows: ReportRow[] };

type FieldName = Exclude<keyof typeof messages.fields, 'witnessName' | 'witnessPhone'>;
type SectionName = keyof typeof messages.sections;
type FieldValues = Partial<Record<FieldName, ReportRow['value'] | null>>;

/** Returns the result of `format` in both languages. */
export function localizeText(
  i18n: I18n,
  format: (t: TFunction, language: Language) => string,
): LocalizedText {
  return { ja: format(i18n.getFixedT('ja'), 'ja'), en: format(i18n.getFixedT('en'), 'en') };
}

function localizeDateTime(value: string | null): LocalizedText | null {
  if (!value) return null;
  return { ja: formatLocalDateTime(value, 'ja'), en: formatLocalDateTime(value, 'en') };
}

function localizeDate(calendarDate: string | null): LocalizedText | null {
  if (!calendarDate) return null;
  const wallClock = toWallClock(calendarDate, 0);
  return { ja: formatDate(wallClock, 'date', 'ja'), en: formatDate(wallClock, 'date', 'en') };
}

function createSection(i18n: I18n, name: SectionName, values: FieldValues): ReportSection {
  return {
    title: localizeText(i18n, (t) => t(`incidents.sections.${name}`)),
    rows: Object.entries(values).map(([field, value]) => ({
      label: localizeText(i18n, (t) => t(`incidents.fields.${field as FieldName}`)),
      value: value ?? '',
    })),
  };
}

function createAccidentSections(accident: Accident, i18n: I18n): ReportSection[] {
  const { position, otherParty, witnesses } = accident;
  return [
    createSection(i18n, 'summary', {
      occurredAt: localizeDateTime(accident.occurredAt),
      location: accident.location,
      position:
        position &&
        localizeText(i18n, (t) =>
          [...formatCoordinates(position, t), formatAccuracy(position, t)].join(' / '),
        ),
    }),
    createSection(i18n, 'otherParty', {
      ...otherParty,
      phone: formatPhoneNumber(otherParty.phone),
    }),
    {
      title: localizeText(i18n, (t) => t('incidents.sections.witnesses')),
      rows: witnesses.map(({ name, phone }, index) => ({
        label: localizeText(i18n, (t) => t('incidents.report.witness', { number: index + 1 })),
        value: `${name}\n${formatPhoneNumber(phone)}`.trim(),
      })),
    },
  ];
}

function createTheftSections(theft: Theft, i18n: I18n): ReportSection[] {
  const { lockStatus } = theft;
  return [
    createSection(i18n, 'summary', {
      parkedAt: localizeDateTime(theft.parkedAt),
      discoveredAt: localizeDateTime(theft.discoveredAt),
      location: theft.location,
      lockStatus: lockStatus && localizeText(i18n, (t) => t(`incidents.lockStatus.${lockStatus}`)),
    }),
  ];
}

function createBikeSections(bike: BikeDetails, i18n: I18n): ReportSection[] {
  return [
    createSection(i18n, 'bike', {
      makerAndModel: formatMakerAndModel(bike),
      colour: formatBilingualColour(bike.colour),
      antiTheftRegNo: bike.antiTheftRegNo,
      frameNo: bike.frameNo,
      purchaseDate: localizeDate(bike.purchaseDate),
    }),
    createSection(i18n, 'insurance', {
      ...bike.insurance,
      validUntil: localizeDate(bike.insurance.validUntil),
    }),
  ];
}

/** Returns the report's tables, without empty rows or empty tables. */
export function createReportSections(incident: Incident, i18n: I18n): ReportSection[] {
  const { policeStation, reportNo, bike } = incident;
  const sections = [
    ...(incident.kind === 'accident'
      ? createAccidentSections(incident, i18n)
      : createTheftSections(incident, i18n)),
    createSection(i18n, 'police', { policeStation, reportNo: reportNo.normalize('NFKC') }),
    ...(bike ? createBikeSections(bike, i18n) : []),
  ];
  const hasValue = ({ value }: ReportRow): boolean =>
    typeof value !== 'string' || value.trim() !== '';
  return sections
    .map((section) => ({ ...section, rows: section.rows.filter(hasValue) }))
    .filter(({ rows }) => rows.length > 0);
}
