export type Cue = 'overspeed' | 'gpsLost';

/** `paused` follows an interruption, such as a call, another player or unplugged headphones. */
export type SirenStatus = 'playing' | 'paused' | 'failed';

export type SirenOptions = {
  /** The title of the playback notification on Android. */
  title: string;
  /** Called on each change, and about once a second during playback, also in the background. */
  onStatus(status: SirenStatus): void;
};

/** Every sound plays in silent mode and with the screen locked. */
export type Audio = {
  /** Starts a short sound over ducked music. Rejects when the audio system refuses. */
  playCue(cue: Cue): Promise<void>;
  /** Starts or resumes the looping siren. Rejects when the audio system refuses. */
  playSiren(options: SirenOptions): Promise<void>;
  stopSiren(): void;
};
