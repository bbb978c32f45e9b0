import type { Brightness } from '@/services/brightness';

export type FakeBrightness = Brightness;

export function createFakeBrightness(): FakeBrightness {
  return {};
}
