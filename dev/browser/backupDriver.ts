import { buffer } from 'node:stream/consumers';

import type { PreviewPage } from './previewPage';

/** Presses "Create backup" and returns the contents of the downloaded file. */
export async function downloadBackup({ page, press, t }: PreviewPage): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(t('backup.export.action')),
  ]);
  return buffer(await download.createReadStream());
}

/** Presses "Restore from a file" and gives the file chooser a file of `contents`. */
export async function chooseBackup(
  { page, press, t }: PreviewPage,
  contents: Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(t('backup.restore.action')),
  ]);
  await fileChooser.setFiles({
    name: 'sample.chirin',
    mimeType: 'application/octet-stream',
    buffer: contents,
  });
}
