import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { formatKm } from '@/i18n/format';
import { createGpx, getGpxFileName, GPX_MIME_TYPE, GPX_UTI } from '@/logic/gpx';
import type { Ride, TrackPoint } from '@/logic/ride';

import { useServices, useStores } from './appContext';
import { useDateFormat } from './useDateFormat';

type RideActions = {
  /** Asks the rider, then calls `onConfirm` and deletes `ride`. */
  deleteRide(ride: Ride, onConfirm?: () => void): Promise<void>;
  /** Opens the share sheet with a GPX file. Tells the rider when it fails, and never rejects. */
  shareRide(ride: Ride, track: readonly TrackPoint[]): Promise<void>;
};

export function useRideActions(): RideActions {
  const { sharing } = useServices();
  const { dialogs, rideHistory } = useStores();
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();

  function formatStart(ride: Ride): string {
    return formatInstant(ride.startedAt, 'dateTime', ride.utcOffsetMinutes);
  }

  return {
    async deleteRide(ride, onConfirm) {
      const isConfirmed = await dialogs.confirm({
        title: t('history.deletion.title'),
        message: t('history.deletion.message', {
          km: formatKm(ride.distanceM),
          date: formatStart(ride),
        }),
        confirmLabel: t('common.delete'),
        cancelLabel: t('common.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onConfirm?.();
      const isDeleted = await rideHistory.remove(ride.id);
      if (isDeleted) AccessibilityInfo.announceForAccessibility(t('history.deletion.done'));
    },
    async shareRide(ride, track) {
      try {
        await sharing.shareTextFile({
          fileName: getGpxFileName(ride),
          mimeType: GPX_MIME_TYPE,
          uti: GPX_UTI,
          text: createGpx(ride, track, t('history.share.trackName', { date: formatStart(ride) })),
        });
      } catch {
        await dialogs.inform({
          title: t('history.share.failedTitle'),
          message: t('history.share.failedMessage'),
        });
      }
    },
  };
}
