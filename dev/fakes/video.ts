import type { Video } from '@/services/video';

export type FakeVideo = Video;

export function createFakeVideo(): FakeVideo {
  return {};
}
