import type { Clipboard } from '@/services/clipboard';

export type FakeClipboard = Clipboard & {
  text: string;
  /** While true, `copyText` resolves to false. */
  isFailing: boolean;
};

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    isFailing: false,
    async copyText(text) {
      if (clipboard.isFailing) return false;
      clipboard.text = text;
      return true;
    },
  };
  return clipboard;
}
