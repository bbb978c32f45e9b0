import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { useServices } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVideoPlayback } from '@/hooks/useVideoPlayback';
import { colors, radius } from '@/theme/tokens';

import { VideoMessage } from './VideoMessage';

const ASPECT_RATIO = 4 / 3;

const OUTCOMES = {
  failed: { pose: 'worried', actionKey: 'common.retry' },
  ended: { pose: 'cheering', actionKey: 'insurance.watchAgain' },
} as const;

type Props = { url: string };

/** The player with its loading, ended and failed states. */
export function VideoPanel({ url }: Props): ReactElement {
  const { t } = useTranslation();
  const { Player } = useServices().video;
  const { status, isPlayerMounted, reportStatus, restart } = useVideoPlayback();
  const [width, setWidth] = useState(0);
  const outcome = status === 'failed' || status === 'ended' ? status : null;
  useAnnouncement(outcome && t(`insurance.${outcome}.title`));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {outcome ? (
        <VideoMessage
          title={t(`insurance.${outcome}.title`)}
          message={t(`insurance.${outcome}.message`)}
          pose={OUTCOMES[outcome].pose}
          minHeight={width / ASPECT_RATIO}
        >
          <Button
            variant="outline"
            icon="refresh"
            label={t(OUTCOMES[outcome].actionKey)}
            onPress={restart}
          />
        </VideoMessage>
      ) : (
        <View style={styles.frame}>
          {isPlayerMounted && <Player url={url} onStatusChange={reportStatus} />}
          {status === 'loading' && (
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
              <LoadingState message={t('insurance.loading')} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  // Seeking also rebuffers, so the overlay must leave the player's controls usable.
  overlay: { pointerEvents: 'none', backgroundColor: colors.backdrop },
});
