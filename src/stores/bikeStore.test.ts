import { createSampleBikes } from '../../dev/samples/bikes';
import { launchStores } from '../../tests/support/launchStores';

const [sampleBike] = createSampleBikes(0);
const bike = { ...sampleBike, photoNames: ['side.jpg'], slipPhotoNames: ['slip.jpg'] };

/** Launches with `bike` saved, and with one more photo file that nothing references yet. */
async function launchWithBike() {
  const { services, stores, relaunch } = await launchStores();
  for (const name of ['side.jpg', 'slip.jpg', 'added.jpg']) {
    await services.photos.writeBytes(name, Uint8Array.of(1));
  }
  await stores.bikes.save(bike);
  const getFileNames = () => [...services.photos.files.keys()];
  return { services, stores, bikes: stores.bikes, relaunch, getFileNames };
}

test('removing a bike deletes its photos and no others', async () => {
  const { bikes, getFileNames } = await launchWithBike();
  await bikes.remove(bike.id);
  expect(getFileNames()).toEqual(['added.jpg']);
});

test('removing a bike removes its draft', async () => {
  const { bikes } = await launchWithBike();
  await bikes.saveDraft({ id: bike.id, values: bike });
  await bikes.remove(bike.id);
  expect(bikes.drafts.getState().records).toEqual([]);
});

test('a bike is removed even if its photos cannot be deleted', async () => {
  const { services, bikes } = await launchWithBike();
  services.photos.isFailing = true;
  expect(await bikes.remove(bike.id)).toBe(true);
});

test('saving a bike deletes the photos that it no longer has', async () => {
  const { bikes, getFileNames } = await launchWithBike();
  await bikes.save({ ...bike, photoNames: ['added.jpg'] });
  expect(getFileNames()).toEqual(['slip.jpg', 'added.jpg']);
});

test('a failed save deletes no photo', async () => {
  const { services, stores, bikes, getFileNames } = await launchWithBike();
  services.keyValueStore.isFull = true;
  stores.dialogs.subscribe(({ requests: [request] }) => request?.resolve(false));
  await bikes.save({ ...bike, photoNames: [] });
  expect(getFileNames()).toContain('side.jpg');
});

test('removing a draft deletes only the photos that the saved bike lacks', async () => {
  const { bikes, getFileNames } = await launchWithBike();
  await bikes.saveDraft({ id: bike.id, values: { ...bike, photoNames: ['added.jpg'] } });
  await bikes.removeDraft(bike.id);
  expect(getFileNames()).toEqual(['side.jpg', 'slip.jpg']);
});

test('the photos of a draft are still referenced after a restart', async () => {
  const { bikes, relaunch } = await launchWithBike();
  await bikes.saveDraft({ id: 'unsaved', values: { ...bike, photoNames: ['added.jpg'] } });
  const { stores } = await relaunch();
  expect(stores.bikes.getPhotoNames()).toContain('added.jpg');
});
