import type { Photos } from '@/services/photos';

export function createDevicePhotos(): Photos {
  return {};
}
