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
  const withinReference = `${computeWithinReferencePercent(ride)}%`;
  const { primary, secondary } = styles;

  return (
    <View style={styles.grid}>
      <View style={styles.column}>
        <Stat value={formatKm(ride.distanceM)} label={t('history.stats.km')} valueStyle={primary} />
        <Stat
          value={ride.avgKmh.toFixed(1)}
          label={t('history.stats.average')}
          valueStyle={secondary}
        />
      </View>
      <View style={[styles.column, styles.durationColumn]}>
        <Stat
          value={formatDuration(ride.durationSec)}
          label={t('history.stats.time')}
          valueStyle={primary}
        />
        <Stat
          value={ride.maxKmh.toFixed(1)}
          label={t('history.stats.maximum')}
          valueStyle={secondary}
        />
      </View>
      <View style={styles.column}>
        <Stat value={ride.kcal.toFixed(0)} label={t('history.stats.kcal')} valueStyle={primary} />
        <Stat
          value={withinReference}
          label={t('history.stats.withinReference')}
          valueStyle={secondary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  column: { minWidth: 76, flexGrow: 1, flexShrink: 1, gap: spacing.md },
  // The duration is the longest figure, so the other columns wrap their labels first.
  durationColumn: { flexShrink: 0, maxWidth: '42%' },
  primary: { fontSize: 24, lineHeight: 30 },
  secondary: { fontSize: 20, lineHeight: 26 },
});
