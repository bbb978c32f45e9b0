import type { Audio } from '@/services/audio';

export function createDeviceAudio(): Audio {
  return { playCue: async () => undefined };
}
