import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { isRideActive } from '@/stores/ride/rideRecorder';
import { colors, spacing } from '@/theme/tokens';

type Props = { children: ReactNode };

/** Replaces a tab's content during a ride, until the rider says that they have stopped. */
export function RidingOverlay({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const { rideRecorder } = useStores();
  const isRiding = useStore(rideRecorder, (state) => isRideActive(state) && !state.isRiderStopped);
  if (!isRiding) return children;

  const footer = (
    <>
      <Button
        isLarge
        variant="white"
        label={t('ride.overlay.stopped')}
        onPress={() => rideRecorder.pause({ isRiderStopped: true })}
      />
      <Button
        variant="whiteOutline"
        label={t('ride.overlay.back')}
        onPress={() => navigateToTab('/')}
      />
    </>
  );

  return (
    <Screen backgroundColor={colors.rideBackground} footer={footer}>
      <View style={styles.message}>
        <RoundIcon
          name="hand-left"
          size={120}
          backgroundColor={colors.caution}
          color={colors.rideBackground}
        />
        <AppText role="heading" variant="display" isCentered>
          {t('ride.overlay.title')}
        </AppText>
        <AppText tone="secondary" isCentered>
          {t('ride.overlay.message')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
