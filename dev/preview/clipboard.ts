import { createFakeClipboard, type FakeClipboard } from '../fakes/clipboard';

export function createPreviewClipboard(): FakeClipboard {
  return createFakeClipboard();
}
