import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { Video, VideoPlayerProps } from '@/services/video';

/** The videos have no sound, so they take no audio focus and leave the rider's music playing. */
function configurePlayer(player: VideoPlayer): void {
  player.audioMixingMode = 'mixWithOthers';
  player.muted = true;
}

function Player({ url, onStatusChange }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(url, configurePlayer);
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    let hasStarted = false;

    // `idle` is ignored: it precedes loading and, on Android, also follows the end.
    function handleStatus(status: VideoPlayerStatus): void {
      if (status === 'error') reportStatus('failed');
      if (status === 'loading') reportStatus('loading');
      if (status === 'readyToPlay') {
        reportStatus('ready');
        if (!hasStarted) player.play();
        hasStarted = true;
      }
    }

    const subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatus(status)),
      player.addListener('playToEnd', () => reportStatus('ended')),
    ];
    // Loading starts with the player's creation, so its result can precede the subscription.
    handleStatus(player.status);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  return (
    <VideoView
      player={player}
      // The native full-screen view would hide the app's ended and error states.
      fullscreenOptions={{ enable: false }}
      // Android's default SurfaceView ignores the parent's rounded corners.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      playsInline
      style={styles.video}
    />
  );
}

export function createDeviceVideo(): Video {
  return { Player };
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
