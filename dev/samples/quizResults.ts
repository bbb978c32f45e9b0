import type { AppDependencies } from '@/hooks/appContext';

export async function loadSampleQuizResults(_app: AppDependencies): Promise<void> {}
