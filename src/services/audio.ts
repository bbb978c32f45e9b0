export type Cue = 'overspeed' | 'gpsLost';

export type Audio = {
  /** Starts a short sound over ducked music. Rejects when the audio system refuses. */
  playCue(cue: Cue): Promise<void>;
};
