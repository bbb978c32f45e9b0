import type { AppDependencies } from '@/hooks/appContext';

export async function loadSampleRides(_app: AppDependencies, _rideCount: number): Promise<void> {}
