import type { Brightness } from '@/services/brightness';

export function createDeviceBrightness(): Brightness {
  return {};
}
