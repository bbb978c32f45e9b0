import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { StatusPill } from '@/components/common/StatusPill';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

const GPS_APPEARANCES = {
  searching: { icon: 'locate', tone: 'secondary' },
  ok: { icon: 'navigate', tone: 'ok' },
  weak: { icon: 'navigate-outline', tone: 'caution' },
  lost: { icon: 'close-circle', tone: 'caution' },
} as const;

export function RideStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { rideRecorder } = useStores();
  const gpsStatus = useStore(rideRecorder, (state) => state.readout.gpsStatus);
  const isPaused = useStore(rideRecorder, (state) => state.status === 'paused');
  const gpsLabel = t(`ride.gps.${gpsStatus}`);
  useAnnouncement(gpsLabel);

  return (
    <View style={styles.row}>
      <StatusPill isLarge label={gpsLabel} {...GPS_APPEARANCES[gpsStatus]} />
      <AppText
        variant="bodyStrong"
        tone={isPaused ? 'caution' : 'secondary'}
        maxFontSizeMultiplier={1.4}
      >
        {t(isPaused ? 'ride.paused' : 'ride.recording')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
