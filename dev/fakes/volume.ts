import type { Volume } from '@/services/volume';

export type FakeVolume = Volume;

export function createFakeVolume(): FakeVolume {
  return {};
}
