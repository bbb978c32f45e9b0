import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { useServices, useStores } from '@/hooks/appContext';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import { spacing } from '@/theme/tokens';

import { ShortcutTile } from './ShortcutTile';

export function RideControls(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { rideRecorder, dialogs } = useStores();
  const openGuide = useOpenGuide();
  const isPaused = useStore(rideRecorder, (state) => state.status === 'paused');

  function togglePause(): void {
    haptics.play('selection');
    void (isPaused ? rideRecorder.resume() : rideRecorder.pause());
  }

  function openAccidentGuide(): void {
    void rideRecorder.pause({ isRiderStopped: true });
    openGuide('accident');
  }

  async function stopRide(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('ride.stopDialog.title'),
      message: t('ride.stopDialog.message'),
      confirmLabel: t('ride.stopDialog.confirm'),
      cancelLabel: t('ride.stopDialog.cancel'),
      hasMascot: false,
    });
    if (!isConfirmed) return;
    const rideId = await rideRecorder.stop();
    haptics.play(rideId ? 'success' : 'error');
    if (rideId) router.navigate(`/rides/${rideId}`);
  }

  return (
    <>
      <View style={styles.row}>
        <ShortcutTile
          icon="flashlight"
          iconTone="default"
          label={t('ride.light')}
          onPress={() => router.navigate('/light')}
        />
        <ShortcutTile
          icon="megaphone"
          iconTone="default"
          label={t('ride.alarm')}
          onPress={() => router.navigate('/alarm')}
        />
        <ShortcutTile
          icon="medkit"
          iconTone="default"
          label={t('ride.accident')}
          onPress={openAccidentGuide}
        />
      </View>
      <View style={styles.row}>
        <Button
          isLarge
          variant="white"
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'ride.resume' : 'ride.pause')}
          style={styles.button}
          onPress={togglePause}
        />
        <Button
          isLarge
          variant="whiteOutline"
          icon="stop"
          label={t('ride.stop')}
          style={styles.button}
          onPress={stopRide}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
