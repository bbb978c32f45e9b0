import { getDefaultChoices } from '@/logic/restorePlan';

import { createPickedFile } from '../../dev/fakes/backupFiles';

/** Exports the app's data, and returns the bytes of the shared file. */
export async function exportBackup({ services, stores }) {
  await stores.backupExport.start();
  stores.backupExport.reset();
  return services.backupFiles.sharedFiles.pop().bytes;
}

/** Picks a file of `bytes`, and returns the resulting restore state. */
export async function pickBackup({ services, stores }, bytes) {
  stores.backupRestore.reset();
  services.backupFiles.selectedFile = createPickedFile(bytes);
  await stores.backupRestore.pickFile();
  return stores.backupRestore.getState();
}

/** Restores a file of `bytes` with the default choices, overridden by `choices`. */
export async function restoreBackup(app, bytes, choices = {}) {
  const { phone } = await pickBackup(app, bytes);
  await app.stores.backupRestore.restore({ ...getDefaultChoices(phone), ...choices });
  return app.stores.backupRestore.getState();
}
