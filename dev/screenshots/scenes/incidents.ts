import type { IncidentKind } from '@/logic/incident';

import type { PreviewPage } from '../../browser/previewPage';
import type { Scenes } from '../scene';

async function openGuide({ open, press, t }: PreviewPage, kind: IncidentKind): Promise<void> {
  await open('/learn');
  await press(t(`incidents.guideTitle.${kind}`));
}

async function openSample({ page, open }: PreviewPage, href: string): Promise<void> {
  await page.evaluate(async () => {
    await preview.samples.loadBikes();
    await preview.samples.loadIncidents();
  });
  await open(href);
}

export const scenes: Scenes = {
  async accident(app) {
    await openGuide(app, 'accident');
  },
  async accidentPoliceStep(app) {
    await openGuide(app, 'accident');
    await app.page.getByRole('checkbox').nth(0).click();
    await app.page.getByRole('checkbox').nth(1).click();
  },
  async accidentPhotoStep(app) {
    await openGuide(app, 'accident');
    for (const index of [0, 1, 2, 3]) await app.page.getByRole('checkbox').nth(index).click();
    await app.page
      .getByRole('checkbox')
      .nth(4)
      .evaluate((element) => element.scrollIntoView());
  },
  async accidentDetailsUnsaved(app) {
    await openSample(app, '/incidents/sample-accident/details');
    await app.page.evaluate(() => void (preview.services.keyValueStore.isFull = true));
    await app.page.getByLabel(app.t('incidents.fields.phone'), { exact: true }).fill('090-12');
    await app.page.getByLabel(app.t('incidents.fields.name'), { exact: true }).focus();
  },
  async accidentLocating(app) {
    await app.page.evaluate(
      'preview.services.location.getCurrentFix = () => new Promise(() => {}); 0',
    );
    await openGuide(app, 'accident');
  },
  async accidentLocationDenied(app) {
    await app.page.evaluate(async () => {
      preview.services.location.access = 'denied';
      await preview.stores.locationAccess.refresh();
    });
    await openGuide(app, 'accident');
  },
  async accidentUnsaved(app) {
    await app.open('/learn');
    await app.page.evaluate(() => void (preview.services.keyValueStore.isFull = true));
    await openGuide(app, 'accident');
  },
  async accidentRecord(app) {
    await openSample(app, '/incidents/sample-accident');
    await app.scrollToText(app.t('incidents.record.title'));
  },
  async accidentDetails(app) {
    await openSample(app, '/incidents/sample-accident/details');
  },
  async accidentDetailsPosition(app) {
    await openSample(app, '/incidents/sample-accident/details');
    await app.scrollToText(app.t('incidents.sections.summary'));
  },
  async accidentPoliceCard(app) {
    await openSample(app, '/incidents/sample-accident/police-card');
  },
  async theftWithoutBike(app) {
    await openGuide(app, 'theft');
  },
  async theftBikeQuestion(app) {
    await app.page.evaluate(() => preview.samples.loadBikes());
    await openGuide(app, 'theft');
  },
  async theft(app) {
    await app.page.evaluate(() => preview.samples.loadBikes());
    await openGuide(app, 'theft');
    await app.press('Sample commuter');
  },
  async theftMissingNumber(app) {
    await app.page.evaluate(async () => {
      await preview.samples.loadBikes();
      const [bike] = preview.stores.bikes.getState().records;
      if (bike) await preview.stores.bikes.save({ ...bike, frameNo: '' });
    });
    await openGuide(app, 'theft');
    await app.press('Sample commuter');
  },
  async theftActions(app) {
    await openGuide(app, 'theft');
    await app.scrollToText(app.t('incidents.call.title'));
  },
  async theftDetails(app) {
    await openSample(app, '/incidents/sample-theft/details');
  },
  async theftPoliceCard(app) {
    await openSample(app, '/incidents/sample-theft/police-card');
  },
  async closed(app) {
    await openSample(app, '/incidents/sample-theft');
  },
  async deleteDialog(app) {
    await openSample(app, '/incidents/sample-theft');
    await app.press(app.t('incidents.record.delete'));
  },
  async shareFailed(app) {
    await openSample(app, '/incidents/sample-theft');
    await app.page.evaluate(() => void (preview.services.pdf.isFailing = true));
    await app.press(app.t('incidents.record.share'));
    await app.waitForText(app.t('incidents.record.shareFailedTitle'));
  },
  async list(app) {
    await openSample(app, '/incidents');
  },
  async listEmpty({ open }) {
    await open('/incidents');
  },
};
