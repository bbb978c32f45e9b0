import { router } from 'expo-router';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useServices, useStores } from '@/hooks/appContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { canContinueRide } from '@/logic/recording/timeouts';
import type { Ride } from '@/logic/ride';
import { spacing } from '@/theme/tokens';

/** The safety note that explains each kind of interruption. */
const NOTE_KEYS = { background: 'interruptions', heat: 'overheating', gps: 'location' } as const;

type Props = { ride: Ride; isStartBlocked: boolean };

export function InterruptionNotice({ ride, isStartBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock, lifecycle } = useServices();
  const { rideRecorder, rideCompletion } = useStores();
  const { formatInstant } = useDateFormat();
  const canContinue = useSyncExternalStore(lifecycle.subscribe, () =>
    canContinueRide(ride, clock.now()),
  );
  const time = formatInstant(ride.endedAt, 'time', ride.utcOffsetMinutes);
  const reason = ride.interruptReason;
  const message =
    reason === 'none'
      ? undefined
      : `${t(`ride.interruption.reasons.${reason}`)}\n${t(`safety.notes.${NOTE_KEYS[reason]}`)}`;

  return (
    <Banner title={t('ride.interruption.title', { time })} message={message}>
      {canContinue && (
        <Button
          label={t('ride.interruption.continue')}
          icon="play"
          variant="white"
          isDisabled={isStartBlocked}
          onPress={() => rideRecorder.continueRide(ride)}
        />
      )}
      <View style={styles.row}>
        <Button
          label={t('ride.interruption.view')}
          variant="whiteOutline"
          style={styles.button}
          onPress={() => router.navigate(`/rides/${ride.id}`)}
        />
        <Button
          label={t('ride.interruption.dismiss')}
          variant="whiteOutline"
          style={styles.button}
          onPress={rideCompletion.dismissInterruption}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
