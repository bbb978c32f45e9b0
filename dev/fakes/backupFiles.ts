import { sumBy } from 'es-toolkit/math';

import type { BackupFiles, PickedFile } from '@/services/backupFiles';

export type SharedFile = { fileName: string; bytes: Uint8Array<ArrayBuffer> };

export type FakeBackupFiles = BackupFiles & {
  /** The appended chunks of the created file; null when there is none. */
  createdChunks: Uint8Array[] | null;
  sharedFiles: SharedFile[];
  /** The file that the rider selects; null cancels the picker. */
  selectedFile: PickedFile | null;
  /** While true, `append` rejects as it does on a full disk. */
  isFull: boolean;
};

export function createPickedFile(bytes: Uint8Array): PickedFile {
  return {
    byteCount: bytes.length,
    open: async () => ({
      byteCount: bytes.length,
      read: async (offset, byteCount) =>
        Uint8Array.from(bytes.subarray(offset, offset + byteCount)),
      close() {},
    }),
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const files: FakeBackupFiles = {
    createdChunks: null,
    sharedFiles: [],
    selectedFile: null,
    isFull: false,
    async create() {
      const chunks: Uint8Array[] = [];
      files.createdChunks = chunks;
      return {
        async append(bytes) {
          if (files.isFull) throw new Error('No space left on device');
          chunks.push(bytes);
        },
        close() {},
      };
    },
    async share(fileName) {
      if (!files.createdChunks) throw new Error(`File ${fileName} does not exist`);
      files.sharedFiles.push({ fileName, bytes: concatenateChunks(files.createdChunks) });
    },
    removeCreated: async () => void (files.createdChunks = null),
    pick: async () => files.selectedFile,
  };
  return files;
}
