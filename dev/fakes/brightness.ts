import type { Brightness } from '@/services/brightness';

export type FakeBrightness = Brightness & { isMaximized: boolean };

export function createFakeBrightness(): FakeBrightness {
  const brightness: FakeBrightness = {
    isMaximized: false,
    maximize: async () => void (brightness.isMaximized = true),
    restore: async () => void (brightness.isMaximized = false),
  };
  return brightness;
}
