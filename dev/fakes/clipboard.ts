import type { Clipboard } from '@/services/clipboard';

export type FakeClipboard = Clipboard;

export function createFakeClipboard(): FakeClipboard {
  return {};
}
