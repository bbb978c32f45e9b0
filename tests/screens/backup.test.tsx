import { range } from 'es-toolkit/math';
import { screen } from 'expo-router/testing-library';

import { MAX_BACKUP_BYTES } from '@/logic/backup';
import { MAX_RIDE_COUNT } from '@/logic/ride';

import { createPickedFile } from '../../dev/fakes/backupFiles';
import { exportBackup } from '../support/backup';
import { addRides, launchFullPhone } from '../support/phoneData';
import { press, pressInDialog, renderApp } from '../support/renderApp';

let backup;
beforeAll(async () => {
  backup = await exportBackup(await launchFullPhone());
});

const renderBackup = (options = {}) => renderApp({ url: '/settings/backup', ...options });
const getRideCount = ({ stores }) => stores.rideHistory.getState().rides.length;

async function pickFile(file, options = {}) {
  const app = await renderBackup(options);
  app.services.backupFiles.selectedFile = file;
  await press('Restore from a file');
  return app;
}

describe('Settings', () => {
  it('leads to the backup, which says that the file holds routes', async () => {
    await renderApp({ url: '/settings' });
    await press(/Backup and restore/);
    expect(screen.getByText('The file holds your routes')).toBeOnTheScreen();
  });

  it('leads to the privacy page', async () => {
    await renderApp({ url: '/settings' });
    await press(/Privacy/);
    expect(screen.getByText(/Your position and your searches aren’t sent/)).toBeOnTheScreen();
  });

  it('shows the storage of each kind', async () => {
    const { services } = await launchFullPhone();
    await services.photos.writeBytes('bike.jpg', new Uint8Array(300_000));
    await renderApp({ url: '/settings', services });
    expect(screen.getByText('300 KB')).toBeOnTheScreen();
  });

  it('measures again after all rides are deleted', async () => {
    const { stores } = await renderApp({ url: '/settings', prepare: (app) => addRides(app, [0]) });
    await press('Delete all rides');
    await pressInDialog('Delete');
    expect(stores.storageUsage.getState().usage.rides).toBe(0);
  });

  it('says when the storage cannot be measured', async () => {
    await renderApp({
      url: '/settings',
      prepare: ({ services }) => void (services.keyValueStore.isLocked = true),
    });
    expect(screen.getByText('Couldn’t measure the storage.')).toBeOnTheScreen();
  });
});

describe('creating a backup', () => {
  it('shares the file and shows its name', async () => {
    const { services } = await renderBackup();
    await press('Create backup');
    expect(services.backupFiles.sharedFiles).toHaveLength(1);
    expect(screen.getByText(/chirin-backup-2027-01-11\.chirin/)).toBeOnTheScreen();
  });

  it('can share the same file again', async () => {
    const { services } = await renderBackup();
    await press('Create backup');
    await press('Save or share');
    expect(services.backupFiles.sharedFiles).toHaveLength(2);
  });

  it('offers Retry when the disk is full', async () => {
    const { services } = await renderBackup();
    services.backupFiles.isFull = true;
    await press('Create backup');
    services.backupFiles.isFull = false;
    await press('Retry');
    expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('previews the file', async () => {
    await pickFile(createPickedFile(backup));
    expect(screen.getByText('11 Jan 2027, 09:00')).toBeOnTheScreen();
    expect(screen.getByText('7 new')).toBeOnTheScreen();
  });

  it('adds the records on Restore', async () => {
    const app = await pickFile(createPickedFile(backup));
    await press('Restore');
    expect(screen.getByText('Restore complete')).toBeOnTheScreen();
    expect(getRideCount(app)).toBe(3);
  });

  it('keeps the phone’s settings when their switch is off', async () => {
    const { stores } = await pickFile(createPickedFile(backup));
    await press('Use the backup’s settings', 'switch');
    await press('Restore');
    expect(stores.settings.getState().weightKg).toBe(60);
  });

  it('says when the phone already has everything', async () => {
    const { services } = await launchFullPhone();
    await pickFile(createPickedFile(backup), { services });
    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  it('stays on the overview when the picker is cancelled', async () => {
    await pickFile(null);
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
  });

  it('shows progress, and can be cancelled, while the file is checked', async () => {
    await pickFile({ byteCount: 1, open: () => new Promise(() => {}) });
    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
    await press('Cancel');
    expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeOnTheScreen();
  });

  it('cannot be left while it writes', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.backupFiles.selectedFile = createPickedFile(backup);
    services.photos.writeBytes = () => new Promise(() => {});
    await press(/Backup and restore/);
    await press('Restore from a file');
    await press('Restore');
    await press('Back');
    expect(screen).toHavePathname('/settings/backup');
  });

  it.each([
    [/This file is incomplete/, () => createPickedFile(backup.slice(0, -1))],
    [/This isn’t a Chirin backup/, () => createPickedFile(Buffer.from('<gpx></gpx>'))],
    [/Please update Chirin/, () => createPickedFile(backup.slice().fill(2, 11, 12))],
    [/This file is damaged/, () => createPickedFile(backup.slice().fill(0, 100, 101))],
    [/never over 500 MB/, () => ({ byteCount: MAX_BACKUP_BYTES + 1 })],
    [/Couldn’t open the file/, () => ({ byteCount: 1, open: () => Promise.reject(new Error()) })],
  ])('names the cause: %s', async (expectedText, createFile) => {
    await pickFile(createFile());
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('restoring at the ride cap', () => {
  const prepare = (app) => addRides(app, range(3, MAX_RIDE_COUNT + 3));
  const getNewestRideId = ({ stores }) => stores.rideHistory.getState().rides[0].id;

  async function requestEviction() {
    const app = await pickFile(createPickedFile(backup), { prepare });
    await press('Delete older rides to make room', 'switch');
    await press('Restore');
    return app;
  }

  it('says how many rides will be left out', async () => {
    await pickFile(createPickedFile(backup), { prepare });
    expect(screen.getByText('3 rides in the file won’t be added.')).toBeOnTheScreen();
  });

  it('deletes nothing when the rider declines', async () => {
    const app = await requestEviction();
    await pressInDialog('Cancel');
    expect(getNewestRideId(app)).toBe('sample-ride-3');
  });

  it('makes room when the rider agrees', async () => {
    const app = await requestEviction();
    await pressInDialog('Delete and restore');
    expect(getNewestRideId(app)).toBe('sample-ride-0');
  });
});
