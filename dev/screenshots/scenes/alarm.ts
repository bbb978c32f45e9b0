import type { PreviewPage } from '../../browser/previewPage';
import type { Scenes } from '../scene';

async function soundAlarm({ open, press, t }: PreviewPage): Promise<void> {
  await open('/alarm');
  await press(t('alarm.start'));
}

export const scenes: Scenes = {
  async off({ open, waitForText, t }) {
    await open('/alarm');
    await waitForText(t('alarm.start'));
  },
  sounding: soundAlarm,
  async vibrationOnly(app) {
    await app.page.evaluate(() => void (preview.services.audio.isFailing = true));
    await soundAlarm(app);
    await app.waitForText(app.t('alarm.status.vibrationOnly'));
  },
  async dialFailed(app) {
    await app.page.evaluate(() => void (preview.services.links.isFailing = true));
    await soundAlarm(app);
    await app.press(app.t('alarm.callLabel'));
    await app.waitForText(app.t('common.dialFailed.message'));
  },
  async bar(app) {
    await soundAlarm(app);
    await app.open('/safety/notes');
  },
};
