import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@/services/location';

import type { StoreContext } from './storeContext';

type LocationAccessState = { access: LocationAccess };

export type LocationAccessStore = StoreApi<LocationAccessState> & {
  refresh(): Promise<LocationAccess>;
  request(): Promise<LocationAccess>;
};

export function createLocationAccessStore({ services }: StoreContext): LocationAccessStore {
  const store = createStore<LocationAccessState>(() => ({ access: 'undetermined' }));

  function setAccess(access: LocationAccess): LocationAccess {
    store.setState({ access });
    return access;
  }

  const refresh = (): Promise<LocationAccess> => services.location.getAccess().then(setAccess);

  // The rider changes access in the phone's settings, outside the app.
  services.lifecycle.subscribe((isForeground) => {
    if (isForeground) void refresh();
  });

  return { ...store, refresh, request: () => services.location.requestAccess().then(setAccess) };
}
