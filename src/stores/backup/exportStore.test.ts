import { exportBackup, pickBackup } from '../../../tests/support/backup';
import { launchFullPhone } from '../../../tests/support/phoneData';

it('names the file after the phone’s local date', async () => {
  const { services, stores } = await launchFullPhone();
  services.clock.setTime(Date.parse('2027-01-11T16:00:00Z'));
  await stores.backupExport.start();
  expect(services.backupFiles.sharedFiles).toMatchObject([
    { fileName: 'chirin-backup-2027-01-12.chirin' },
  ]);
});

it('shares once after a double tap', async () => {
  const { services, stores } = await launchFullPhone();
  await Promise.all([stores.backupExport.start(), stores.backupExport.start()]);
  expect(services.backupFiles.sharedFiles).toHaveLength(1);
});

it('shares nothing and leaves no file after a cancellation', async () => {
  const { services, stores } = await launchFullPhone();
  const exporting = stores.backupExport.start();
  stores.backupExport.reset();
  await exporting;
  expect(services.backupFiles).toMatchObject({ sharedFiles: [], createdChunks: null });
});

it('deletes the partial file when the disk is full', async () => {
  const { services, stores } = await launchFullPhone();
  services.backupFiles.isFull = true;
  await stores.backupExport.start();
  expect(services.backupFiles.createdChunks).toBeNull();
});

it('exports a bike whose photo file is missing', async () => {
  const app = await launchFullPhone();
  app.services.photos.files.delete('bike.jpg');
  const { backup } = await pickBackup(app, await exportBackup(app));
  expect(backup.inventory.bikes).toEqual(app.stores.bikes.getState().records);
});

it('publishes rising progress while the work takes time', async () => {
  const { services, stores } = await launchFullPhone();
  const { readBytes } = services.photos;
  services.photos.readBytes = (name) => {
    services.clock.advance(100);
    return readBytes(name);
  };
  const fractions = [];
  stores.backupExport.subscribe(
    (state) => state.status === 'writing' && fractions.push(state.fraction),
  );

  await stores.backupExport.start();

  expect(fractions).toEqual([0, 21 / 23, 22 / 23, 1]);
});
