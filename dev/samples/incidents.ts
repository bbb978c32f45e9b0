import type { AppDependencies } from '@/hooks/appContext';

export async function loadSampleIncidents(_app: AppDependencies): Promise<void> {}
