import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SirenStatus } from '@/services/audio';

import type { StoreContext } from './storeContext';
import { createVolumeOverride } from './volumeOverride';

const DOUBLE_TAP_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 1000;

/** `vibrationOnly` means that the alarm is on, but the siren cannot play and is being retried. */
export type AlarmStatus = 'off' | 'sounding' | 'vibrationOnly';

type AlarmState = { status: AlarmStatus };

/** The personal alarm. It ignores the sound and vibration settings, which govern ride warnings. */
export type AlarmStore = StoreApi<AlarmState> & {
  /** Handles a tap on the alarm button: starts or stops the alarm, unless it is a double tap. */
  toggle(): void;
  stop(): void;
};

export function createAlarmStore({ services, i18n }: StoreContext): AlarmStore {
  const { audio, clock, vibration } = services;
  const store = createStore<AlarmState>(() => ({ status: 'off' }));
  const volumeOverride = createVolumeOverride(services.volume);
  let isSirenPlaying = false;
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  let lastTapMs = -Infinity;

  function isOn(): boolean {
    return store.getState().status !== 'off';
  }

  function playSiren(): void {
    audio
      .playSiren({ title: i18n.t('alarm.notification'), onStatus: handleSirenStatus })
      .catch(() => handleSirenStatus('failed'));
  }

  // Android pauses timers in the background but still delivers status events, so these drive
  // the recovery.
  function handleSirenStatus(sirenStatus: SirenStatus): void {
    if (!isOn()) return;
    const wasPlaying = isSirenPlaying;
    isSirenPlaying = sirenStatus === 'playing';

    if (sirenStatus === 'failed') store.setState({ status: 'vibrationOnly' });
    if (isSirenPlaying) {
      store.setState({ status: 'sounding' });
      // Locking the screen can end the vibration.
      vibration.startAlarm();
      // Unplugging headphones switches to the speaker's own volume, which may be 0.
      volumeOverride.maximize();
    } else if (wasPlaying) {
      playSiren();
    }
  }

  function retrySiren(): void {
    if (isSirenPlaying) return;
    store.setState({ status: 'vibrationOnly' });
    vibration.startAlarm();
    playSiren();
  }

  function start(): void {
    store.setState({ status: 'sounding' });
    retryTimer = setInterval(retrySiren, RETRY_INTERVAL_MS);
    vibration.startAlarm();
    volumeOverride.maximize();
    playSiren();
  }

  function stop(): void {
    if (!isOn()) return;
    store.setState({ status: 'off' });
    isSirenPlaying = false;
    lastTapMs = -Infinity;
    clearInterval(retryTimer);
    audio.stopSiren();
    vibration.stopAlarm();
    volumeOverride.restore();
  }

  function toggle(): void {
    const nowMs = clock.now();
    const isDoubleTap = nowMs - lastTapMs < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap) {
      // Only a running alarm extends the interval, so a burst of taps always leaves it on.
      if (isOn()) lastTapMs = nowMs;
      return;
    }
    if (isOn()) stop();
    else start();
    lastTapMs = nowMs;
  }

  return { ...store, toggle, stop };
}
