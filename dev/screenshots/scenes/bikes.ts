import type { PreviewPage } from '../../browser/previewPage';
import { chooseSamplePhoto } from '../../browser/samplePhotos';
import type { Scenes } from '../scene';

const BIKE_PATH = '/bike/sample-commuter';

async function openWithSamples({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(() => preview.samples.loadBikes());
  await open(href);
}

async function addPhotos(app: PreviewPage): Promise<void> {
  const { page, t } = app;
  for (const [field, subject] of [
    ['photoNames', 'bike'],
    ['slipPhotoNames', 'slip'],
  ] as const) {
    const label = t(`bikes.fields.${field}`);
    await chooseSamplePhoto(app, `${t('bikes.photos.library')}: ${label}`, subject);
    await page
      .getByRole('button', { name: t('bikes.photos.view', { label, number: 1 }) })
      .waitFor();
  }
}

async function openDetailWithPhotos(app: PreviewPage): Promise<void> {
  await openWithSamples(app, BIKE_PATH);
  await app.press(app.t('common.edit'));
  await addPhotos(app);
  await app.press(app.t('common.save'));
  await app.waitForText(app.t('bikes.detail.title'));
}

/** Opens `href` with a bike that has the longest values and expired cover. */
async function openWithLongValues(app: PreviewPage, href: string): Promise<void> {
  await openWithSamples(app, '/bikes');
  await app.page.evaluate(async () => {
    const [bike] = preview.stores.bikes.getState().records;
    if (!bike) throw new Error('The sample bikes are not loaded');
    await preview.stores.bikes.save({
      ...bike,
      nickname: 'Sample 保育園の送り迎えと週末の買い物に使っている電動アシスト自転車',
      frameNo: 'WSBC604123456789WSBC6041234567',
      insurance: { ...bike.insurance, validUntil: '2026-04-12' },
    });
  });
  await app.open(href);
}

export const scenes: Scenes = {
  empty: ({ open }) => open('/bikes'),
  list: (app) => openWithSamples(app, '/bikes'),
  listLongValues: (app) => openWithLongValues(app, '/bikes'),
  async draft(app) {
    await openWithSamples(app, '/bikes');
    await app.page.evaluate(async () => {
      const [bike] = preview.stores.bikes.getState().records;
      if (bike) await preview.stores.bikes.saveDraft({ id: bike.id, values: bike });
    });
  },
  form: ({ open }) => open('/bike/new'),
  async formErrors(app) {
    const { page, open, press, t } = app;
    await open('/bike/new');
    await page.getByLabel(t('bikes.fields.nickname')).fill('Sample');
    await page.getByLabel(t('bikes.fields.frameNo')).fill('B4K/123');
    await page.getByLabel(t('bikes.fields.claimsPhone')).fill('123-456');
    await press(t('common.save'));
    await app.scrollToText(t('bikes.fields.frameNo'));
  },
  async formDate(app) {
    await openWithSamples(app, `${BIKE_PATH}/edit`);
    await app.press(`${app.t('bikes.fields.purchaseDate')}: `);
    await app.scrollToText(app.t('bikes.fields.colour'));
  },
  async formPhotos(app) {
    await openWithSamples(app, `${BIKE_PATH}/edit`);
    await addPhotos(app);
    await app.scrollToText(app.t('bikes.fields.photoNames'));
  },
  async cameraDenied(app) {
    const { page, open, press, t } = app;
    await open('/bike/new');
    await page.evaluate(() => void (preview.services.photos.isCameraDenied = true));
    await press(`${t('bikes.photos.camera')}: ${t('bikes.fields.photoNames')}`);
    await app.waitForText(t('bikes.photos.denied.title'));
    await app.scrollToText(t('bikes.fields.photoNames'));
  },
  async discardDialog({ page, open, press, t }) {
    await open('/bike/new');
    await page.getByLabel(t('bikes.fields.nickname')).fill('Sample');
    await press(t('common.back'));
  },
  detail: (app) => openWithSamples(app, BIKE_PATH),
  detailPhoto: openDetailWithPhotos,
  async detailEnd(app) {
    await openDetailWithPhotos(app);
    await app.scrollToText(app.t('bikes.detail.delete'));
  },
  async detailNameOnly({ page, open, press, t }) {
    await open('/bikes');
    await open('/bike/new');
    await page.getByLabel(t('bikes.fields.nickname')).fill('Sample');
    await press(t('common.save'));
    await press(t('bikes.insuranceStatus.none'));
  },
  async deleteDialog(app) {
    await openWithSamples(app, BIKE_PATH);
    await app.press(app.t('bikes.detail.delete'));
  },
  policeCard: (app) => openWithSamples(app, `${BIKE_PATH}/police-card`),
  policeCardLongValues: (app) => openWithLongValues(app, `${BIKE_PATH}/police-card`),
  async photo(app) {
    await openDetailWithPhotos(app);
    const label = app.t('bikes.fields.slipPhotoNames');
    await app.press(app.t('bikes.photos.view', { label, number: 1 }));
  },
  async photoMissing({ open, waitForText, t }) {
    await open('/photo/missing.jpg');
    await waitForText(t('bikes.photos.missing.title'));
  },
};
