import { createDeviceVideo } from '@/device/video';

import { createFakeVideo, type FakeVideo } from '../fakes/video';

/** expo-video also runs in a browser, so the preview plays through the real adapter. */
export function createPreviewVideo(): FakeVideo {
  return { ...createFakeVideo(), ...createDeviceVideo() };
}
