import { readFileSync } from 'node:fs';

import { chooseBackup, downloadBackup } from '../../browser/backupDriver';
import type { PreviewPage } from '../../browser/previewPage';
import type { Scenes } from '../scene';

const BACKUP_PATH = '/settings/backup';
const FIXTURE_PATH = 'tests/fixtures/backup-format-1.chirin';

async function openWithSamples({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(() => preview.samples.loadAll());
  await open(href);
}

async function previewFixture(app: PreviewPage): Promise<void> {
  await app.open(BACKUP_PATH);
  await chooseBackup(app, readFileSync(FIXTURE_PATH));
  await app.waitForText(app.t('backup.restore.contents'));
}

/** Previews a backup whose three rides are newer than the 500 on the phone. */
async function previewAtCap(app: PreviewPage): Promise<void> {
  await app.page.evaluate(async () => {
    preview.services.clock.skip(Date.parse('2026-12-01') - preview.services.clock.now());
    await preview.samples.loadRides(500);
  });
  await previewFixture(app);
}

export const scenes: Scenes = {
  async storage(app) {
    await openWithSamples(app, '/settings');
    await app.scrollToText(app.t('safety.notes.storage'));
  },
  async storageFailed({ page, open, scrollToText, t }) {
    await open('/');
    await page.evaluate(() => void (preview.services.keyValueStore.isLocked = true));
    await open('/settings');
    await scrollToText(t('backup.storage.failed'));
  },
  privacy: ({ open }) => open('/settings/privacy'),
  overview: (app) => openWithSamples(app, BACKUP_PATH),
  async progress({ page, open, waitForText, t }) {
    await open(BACKUP_PATH);
    await waitForText(t('backup.intro'));
    await page.evaluate(() =>
      preview.stores.backupExport.setState({ status: 'writing', fraction: 0.62 }),
    );
  },
  async exported(app) {
    await openWithSamples(app, BACKUP_PATH);
    await downloadBackup(app);
  },
  async exportFailed({ page, open, press, t }) {
    await open(BACKUP_PATH);
    await page.evaluate(() => void (preview.services.backupFiles.isFull = true));
    await press(t('backup.export.action'));
  },
  preview: previewFixture,
  async upToDate(app) {
    await openWithSamples(app, BACKUP_PATH);
    const contents = await downloadBackup(app);
    await app.press(app.t('backup.done'));
    await chooseBackup(app, contents);
    await app.waitForText(app.t('backup.restore.upToDate.title'));
  },
  cap: previewAtCap,
  async capDialog(app) {
    await previewAtCap(app);
    await app.press(app.t('backup.restore.cap.toggle'), 'switch');
    await app.press(app.t('backup.restore.confirm'));
  },
  async restored(app) {
    await previewFixture(app);
    await app.press(app.t('backup.restore.confirm'));
    await app.waitForText(app.t('backup.restore.restored'));
  },
  async truncated(app) {
    await app.open(BACKUP_PATH);
    await chooseBackup(app, readFileSync(FIXTURE_PATH).subarray(0, 1000));
    await app.waitForText(app.t('backup.restore.unchanged'));
  },
  async foreign(app) {
    await app.open(BACKUP_PATH);
    await chooseBackup(app, Buffer.from('<gpx></gpx>'));
    await app.waitForText(app.t('backup.restore.unchanged'));
  },
};
