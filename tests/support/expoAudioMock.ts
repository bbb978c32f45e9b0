// Stands in for expo-audio. It models the silent switch and the screen lock from the library's
// native source, so it shows which calls are made, not what a phone does with them.

const DEFAULT_MODE = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};

export const phone = {
  mode: DEFAULT_MODE,
  players: [],
  isSilent: false,
  isLocked: false,
  isAudible() {
    const isMuted = phone.isSilent && !phone.mode.playsInSilentMode;
    const isSuspended = phone.isLocked && !phone.mode.shouldPlayInBackground;
    return !isMuted && !isSuspended && phone.players.some((player) => player.playing);
  },
};

export function resetPhone() {
  Object.assign(phone, { mode: DEFAULT_MODE, players: [], isSilent: false, isLocked: false });
}

export async function setAudioModeAsync(mode) {
  phone.mode = { ...DEFAULT_MODE, ...mode };
}

export function createAudioPlayer(source) {
  const listeners = [];
  const player = {
    source,
    playing: false,
    loop: false,
    volume: 1,
    currentTime: 0,
    emitStatus({ playing, error = null }) {
      player.playing = playing;
      listeners.forEach((listener) => listener({ playing, error }));
    },
    addListener: (_eventName, listener) => listeners.push(listener),
    play: () => player.emitStatus({ playing: true }),
    pause: () => player.emitStatus({ playing: false }),
    seekTo: async (timeSec) => void (player.currentTime = timeSec),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  phone.players.push(player);
  return player;
}
