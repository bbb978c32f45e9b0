import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RoundIcon } from '@/components/common/RoundIcon';
import { getVideoDurationSec, type InsuranceVideo } from '@/data/insuranceVideos';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, spacing } from '@/theme/tokens';

import { VideoPoster } from './VideoPoster';

type Props = {
  video: InsuranceVideo;
  /** False when the transcript stands in for the video. */
  isPlayable: boolean;
};

export function VideoCard({ video, isPlayable }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card onPress={() => router.navigate(`/insurance/${video.id}`)} style={styles.card}>
      <VideoPoster video={video} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">{video.title[language]}</AppText>
          <AppText variant="caption" tone="secondary">
            {isPlayable
              ? t('insurance.videoLength', { seconds: getVideoDurationSec(video) })
              : t('insurance.shortRead')}
          </AppText>
        </View>
        <RoundIcon
          name={isPlayable ? 'play' : 'book'}
          backgroundColor={colors.accent}
          color={colors.pastelText}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
