import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Network } from '@/services/network';

export function createDeviceNetwork(): Network {
  // The default reachability test polls a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as online, so that a request is tried.
  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener((state) => onlineStore.setState(state.isConnected !== false));

  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
