import { type Href, router } from 'expo-router';

import { createStores, type Stores } from '@/stores/createStores';

import { createSampleLoaders, type SampleLoaders } from '../samples';
import { createPreviewServices, type PreviewServices } from './services';

export type Preview = {
  services: PreviewServices;
  stores: Stores;
  samples: SampleLoaders;
  navigate(href: Href): void;
};

declare global {
  var preview: Preview;
}

export function createPreview(): Preview {
  const services = createPreviewServices();
  const stores = createStores(services);
  return {
    services,
    stores,
    samples: createSampleLoaders({ services, stores }),
    navigate: (href) => router.navigate(href),
  };
}
