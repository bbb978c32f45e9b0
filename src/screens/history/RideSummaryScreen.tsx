import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RideSummary } from '@/components/history/RideSummary';
import { useStores } from '@/hooks/appContext';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';

export function RideSummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ride = useStore(useStores().rideHistory, ({ rides }) =>
    rides.find((candidate) => candidate.id === id),
  );
  return ride ? <RideSummary ride={ride} /> : <NotFoundScreen />;
}
