import { maxBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatKm } from '@/i18n/format';
import type { DayDistance, PeriodUnit } from '@/logic/rideTotals';
import { colors, spacing } from '@/theme/tokens';

type Props = { unit: PeriodUnit; days: readonly DayDistance[] };

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 76;
const LABEL_WIDTH = 40;
const LABEL_HEIGHT = 20;
const MONTH_LABEL_INTERVAL_DAYS = 7;

/** One bar for each day, above a sentence that names the longest day. For a pastel card. */
export function DistanceChart({ unit, days }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const riddenDays = days.filter(({ distanceM }) => distanceM > 0);
  const longestDay = maxBy(riddenDays, ({ distanceM }) => distanceM);

  function formatDayDistance({ day, distanceM }: DayDistance): string {
    const distance = t('history.distance', { km: formatKm(distanceM) });
    return `${formatCalendarDate(day, 'weekdayMonthDay')} ${distance}`;
  }

  function formatAxisLabel(day: string, index: number): string {
    if (unit === 'week') return formatCalendarDate(day, 'shortWeekday');
    return index % MONTH_LABEL_INTERVAL_DAYS === 0 ? String(index + 1) : '';
  }

  function getBarHeight(distanceM: number): number {
    const ratio = longestDay ? distanceM / longestDay.distanceM : 0;
    return Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={[t('history.totals.chart'), ...riddenDays.map(formatDayDistance)].join(', ')}
        style={styles.chart}
      >
        {days.map(({ day, distanceM }, index) => (
          <View key={day} style={styles.column}>
            {unit === 'week' && distanceM > 0 && (
              <AppText variant="label" isCentered allowFontScaling={false} style={styles.label}>
                {formatKm(distanceM, distanceM < 100_000 ? 1 : 0)}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                distanceM > 0 && styles.riddenBar,
                { height: getBarHeight(distanceM) },
              ]}
            />
            <AppText
              variant="caption"
              tone="secondary"
              isCentered
              allowFontScaling={false}
              style={styles.label}
            >
              {formatAxisLabel(day, index)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="secondary" isCentered>
        {longestDay
          ? t('history.totals.longestDay', {
              date: formatCalendarDate(longestDay.day, 'weekdayMonthDay'),
              km: formatKm(longestDay.distanceM),
            })
          : t('history.totals.noRides')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT + spacing.sm, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: '64%', borderRadius: 6, backgroundColor: colors.pastelTrack },
  riddenBar: { backgroundColor: colors.primary },
  // Wider than a month's column, so that a two-digit day stays on one line.
  label: { minWidth: LABEL_WIDTH, height: LABEL_HEIGHT },
});
