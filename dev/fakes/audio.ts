import type { Audio, Cue, SirenOptions, SirenStatus } from '@/services/audio';

export type FakeAudio = Audio & {
  playedCues: Cue[];
  isSirenPlaying: boolean;
  /** While true, playback rejects. */
  isFailing: boolean;
  /** Puts the siren in `status` and reports it, as the phone's player does. */
  emitSirenStatus(status: SirenStatus): void;
};

export function createFakeAudio(): FakeAudio {
  let sirenOptions: SirenOptions | null = null;

  function activateSession(): void {
    if (audio.isFailing) throw new Error('The audio session could not be activated');
  }

  const audio: FakeAudio = {
    playedCues: [],
    isSirenPlaying: false,
    isFailing: false,
    async playCue(cue) {
      activateSession();
      audio.playedCues.push(cue);
    },
    async playSiren(options) {
      activateSession();
      sirenOptions = options;
      audio.emitSirenStatus('playing');
    },
    stopSiren() {
      sirenOptions = null;
      audio.isSirenPlaying = false;
    },
    emitSirenStatus(status) {
      if (!sirenOptions) return;
      audio.isSirenPlaying = status === 'playing';
      sirenOptions.onStatus(status);
    },
  };
  return audio;
}
