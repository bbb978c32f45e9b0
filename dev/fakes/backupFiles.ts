import type { BackupFiles } from '@/services/backupFiles';

export type FakeBackupFiles = BackupFiles;

export function createFakeBackupFiles(): FakeBackupFiles {
  return {};
}
