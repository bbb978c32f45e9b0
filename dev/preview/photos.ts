import { createFakePhotos, type FakePhotos } from '../fakes/photos';

export function createPreviewPhotos(): FakePhotos {
  return createFakePhotos();
}
