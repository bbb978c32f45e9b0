import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { formatDuration, formatKm } from '@/i18n/format';
import type { Ride } from '@/logic/ride';
import { getRideDay } from '@/logic/rideTotals';
import { DAY_MS, toCalendarDate } from '@/logic/time';
import { spacing } from '@/theme/tokens';

import { StatRow } from './StatRow';

type Props = { ride: Ride };

export function LastRideCard({ ride }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatCalendarDate } = useDateFormat();
  const today = useToday();

  function formatDay(day: string): string {
    if (day === today) return t('history.lastRide.today');
    if (day === toCalendarDate(Date.parse(today) - DAY_MS, 0)) {
      return t('history.lastRide.yesterday');
    }
    return formatCalendarDate(day, 'monthDay');
  }

  const title = t('history.lastRide.title', {
    day: formatDay(getRideDay(ride)),
    time: formatInstant(ride.startedAt, 'time', ride.utcOffsetMinutes),
  });
  const km = formatKm(ride.distanceM);
  const duration = formatDuration(ride.durationSec);
  const kcal = ride.kcal.toFixed(0);
  const warningCount = ride.overspeedEvents.length;
  const warnings = t('history.warningCount', { count: warningCount });

  return (
    <Card
      variant="pastel"
      accessibilityLabel={t('history.lastRide.description', {
        title,
        km,
        duration,
        kcal,
        warnings,
      })}
      onPress={() => router.navigate(`/rides/${ride.id}`)}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </View>
      <View aria-hidden>
        <StatRow
          stats={[
            { value: km, label: t('history.stats.km') },
            { value: duration, label: t('history.stats.time') },
            { value: kcal, label: t('history.stats.kcal') },
            { value: String(warningCount), label: t('history.stats.warnings') },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
