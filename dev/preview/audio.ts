import { createFakeAudio, type FakeAudio } from '../fakes/audio';

export function createPreviewAudio(): FakeAudio {
  return createFakeAudio();
}
