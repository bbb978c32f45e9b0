import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/common/Stat';
import { formatDuration, formatKm } from '@/i18n/format';
import type { Ride } from '@/logic/ride';
import { computeWithinReferencePercent } from '@/logic/rideTotals';
import { spacing } from '@/theme/tokens';

type Props = { ride: Ride };

export function RideStats({ ride }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = [
    [
      { value: formatKm(ride.distanceM), label: t('history.stats.km') },
      { value: formatDuration(ride.durationSec), label: t('history.stats.time') },
      { value: ride.kcal.toFixed(0), label: t('history.stats.kcal') },
    ],
    [
      { value: ride.avgKmh.toFixed(1), label: t('history.stats.average') },
      { value: ride.maxKmh.toFixed(1), label: t('history.stats.maximum') },
      {
        value: `${computeWithinReferencePercent(ride)}%`,
        label: t('history.stats.withinReference'),
      },
    ],
  ];

  return (
    <View style={styles.grid}>
      {rows.map((stats, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {stats.map(({ value, label }, columnIndex) => (
            <Stat
              key={label}
              value={value}
              label={label}
              style={columnIndex === 1 ? styles.wideStat : styles.stat}
              valueStyle={rowIndex > 0 && styles.secondaryValue}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flex: 1 },
  // The middle column holds the duration, which is the longest figure.
  wideStat: { flex: 1.25 },
  secondaryValue: { fontSize: 20, lineHeight: 26 },
});
