import type { AppDependencies } from '@/hooks/appContext';

export async function loadSampleBikes(_app: AppDependencies): Promise<void> {}
