import type { AppDependencies } from '@/hooks/appContext';

import { loadSampleBikes } from './bikes';
import { loadSampleChecks } from './checks';
import { loadSampleIncidents } from './incidents';
import { loadSampleQuizResults } from './quizResults';
import { loadSampleRides } from './rides';

export type SampleLoaders = {
  loadRides(rideCount: number): Promise<void>;
  loadBikes(): Promise<void>;
  loadChecks(): Promise<void>;
  loadIncidents(): Promise<void>;
  loadQuizResults(): Promise<void>;
  loadAll(): Promise<void>;
};

const DEFAULT_RIDE_COUNT = 40;

/** Sample records have fixed IDs, so loading them twice adds nothing. */
export function createSampleLoaders(app: AppDependencies): SampleLoaders {
  return {
    loadRides: (rideCount) => loadSampleRides(app, rideCount),
    loadBikes: () => loadSampleBikes(app),
    loadChecks: () => loadSampleChecks(app),
    loadIncidents: () => loadSampleIncidents(app),
    loadQuizResults: () => loadSampleQuizResults(app),
    async loadAll() {
      await loadSampleRides(app, DEFAULT_RIDE_COUNT);
      await loadSampleBikes(app);
      await loadSampleChecks(app);
      await loadSampleIncidents(app);
      await loadSampleQuizResults(app);
    },
  };
}
