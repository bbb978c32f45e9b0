import { createDeviceClipboard } from '@/device/clipboard';

import { createFakeClipboard, type FakeClipboard } from '../fakes/clipboard';

/** Records the text in the fake, and copies it for real. */
export function createPreviewClipboard(): FakeClipboard {
  const clipboard = createFakeClipboard();
  const recordText = clipboard.copyText;
  clipboard.copyText = async (text) =>
    (await recordText(text)) && createDeviceClipboard().copyText(text);
  return clipboard;
}
