import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useStores } from '@/hooks/appContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatKm } from '@/i18n/format';
import { MAX_RIDE_COUNT, RIDE_CAP_NOTICE_COUNT } from '@/logic/ride';

/** Warns of the ride cap from `RIDE_CAP_NOTICE_COUNT` rides, and renders nothing below that. */
export function RideCapNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const rides = useStore(useStores().rideHistory, (state) => state.rides);
  if (rides.length < RIDE_CAP_NOTICE_COUNT) return null;

  const counts = { rideCount: rides.length, maxCount: MAX_RIDE_COUNT };
  const nextEvictedRide = rides[MAX_RIDE_COUNT - 1];
  const text = nextEvictedRide
    ? {
        title: t('history.cap.fullTitle', counts),
        message: t('history.cap.fullMessage', {
          km: formatKm(nextEvictedRide.distanceM),
          date: formatInstant(
            nextEvictedRide.startedAt,
            'dateTime',
            nextEvictedRide.utcOffsetMinutes,
          ),
        }),
      }
    : { title: t('history.cap.nearTitle', counts), message: t('history.cap.nearMessage', counts) };

  return (
    <Banner icon="archive" title={text.title} message={text.message}>
      <Button
        variant="whiteOutline"
        label={t('history.cap.backUp')}
        onPress={() => router.navigate('/settings/backup')}
      />
    </Banner>
  );
}
