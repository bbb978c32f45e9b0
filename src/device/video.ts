import type { Video } from '@/services/video';

export function createDeviceVideo(): Video {
  return {};
}
