import { createContext, use } from 'react';

import type { Services } from '@/services';
import type { Stores } from '@/stores/createStores';

export type AppDependencies = { services: Services; stores: Stores };

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error('AppContext is missing: render inside <AppProviders>');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}
