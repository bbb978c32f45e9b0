import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing } from '@/theme/tokens';

/** Keeps its height while empty, so that the speed stays where the rider last saw it. */
export function RideWarning(): ReactElement {
  const { t } = useTranslation();
  const { rideRecorder } = useStores();
  const isOverspeed = useStore(rideRecorder, (state) => state.readout.isOverspeed);
  const isCheckpointFailing = useStore(rideRecorder, (state) => state.isCheckpointFailing);
  useAnnouncement(isOverspeed ? t('ride.slowDown') : null);

  if (isOverspeed) {
    return (
      <View role="alert" style={[styles.slot, styles.overspeed]}>
        <Icon name="warning" size={28} />
        <AppText variant="figure" maxFontSizeMultiplier={1.2}>
          {t('ride.slowDown')}
        </AppText>
      </View>
    );
  }
  return isCheckpointFailing ? (
    <Banner title={t('ride.checkpointFailing')} />
  ) : (
    <View style={styles.slot} />
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 0.2, flexBasis: 44, minHeight: 44 },
  overspeed: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.danger,
  },
});
