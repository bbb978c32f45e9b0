import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useRideActions } from '@/hooks/useRideActions';
import type { Ride, TrackPoint } from '@/logic/ride';

type Props = { ride: Ride; track: readonly TrackPoint[] };

export function ShareRideButton({ ride, track }: Props): ReactElement {
  const { t } = useTranslation();
  const { shareRide } = useRideActions();
  // Android rejects a second share while the first sheet is open.
  const [isSharing, setIsSharing] = useState(false);

  async function openShareSheet(): Promise<void> {
    setIsSharing(true);
    await shareRide(ride, track);
    setIsSharing(false);
  }

  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel={t('history.share.action')}
      isDisabled={isSharing || track.length === 0}
      onPress={openShareSheet}
    />
  );
}
