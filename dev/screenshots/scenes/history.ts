import { TRACK_KEY_PREFIX } from '@/storage/rideStorage';

import type { PreviewPage } from '../../browser/previewPage';
import { createSampleRide, type SampleRide } from '../../samples/rides';
import type { Scenes } from '../scene';

const START_MS = Date.parse('2027-01-10T09:04:00Z');
const CITY_RIDE = createSampleRide({ index: 0, startMs: START_MS, durationSec: 1800 });
const INTERRUPTED_RIDE = createSampleRide({ index: 3, startMs: START_MS, durationSec: 845 });
const TEN_HOUR_RIDE = createSampleRide({ index: 1, startMs: START_MS, durationSec: 36_000 });

export async function openHistory(
  { page, open, waitForText, t }: PreviewPage,
  rideCount: number,
): Promise<void> {
  await page.evaluate((count) => preview.samples.loadRides(count), rideCount);
  await open('/history');
  await waitForText(t('history.totals.week.current'));
}

export async function swipeLastRide({ page }: PreviewPage): Promise<void> {
  const row = page.getByRole('button', { name: /^[^,]+, [\d.]+ km, / }).last();
  await row.hover();
  const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.move(x + 250, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 30, { steps: 8 });
  await page.mouse.up();
}

function saveRide({ page }: PreviewPage, sample: SampleRide): Promise<void> {
  return page.evaluate(({ ride, track }) => preview.stores.rideHistory.add(ride, track), sample);
}

async function openSummary(app: PreviewPage, sample: SampleRide): Promise<void> {
  await saveRide(app, sample);
  await app.open(`/rides/${sample.ride.id}`);
  await app.waitForText(app.t('history.speed.title'));
}

function scrollToDelete({ page, t }: PreviewPage): Promise<void> {
  return page.getByRole('button', { name: t('history.summary.delete') }).scrollIntoViewIfNeeded();
}

export const scenes: Scenes = {
  async empty({ open, waitForText, t }) {
    await open('/history');
    await waitForText(t('history.empty.title'));
  },
  async week(app) {
    await openHistory(app, 40);
    await app.press(app.t('history.totals.week.previous'));
  },
  async month(app) {
    await openHistory(app, 60);
    await app.press(app.t('history.totals.month.name'), 'radio');
    await app.press(app.t('history.totals.month.previous'));
  },
  async swiped(app) {
    await openHistory(app, 5);
    await swipeLastRide(app);
  },
  capNear: (app) => openHistory(app, 480),
  capFull: (app) => openHistory(app, 500),
  summary: (app) => openSummary(app, CITY_RIDE),
  summaryInterrupted: (app) => openSummary(app, INTERRUPTED_RIDE),
  summaryTenHours: (app) => openSummary(app, TEN_HOUR_RIDE),
  async summaryEvents(app) {
    await openSummary(app, TEN_HOUR_RIDE);
    await scrollToDelete(app);
  },
  async summaryDelete(app) {
    await openSummary(app, CITY_RIDE);
    await app.press(app.t('history.summary.delete'));
    await app.waitForText(app.t('history.deletion.title'));
  },
  async summaryShareFailed(app) {
    await openSummary(app, CITY_RIDE);
    await app.page.evaluate(() => void (preview.services.sharing.isFailing = true));
    await app.press(app.t('history.share.action'));
    await app.waitForText(app.t('history.share.failedTitle'));
  },
  async summaryNoRoute(app) {
    const totals = { distanceM: 0, avgKmh: 0, maxKmh: 0, overspeedSec: 0, overspeedEvents: [] };
    await saveRide(app, { ride: { ...CITY_RIDE.ride, ...totals }, track: [] });
    await app.open(`/rides/${CITY_RIDE.ride.id}`);
    await app.waitForText(app.t('history.route.empty.title'));
  },
  async summaryRouteMissing(app) {
    await saveRide(app, CITY_RIDE);
    const trackKey = TRACK_KEY_PREFIX + CITY_RIDE.ride.id;
    await app.page.evaluate((key) => preview.services.keyValueStore.removeMany([key]), trackKey);
    await app.open(`/rides/${CITY_RIDE.ride.id}`);
    await app.waitForText(app.t('history.route.missing.title'));
  },
  async summaryRouteFailed(app) {
    await saveRide(app, CITY_RIDE);
    await app.page.evaluate(() => void (preview.services.keyValueStore.isLocked = true));
    await app.open(`/rides/${CITY_RIDE.ride.id}`);
    await app.waitForText(app.t('history.route.failed.title'));
  },
  async summaryLoading(app) {
    await saveRide(app, CITY_RIDE);
    await app.page.evaluate(
      'preview.stores.rideHistory.loadTrack = () => new Promise(() => {}); undefined',
    );
    await app.open(`/rides/${CITY_RIDE.ride.id}`);
    await app.waitForText(app.t('history.route.loading'));
  },
};
