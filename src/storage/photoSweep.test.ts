import { getBikeFormValues } from '@/logic/bikeForm';

import { launchFullPhone } from '../../tests/support/phoneData';

const REFERENCED_NAMES = ['bike.jpg', 'slip.jpg', 'scene.jpg'];

async function launchWithExtraPhoto(name = 'extra.jpg') {
  const app = await launchFullPhone();
  await app.services.photos.writeBytes(name, Uint8Array.of(1));
  return app;
}

async function listPhotosAfterRelaunch(app) {
  await app.relaunch();
  return [...app.services.photos.files.keys()];
}

it('deletes only the photos that nothing references', async () => {
  expect(await listPhotosAfterRelaunch(await launchWithExtraPhoto())).toEqual(REFERENCED_NAMES);
});

it('keeps the photo of an unsaved bike form', async () => {
  const app = await launchWithExtraPhoto();
  const [bike] = app.stores.bikes.getState().records;
  const values = getBikeFormValues({ ...bike, photoNames: ['extra.jpg'] });
  await app.stores.bikes.saveDraft({ id: bike.id, values });
  expect(await listPhotosAfterRelaunch(app)).toContain('extra.jpg');
});

it('leaves a file that is not one of the app’s photos', async () => {
  const app = await launchWithExtraPhoto('.nomedia');
  expect(await listPhotosAfterRelaunch(app)).toContain('.nomedia');
});

it('does not block the launch when it fails', async () => {
  const app = await launchWithExtraPhoto();
  app.services.photos.isFailing = true;
  const { stores } = await app.relaunch();
  expect(stores.launch.getState().status).toBe('ready');
});
