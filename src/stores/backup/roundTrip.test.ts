import fc from 'fast-check';

import { DAY_MS } from '@/logic/time';

import { createSampleBikes } from '../../../dev/samples/bikes';
import { createSampleIncidents } from '../../../dev/samples/incidents';
import { createSampleRide } from '../../../dev/samples/rides';
import { exportBackup, restoreBackup } from '../../../tests/support/backup';
import { launchStores } from '../../../tests/support/launchStores';
import { readPhoneData } from '../../../tests/support/phoneData';

/** Any UTF-16 text, including control characters and unpaired surrogates. */
const textArbitrary = fc.string({
  minLength: 1,
  unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)),
});

const phoneArbitrary = fc.record({
  settings: fc.record({
    refSpeedKmh: fc.integer({ min: 5, max: 40 }),
    weightKg: fc.double({ min: 30, max: 200, noNaN: true }),
    soundOn: fc.boolean(),
    language: fc.constantFrom('system', 'ja', 'en'),
  }),
  rideDurationsSec: fc.array(fc.integer({ min: 5, max: 600 }), { maxLength: 5 }),
  nickname: textArbitrary,
  notes: textArbitrary,
  photos: fc.array(fc.uint8Array(), { maxLength: 3 }),
});

async function launchPhone({ settings, rideDurationsSec, nickname, notes, photos }) {
  const app = await launchStores();
  const { services, stores } = app;
  const nowMs = services.clock.now();
  await stores.settings.update(settings);
  for (const [index, durationSec] of rideDurationsSec.entries()) {
    const { ride, track } = createSampleRide({
      index,
      startMs: nowMs - index * DAY_MS,
      durationSec,
    });
    await stores.rideHistory.add(ride, track);
  }
  for (const [index, bytes] of photos.entries())
    await services.photos.writeBytes(`${index}.jpg`, bytes);
  const photoNames = [...services.photos.files.keys()];
  await stores.bikes.save({ ...createSampleBikes(nowMs)[0], nickname, photoNames });
  await stores.incidents.save({ ...createSampleIncidents(nowMs).accident, notes });
  return app;
}

it('restores any phone’s backup onto an empty phone with everything equal', async () => {
  const property = fc.asyncProperty(phoneArbitrary, async (contents) => {
    const oldPhone = await launchPhone(contents);
    const newPhone = await launchStores();

    await restoreBackup(newPhone, await exportBackup(oldPhone));

    expect(await readPhoneData(await newPhone.relaunch())).toEqual(await readPhoneData(oldPhone));
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
