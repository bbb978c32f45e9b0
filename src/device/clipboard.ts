import type { Clipboard } from '@/services/clipboard';

export function createDeviceClipboard(): Clipboard {
  return {};
}
