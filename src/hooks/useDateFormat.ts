import { type DateStyle, formatDate } from '@/i18n/format';
import { toWallClock } from '@/logic/time';

import { useServices } from './appContext';
import { useLanguage } from './useLanguage';

type DateFormat = {
  /** Formats an instant at `utcOffsetMinutes`, which defaults to the phone's offset. */
  formatInstant(time: number | string, style: DateStyle, utcOffsetMinutes?: number): string;
  /** Formats a YYYY-MM-DD day, which no time zone shifts. */
  formatCalendarDate(calendarDate: string, style?: DateStyle): string;
};

export function useDateFormat(): DateFormat {
  const { clock } = useServices();
  const language = useLanguage();

  return {
    formatInstant(time, style, utcOffsetMinutes) {
      const offset = utcOffsetMinutes ?? clock.getUtcOffsetMinutes(new Date(time).getTime());
      return formatDate(toWallClock(time, offset), style, language);
    },
    formatCalendarDate: (calendarDate, style = 'date') =>
      formatDate(toWallClock(calendarDate, 0), style, language),
  };
}
