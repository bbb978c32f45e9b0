import type { ComponentType } from 'react';

/** `loading` also covers rebuffering; `ready` covers playing and paused by the rider. */
export type PlaybackStatus = 'loading' | 'ready' | 'ended' | 'failed';

export type VideoPlayerProps = {
  url: string;
  onStatusChange(status: PlaybackStatus): void;
};

export type Video = {
  /**
   * Fills its parent and plays `url` silently, with the platform's controls, until it unmounts.
   * On iOS a mounted player changes the app's audio session, so never mount it during the alarm.
   */
  Player: ComponentType<VideoPlayerProps>;
};
