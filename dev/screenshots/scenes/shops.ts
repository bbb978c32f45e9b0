import type { PreviewPage } from '../../browser/previewPage';
import type { RegistryMode } from '../../registry/replies';
import type { Scenes } from '../scene';

async function openMap({ open, waitForText, t }: PreviewPage): Promise<void> {
  await open('/shops');
  await waitForText(t('shops.nearest'));
}

async function setRegistryMode({ page }: PreviewPage, mode: RegistryMode): Promise<void> {
  await page.evaluate((value) => void (preview.services.shopRegistry.mode = value), mode);
}

async function denyLocation({ page }: PreviewPage): Promise<void> {
  await page.evaluate(async () => {
    preview.services.location.access = 'denied';
    await preview.stores.locationAccess.refresh();
  });
}

async function searchFor({ page, press, t }: PreviewPage, query: string): Promise<void> {
  await press(t('shops.search.title'));
  await page.getByRole('textbox').fill(query);
}

export const scenes: Scenes = {
  map: openMap,
  async card(app) {
    await openMap(app);
    await app.press('Pin: Sample Green Wheel');
  },
  async longCard(app) {
    await openMap(app);
    await app.page.evaluate(() => preview.stores.shops.selectShop('sample-7'));
  },
  async clusters(app) {
    await setRegistryMode(app, 'nationwide');
    await openMap(app);
    for (let zoomStep = 0; zoomStep < 7; zoomStep += 1) await app.press('Zoom out');
  },
  async list(app) {
    await openMap(app);
    await app.press(app.t('shops.showList'));
  },
  async municipalityList(app) {
    await setRegistryMode(app, 'nationwide');
    await openMap(app);
    await searchFor(app, 'kobe');
    await app.press('神戸市');
    await app.press(app.t('shops.showList'));
  },
  async offlineWithCache(app) {
    await openMap(app);
    await app.page.evaluate(() => preview.services.network.setOnline(false));
  },
  async refreshFailed(app) {
    await openMap(app);
    await setRegistryMode(app, 'serverError');
    await app.press(app.t('shops.refresh'));
    await app.waitForText(app.t('shops.footer.refreshFailed', { date: '' }).slice(0, 5));
  },
  async mapNotLoaded({ page, open, waitForText, t }) {
    await page.evaluate(() => void (preview.services.shopMap.isFailing = true));
    await open('/shops');
    await waitForText(t('shops.mapIssues.notLoaded.title'));
  },
  async noMapToken({ page, open, waitForText, t }) {
    await page.evaluate(() => void (preview.services.config.mapboxToken = null));
    await open('/shops');
    await waitForText(t('shops.mapIssues.notConfigured.title'));
  },
  async loading(app) {
    await setRegistryMode(app, 'timeout');
    await app.open('/shops');
    await app.waitForText(app.t('shops.loading'));
  },
  async offline({ page, open, waitForText, t }) {
    await page.evaluate(() => preview.services.network.setOnline(false));
    await open('/shops');
    await waitForText(t('shops.noShops.needsConnection'));
  },
  async serverError(app) {
    await setRegistryMode(app, 'serverError');
    await app.open('/shops');
    await app.waitForText(app.t('shops.noShops.needsConnection'));
  },
  async noRegistry({ page, open, waitForText, t }) {
    await page.evaluate(() => void (preview.services.config.shopRegistryUrl = null));
    await open('/shops');
    await waitForText(t('shops.noShops.nothingListed'));
  },
  async locationDenied(app) {
    await denyLocation(app);
    await app.open('/shops');
    await app.waitForText(app.t('shops.noOrigin.title'));
  },
  async locationDialog(app) {
    await openMap(app);
    await searchFor(app, 'setagaya');
    await app.press('世田谷区');
    await denyLocation(app);
    await app.press(app.t('shops.useMyLocation'));
    await app.waitForText(app.t('shops.noAccess.message'));
  },
  async search(app) {
    await openMap(app);
    await searchFor(app, 'kobe');
    await app.press('神戸市');
    await searchFor(app, '');
  },
  async searchResults(app) {
    await openMap(app);
    await searchFor(app, '府中');
  },
  async searchNoResults(app) {
    await openMap(app);
    await searchFor(app, '三軒茶屋');
  },
};
