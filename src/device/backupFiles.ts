import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles, BackupReader } from '@/services/backupFiles';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'backup-export');
}

async function removeExportDirectory(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function openCopy(uri: string): Promise<BackupReader> {
  const file = new File(Paths.cache, 'backup-import');
  // On iOS `uri` is already the app's own copy. On Android it is the rider's file, and its
  // provider may not support seeking.
  if (Platform.OS === 'ios') await new File(uri).move(file, { overwrite: true });
  else await new File(uri).copy(file, { overwrite: true });

  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async read(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export function createDeviceBackupFiles(): BackupFiles {
  return {
    async create(fileName) {
      await removeExportDirectory();
      const file = new File(getExportDirectory(), fileName);
      // iOS cannot open a handle to a file that does not exist.
      file.create({ intermediates: true });
      const handle = file.open(FileMode.WriteOnly);
      return { append: async (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    // On Android the receiving app can read the file after shareAsync resolves, so it stays.
    share: (fileName) =>
      shareAsync(new File(getExportDirectory(), fileName).uri, {
        mimeType: 'application/octet-stream',
        UTI: 'public.data',
      }),
    removeCreated: removeExportDirectory,
    async pick() {
      // Android's picker would copy on the main thread, which a large file would freeze.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
      const asset = assets?.[0];
      return asset ? { byteCount: asset.size ?? null, open: () => openCopy(asset.uri) } : null;
    },
  };
}
