import { useEffect, useState } from 'react';

import type { PlaybackStatus } from '@/services/video';

import { useIsOnline } from './useIsOnline';

const LOAD_TIMEOUT_MS = 15_000;

/** Long enough for a retry without a connection to show that it was tried. */
const OFFLINE_TIMEOUT_MS = 1000;

type VideoPlayback = {
  status: PlaybackStatus;
  /** A buffered video keeps its player when the connection drops. */
  isPlayerMounted: boolean;
  /** Ignored after `ended` or `failed`, since events keep arriving until the player unmounts. */
  reportStatus(status: PlaybackStatus): void;
  restart(): void;
};

/** Holds a video's status, and fails a load or a stall that outlasts its timeout. */
export function useVideoPlayback(): VideoPlayback {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<PlaybackStatus>(isOnline ? 'loading' : 'failed');

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutMs = isOnline ? LOAD_TIMEOUT_MS : OFFLINE_TIMEOUT_MS;
    const timer = setTimeout(() => setStatus('failed'), timeoutMs);
    return () => clearTimeout(timer);
  }, [status, isOnline]);

  return {
    status,
    isPlayerMounted: status === 'ready' || (status === 'loading' && isOnline),
    reportStatus: (reported) =>
      setStatus((current) => (current === 'ended' || current === 'failed' ? current : reported)),
    restart: () => setStatus('loading'),
  };
}
