import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Stat } from '@/components/common/Stat';
import { useStores } from '@/hooks/appContext';
import { formatDuration, formatKm } from '@/i18n/format';
import { spacing } from '@/theme/tokens';

export function RideFigures(): ReactElement {
  const { t } = useTranslation();
  const { durationSec, distanceM, kcal } = useStore(
    useStores().rideRecorder,
    (state) => state.readout,
  );
  const figures = [
    { label: t('ride.time'), value: formatDuration(durationSec) },
    { label: 'km', value: formatKm(distanceM, distanceM < 100_000 ? 2 : 1) },
    { label: 'kcal', value: kcal.toFixed(0) },
  ];
  const valueStyle = durationSec < 3600 ? styles.largeValue : undefined;

  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <Stat
          key={label}
          isCentered
          label={label}
          value={value}
          style={styles.figure}
          valueStyle={valueStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '24%' },
  largeValue: { fontSize: 34, lineHeight: 40 },
});
