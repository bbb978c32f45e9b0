import { createDeviceAudio } from '@/device/audio';

import { createFakeAudio, type FakeAudio } from '../fakes/audio';

/** Plays every sound for real, after the fake has recorded or refused the call. */
export function createPreviewAudio(): FakeAudio {
  const device = createDeviceAudio();
  const audio = createFakeAudio();
  const fake = { ...audio };
  audio.playCue = (cue) => fake.playCue(cue).then(() => device.playCue(cue));
  audio.playSiren = (options) => fake.playSiren(options).then(() => device.playSiren(options));
  audio.stopSiren = () => {
    fake.stopSiren();
    device.stopSiren();
  };
  return audio;
}
