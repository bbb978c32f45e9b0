import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { Audio, Cue, SirenOptions } from '@/services/audio';

const SIREN_SOURCE: number = require('@assets/sounds/siren.wav');
const CUE_SOURCES: Record<Cue, number> = {
  overspeed: require('@assets/sounds/overspeed.wav'),
  gpsLost: require('@assets/sounds/gps-lost.wav'),
};

// The mode is global, omitted fields are reset, and expo-video changes it. Each sound sets it anew.
const CUE_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};
const SIREN_MODE: Partial<AudioMode> = { ...CUE_MODE, interruptionMode: 'doNotMix' };

const SIREN_STATUS_INTERVAL_MS = 1000;

function playAtFullVolume(player: AudioPlayer): void {
  // An interruption can leave the player's volume halved.
  player.volume = 1;
  player.play();
}

/** expo-audio releases the audio session by itself once no player is playing. */
export function createDeviceAudio(): Audio {
  const cuePlayers: Partial<Record<Cue, AudioPlayer>> = {};
  let sirenPlayer: AudioPlayer | null = null;
  let isSirenRequested = false;

  function createSirenPlayer(onStatus: SirenOptions['onStatus']): AudioPlayer {
    const player = createAudioPlayer(SIREN_SOURCE, { updateInterval: SIREN_STATUS_INTERVAL_MS });
    player.loop = true;
    player.addListener('playbackStatusUpdate', ({ playing, error }) => {
      if (player !== sirenPlayer) return;
      if (error) {
        // A failed player cannot play again; the next playSiren call creates another.
        releaseSirenPlayer();
        onStatus('failed');
      } else {
        onStatus(playing ? 'playing' : 'paused');
      }
    });
    return player;
  }

  // Pausing is not enough: expo-audio resumes an interrupted player when the interruption ends.
  function releaseSirenPlayer(): void {
    if (!sirenPlayer) return;
    const player = sirenPlayer;
    sirenPlayer = null;
    player.pause();
    player.clearLockScreenControls();
    player.remove();
    player.release();
  }

  return {
    async playCue(cue) {
      if (!isSirenRequested) await setAudioModeAsync(CUE_MODE);
      const player = (cuePlayers[cue] ??= createAudioPlayer(CUE_SOURCES[cue]));
      if (player.currentTime > 0) await player.seekTo(0);
      playAtFullVolume(player);
    },
    async playSiren({ title, onStatus }) {
      isSirenRequested = true;
      await setAudioModeAsync(SIREN_MODE);
      if (!isSirenRequested) return;

      const isNewPlayer = sirenPlayer === null;
      sirenPlayer ??= createSirenPlayer(onStatus);
      playAtFullVolume(sirenPlayer);
      if (isNewPlayer && Platform.OS === 'android') {
        // Starts the foreground service, without which background playback ends after 3 minutes.
        sirenPlayer.setActiveForLockScreen(true, { title }, { isLiveStream: true });
      }
    },
    stopSiren() {
      isSirenRequested = false;
      releaseSirenPlayer();
    },
  };
}
