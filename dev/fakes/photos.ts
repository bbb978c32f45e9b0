import type { Photos } from '@/services/photos';

export type FakePhotos = Photos;

export function createFakePhotos(): FakePhotos {
  return {};
}
