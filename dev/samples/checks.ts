import type { AppDependencies } from '@/hooks/appContext';

export async function loadSampleChecks(_app: AppDependencies): Promise<void> {}
