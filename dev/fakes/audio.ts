import type { Audio, Cue } from '@/services/audio';

export type FakeAudio = Audio & {
  playedCues: Cue[];
  /** While true, playback rejects. */
  isFailing: boolean;
};

export function createFakeAudio(): FakeAudio {
  const audio: FakeAudio = {
    playedCues: [],
    isFailing: false,
    async playCue(cue) {
      if (audio.isFailing) throw new Error('The audio session could not be activated');
      audio.playedCues.push(cue);
    },
  };
  return audio;
}
