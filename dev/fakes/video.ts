import { useEffect } from 'react';

import type { Video, VideoPlayerProps } from '@/services/video';

export type FakeVideo = Video & {
  /** The props of the mounted player, or null. Its status changes only through `onStatusChange`. */
  mountedPlayer: VideoPlayerProps | null;
};

export function createFakeVideo(): FakeVideo {
  const video: FakeVideo = { Player, mountedPlayer: null };

  function Player(props: VideoPlayerProps): null {
    useEffect(() => {
      video.mountedPlayer = props;
      return () => void (video.mountedPlayer = null);
    }, [props]);
    return null;
  }

  return video;
}
