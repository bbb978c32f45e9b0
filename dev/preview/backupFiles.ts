import { createFakeBackupFiles, type FakeBackupFiles } from '../fakes/backupFiles';

export function createPreviewBackupFiles(): FakeBackupFiles {
  return createFakeBackupFiles();
}
