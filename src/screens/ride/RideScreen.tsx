import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/appContext';
import { isRideActive } from '@/stores/ride/rideRecorder';

import { RideHomeScreen } from './RideHomeScreen';
import { RideInProgressScreen } from './RideInProgressScreen';

export function RideScreen(): ReactElement {
  const isActive = useStore(useStores().rideRecorder, isRideActive);
  return isActive ? <RideInProgressScreen /> : <RideHomeScreen />;
}
