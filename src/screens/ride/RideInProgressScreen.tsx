import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { RideControls } from '@/components/ride/RideControls';
import { RideFigures } from '@/components/ride/RideFigures';
import { RideStatusRow } from '@/components/ride/RideStatusRow';
import { RideWarning } from '@/components/ride/RideWarning';
import { SpeedGauge } from '@/components/ride/SpeedGauge';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { colors } from '@/theme/tokens';

/** Each readout subscribes to its own value, so a fix does not re-render this screen. */
export function RideInProgressScreen(): ReactElement {
  useKeepAwake('ride');
  return (
    <Screen
      backgroundColor={colors.rideBackground}
      header={<RideStatusRow />}
      footer={<RideControls />}
    >
      <RideWarning />
      <SpeedGauge />
      <RideFigures />
    </Screen>
  );
}
