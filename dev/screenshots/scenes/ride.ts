import type { PreviewPage } from '../../browser/previewPage';
import type { RideProfileName } from '../../simulation/rideProfiles';
import type { Scene, Scenes } from '../scene';
import type { LocationAccess } from '@/services/location';

async function playRide(
  app: PreviewPage,
  profileName: RideProfileName,
  durationSec: number,
): Promise<void> {
  await app.page.evaluate(
    async (options) => {
      Object.assign(preview.ridePlayer, { profileName: options.profileName, playbackRate: 0 });
      await preview.ridePlayer.skip(options.durationSec);
    },
    { profileName, durationSec },
  );
}

async function startRide(
  app: PreviewPage,
  profileName: RideProfileName,
  durationSec: number,
): Promise<void> {
  await app.open('/');
  await app.press(app.t('ride.start'));
  await app.waitForText(app.t('ride.recording'));
  await playRide(app, profileName, durationSec);
}

function createAccessScene(access: LocationAccess): Scene {
  return async ({ page, open }) => {
    await open('/');
    await page.evaluate((value) => {
      preview.services.location.access = value;
      return preview.stores.locationAccess.refresh();
    }, access);
  };
}

function fillStorage({ page }: PreviewPage): Promise<void> {
  return page.evaluate(() => void (preview.services.keyValueStore.isFull = true));
}

export const scenes: Scenes = {
  homeFirstLaunch: createAccessScene('undetermined'),
  async home({ page, open }) {
    await open('/');
    await page.evaluate(() => preview.samples.loadRides(20));
  },
  homeDenied: createAccessScene('denied'),
  homeApproximate: createAccessScene('approximate'),
  homeLocationOff: createAccessScene('disabled'),
  async homeTooHot({ page, open, press, t }) {
    await open('/');
    await page.evaluate(() => void (preview.services.thermal.state = 'critical'));
    await press(t('ride.start'));
  },
  async homeInterrupted(app) {
    await startRide(app, '15 km/h', 60);
    await app.page.reload();
    await app.waitForText(app.t('ride.interruption.continue'));
  },
  async homeUnsaved(app) {
    await startRide(app, '15 km/h', 60);
    await fillStorage(app);
    await app.press(app.t('ride.stop'));
    await app.press(app.t('ride.stopDialog.confirm'));
    await app.waitForText(app.t('ride.unsaved.title'));
  },
  searching: (app) => startRide(app, 'tunnel', 0),
  recording: (app) => startRide(app, 'city', 1122),
  overspeed: (app) => startRide(app, '25 km/h', 3800),
  gpsWeak: (app) => startRide(app, 'weak GPS', 45),
  async gpsLost(app) {
    await startRide(app, '15 km/h', 60);
    await playRide(app, 'tunnel', 20);
  },
  async storageFull(app) {
    await startRide(app, '15 km/h', 60);
    await fillStorage(app);
    await playRide(app, '15 km/h', 10);
  },
  async paused(app) {
    await startRide(app, '15 km/h', 90);
    await app.press(app.t('ride.pause'));
  },
  async stopDialog(app) {
    await startRide(app, '15 km/h', 90);
    await app.press(app.t('ride.stop'));
  },
  async overlay(app) {
    await startRide(app, '15 km/h', 10);
    await app.press(app.t('common.tabs.shops'), 'tab');
  },
};
