import { createFakeVideo, type FakeVideo } from '../fakes/video';

export function createPreviewVideo(): FakeVideo {
  return createFakeVideo();
}
