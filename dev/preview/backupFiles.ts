import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createDeviceBackupFiles } from '@/device/backupFiles';
import type { BackupFiles, PickedFile } from '@/services/backupFiles';

import { createFakeBackupFiles, type FakeBackupFiles } from '../fakes/backupFiles';
import { downloadBlob } from './downloadBlob';

async function pickBrowserFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync();
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    byteCount: file.size,
    open: async () => ({
      byteCount: file.size,
      read: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      close() {},
    }),
  };
}

/** Downloads the backup and picks with the file chooser in a browser; real files on a phone. */
export function createPreviewBackupFiles(): FakeBackupFiles {
  const files = createFakeBackupFiles();
  if (Platform.OS !== 'web') return { ...files, ...createDeviceBackupFiles() };

  const recordFile = files.share;
  return Object.assign<FakeBackupFiles, Partial<BackupFiles>>(files, {
    async share(fileName) {
      await recordFile(fileName);
      for (const { bytes } of files.sharedFiles.splice(0))
        downloadBlob(fileName, new Blob([bytes]));
    },
    pick: pickBrowserFile,
  });
}
