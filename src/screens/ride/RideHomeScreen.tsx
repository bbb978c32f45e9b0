import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { LastRideCard } from '@/components/history/LastRideCard';
import { RideCapNotice } from '@/components/history/RideCapNotice';
import { HomeAdvice } from '@/components/ride/HomeAdvice';
import { HomeHeader } from '@/components/ride/HomeHeader';
import { InterruptionNotice } from '@/components/ride/InterruptionNotice';
import { ReferenceSpeedStepper } from '@/components/ride/ReferenceSpeedStepper';
import { ShortcutTile } from '@/components/ride/ShortcutTile';
import { StartButton } from '@/components/ride/StartButton';
import { StartProblemBanner } from '@/components/ride/StartProblemBanner';
import { useStores } from '@/hooks/appContext';
import { useInterruptedRide } from '@/hooks/useInterruptedRide';
import { useStartProblem } from '@/hooks/useStartProblem';
import { spacing } from '@/theme/tokens';

export function RideHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { rideHistory, rideRecorder, locationAccess } = useStores();
  const lastRide = useStore(rideHistory, (state) => state.rides[0]);
  const isStarting = useStore(rideRecorder, (state) => state.status === 'starting');
  const willAskForAccess = useStore(locationAccess, (state) => state.access === 'undetermined');
  const interruptedRide = useInterruptedRide();
  const { problem, isStartBlocked } = useStartProblem();

  return (
    <Screen header={<HomeHeader />}>
      {problem && <StartProblemBanner problem={problem} />}
      {interruptedRide && (
        <InterruptionNotice ride={interruptedRide} isStartBlocked={isStartBlocked} />
      )}
      {!problem && !interruptedRide && <HomeAdvice />}
      <StartButton
        isDisabled={isStartBlocked}
        isLoading={isStarting}
        onPress={rideRecorder.start}
      />
      {willAskForAccess && <Note icon="location-outline" text={t('ride.access.undetermined')} />}
      <ReferenceSpeedStepper />
      <View style={styles.shortcuts}>
        <ShortcutTile
          icon="flashlight"
          label={t('ride.light')}
          onPress={() => router.navigate('/light')}
        />
        <ShortcutTile
          icon="megaphone"
          label={t('ride.alarm')}
          onPress={() => router.navigate('/alarm')}
        />
        <ShortcutTile
          icon="time"
          label={t('ride.history')}
          onPress={() => router.navigate('/history')}
        />
      </View>
      {lastRide && <LastRideCard ride={lastRide} />}
      <RideCapNotice />
      <Note text={t('safety.notes.referenceSpeed')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.md },
});
