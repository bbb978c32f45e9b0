import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { navigateBack } from '@/hooks/navigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRideActions } from '@/hooks/useRideActions';
import { useRideTrack } from '@/hooks/useRideTrack';
import type { Ride } from '@/logic/ride';

import { OverspeedEventList } from './OverspeedEventList';
import { RideStats } from './RideStats';
import { RouteCard } from './RouteCard';
import { ShareRideButton } from './ShareRideButton';
import { SpeedChart } from './SpeedChart';

type Props = { ride: Ride };

export function RideSummary({ ride }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { deleteRide } = useRideActions();
  const trackQuery = useRideTrack(ride);

  const weekday = formatInstant(ride.startedAt, 'weekday', ride.utcOffsetMinutes);
  const start = formatInstant(ride.startedAt, 'dateTime', ride.utcOffsetMinutes);
  const end = formatInstant(ride.endedAt, 'time', ride.utcOffsetMinutes);

  return (
    <Screen
      header={
        <ScreenHeader title={t('history.summary.title', { weekday })}>
          <ShareRideButton ride={ride} track={trackQuery.data ?? []} />
        </ScreenHeader>
      }
    >
      <AppText variant="bodyStrong" tone="secondary">
        {t('history.summary.period', { start, end })}
      </AppText>
      {ride.status === 'interrupted' && (
        <Banner
          title={t('history.summary.interruptedTitle')}
          message={t(`history.summary.interruptReasons.${ride.interruptReason}`, { time: end })}
        />
      )}
      <RouteCard ride={ride} trackQuery={trackQuery} />
      <RideStats ride={ride} />
      {trackQuery.data && <SpeedChart ride={ride} track={trackQuery.data} />}
      <OverspeedEventList ride={ride} />
      <Note text={t('safety.notes.location')} />
      <Note text={t('safety.notes.phoneModel')} />
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('history.summary.delete')}
        onPress={() => deleteRide(ride, navigateBack)}
      />
    </Screen>
  );
}
