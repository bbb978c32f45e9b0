import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { formatDuration, formatKm } from '@/i18n/format';
import type { Ride } from '@/logic/ride';
import { computePeriodTotals, getPeriod, getRideDay, type PeriodUnit } from '@/logic/rideTotals';
import { spacing } from '@/theme/tokens';

import { DistanceChart } from './DistanceChart';
import { StatRow } from './StatRow';

type Props = {
  /** Newest first. */
  rides: readonly Ride[];
};

const PERIOD_UNITS: readonly PeriodUnit[] = ['week', 'month'];

/** The totals and chart of one week or month, from the oldest ride's to the current one. */
export function PeriodTotalsCard({ rides }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);

  const period = getPeriod(unit, today, offset);
  const totals = computePeriodTotals(rides, period);
  const oldestRide = rides.at(-1);
  const hasEarlierRide = oldestRide !== undefined && getRideDay(oldestRide) < period.firstDay;

  function selectUnit(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    setOffset(0);
  }

  function formatTitle(): string {
    if (offset === 0) return t(`history.totals.${unit}.current`);
    if (unit === 'month') return formatCalendarDate(period.firstDay, 'yearMonth');
    return t('history.totals.range', {
      firstDay: formatCalendarDate(period.firstDay, 'monthDay'),
      lastDay: formatCalendarDate(period.lastDay, 'monthDay'),
    });
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('history.totals.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`history.totals.${value}.name`) }))}
        selectedValue={unit}
        onSelect={selectUnit}
      />
      <Card variant="pastel" style={styles.card}>
        <View style={styles.navigation}>
          <IconButton
            icon="chevron-back"
            variant="accent"
            accessibilityLabel={t(`history.totals.${unit}.previous`)}
            isDisabled={!hasEarlierRide}
            onPress={() => setOffset(offset - 1)}
          />
          <View aria-live="polite" style={styles.title}>
            <AppText role="heading" variant="heading" isCentered>
              {formatTitle()}
            </AppText>
            <AppText variant="label" tone="secondary" isCentered>
              {t('history.totals.rideCount', { count: totals.rideCount })}
            </AppText>
          </View>
          <IconButton
            icon="chevron-forward"
            variant="accent"
            accessibilityLabel={t(`history.totals.${unit}.next`)}
            isDisabled={offset === 0}
            onPress={() => setOffset(offset + 1)}
          />
        </View>
        <StatRow
          isCentered
          stats={[
            { value: formatKm(totals.distanceM), label: t('history.stats.km') },
            { value: formatDuration(totals.durationSec), label: t('history.stats.time') },
            { value: totals.kcal.toFixed(0), label: t('history.stats.kcal') },
          ]}
        />
        <DistanceChart unit={unit} days={totals.days} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  navigation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
