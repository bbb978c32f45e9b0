import type { Config } from '@/services/config';

function parseSetting(value: string | undefined): string | null {
  return value?.trim() || null;
}

export function readConfig(): Config {
  // Expo inlines a variable only where its full name is written out.
  return {
    mapboxToken: parseSetting(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    shopRegistryUrl: parseSetting(process.env.EXPO_PUBLIC_SHOP_REGISTRY_URL),
    videoBaseUrl: parseSetting(process.env.EXPO_PUBLIC_VIDEO_BASE_URL),
    insuranceApplicationUrl: parseSetting(process.env.EXPO_PUBLIC_INSURANCE_APPLICATION_URL),
  };
}
