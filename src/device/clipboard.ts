import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/clipboard';

export function createDeviceClipboard(): Clipboard {
  return { copyText: (text) => setStringAsync(text) };
}
