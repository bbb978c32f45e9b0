import { pick } from 'es-toolkit/object';

import { getBikePhotoNames } from '@/logic/bike';
import { getBikeFormValues } from '@/logic/bikeForm';

import { createSampleBikes } from '../../dev/samples/bikes';
import { launchFullPhone, readPhoneData } from '../support/phoneData';
import { describeFaults } from './harness';

const getFirstRecord = (store) => store.getState().records[0];

/** Makes the calls of the bike form. A photo request that fails is made again. */
async function saveBikeWithNewPhoto({ services, stores }, bike) {
  const pickPhoto = () => services.photos.pick({ source: 'camera', maxCount: 1, fieldId: 'bike' });
  const saveDraft = (values) =>
    stores.bikes.saveDraft({ id: bike.id, values: getBikeFormValues(values) });

  if (!(await saveDraft(bike))) return;
  const result = await pickPhoto().catch(() => pickPhoto().catch(() => null));
  if (!result) return;
  const editedBike = { ...bike, photoNames: result.names };
  await saveDraft(editedBike);
  if (await stores.bikes.save(editedBike)) await stores.bikes.removeDraft(bike.id);
}

/** Returns each saved bike with the contents of its photos in place of their random names. */
async function readBikesWithPhotos(app) {
  const { bikes, photos } = await readPhoneData(app);
  return bikes.map((bike) => ({
    ...pick(bike, ['id', 'frameNo']),
    photos: getBikePhotoNames(bike).map((name) => photos[name]),
  }));
}

describeFaults('adding a bike with a photo', {
  run: (app) => saveBikeWithNewPhoto(app, createSampleBikes(app.services.clock.now())[0]),
  readState: readBikesWithPhotos,
  writeCount: 6,
});

describeFaults('replacing the photo of a bike', {
  launch: launchFullPhone,
  run: (app) => saveBikeWithNewPhoto(app, getFirstRecord(app.stores.bikes)),
  readState: readBikesWithPhotos,
  writeCount: 7,
});

describeFaults('deleting a bike with photos', {
  launch: launchFullPhone,
  run: ({ stores }) => stores.bikes.remove(getFirstRecord(stores.bikes).id),
  writeCount: 4,
});

describeFaults('deleting an incident with a photo', {
  launch: launchFullPhone,
  run: ({ stores }) => stores.incidents.remove(getFirstRecord(stores.incidents)),
  writeCount: 2,
});
