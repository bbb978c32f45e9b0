import type { BackupFiles } from '@/services/backupFiles';

export function createDeviceBackupFiles(): BackupFiles {
  return {};
}
