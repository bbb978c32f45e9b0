import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';

import type { Language, LocalizedText } from '@/logic/language';

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  dateTime: { en: 'd MMM yyyy, HH:mm', ja: 'yyyy年M月d日 HH:mm' },
  monthDay: { en: 'd MMM', ja: 'M月d日' },
  weekdayMonthDay: { en: 'EEE d MMM', ja: 'M月d日(E)' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  month: { en: 'MMM', ja: 'M月' },
  weekday: { en: 'EEEE', ja: 'EEEE' },
  shortWeekday: { en: 'EEE', ja: 'E' },
  time: { en: 'HH:mm', ja: 'HH:mm' },
} satisfies Record<string, LocalizedText>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a date from `toWallClock`. */
export function formatDate(wallClock: Date, style: DateStyle, language: Language): string {
  return format(wallClock, DATE_PATTERNS[style][language], {
    locale: language === 'ja' ? ja : enGB,
  });
}

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `distanceM` as a number of kilometres, without the unit. */
export function formatKm(distanceM: number, fractionDigits = 1): string {
  return (distanceM / 1000).toFixed(fractionDigits);
}
