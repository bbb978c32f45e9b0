import type { Sharing } from '@/services/sharing';

export function createDeviceSharing(): Sharing {
  return { shareTextFile: async () => undefined };
}
