import type { Volume } from '@/services/volume';

export function createDeviceVolume(): Volume {
  return {};
}
