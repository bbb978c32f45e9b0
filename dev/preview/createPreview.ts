import { type Href, router } from 'expo-router';

import { createStores, type Stores } from '@/stores/createStores';

import { createSampleLoaders, type SampleLoaders } from '../samples';
import { createRidePlayer, type RidePlayer } from '../simulation/ridePlayer';
import { createPreviewServices, type PreviewServices } from './services';

export type Preview = {
  services: PreviewServices;
  stores: Stores;
  samples: SampleLoaders;
  ridePlayer: RidePlayer;
  navigate(href: string): void;
};

declare global {
  var preview: Preview;
}

export function createPreview(): Preview {
  const services = createPreviewServices();
  const stores = createStores(services);

  // A reload forgets the time that fast playback skipped, which would put a ride in the future.
  void stores.launch.run().then(() => {
    const lastRide = stores.rideHistory.getState().rides[0];
    if (lastRide)
      services.clock.skip(Math.max(0, Date.parse(lastRide.endedAt) - services.clock.now()));
  });

  return {
    services,
    stores,
    samples: createSampleLoaders({ services, stores }),
    ridePlayer: createRidePlayer(services, stores),
    navigate: (href) => router.navigate(href as Href),
  };
}
