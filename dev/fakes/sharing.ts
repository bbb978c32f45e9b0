import type { Sharing, TextFile } from '@/services/sharing';

export type FakeSharing = Sharing & {
  sharedTextFiles: TextFile[];
  /** While true, sharing rejects. */
  isFailing: boolean;
};

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTextFiles: [],
    isFailing: false,
    async shareTextFile(file) {
      if (sharing.isFailing) throw new Error(`Could not share ${file.fileName}`);
      sharing.sharedTextFiles.push(file);
    },
  };
  return sharing;
}
