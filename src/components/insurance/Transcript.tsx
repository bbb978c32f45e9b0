import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { CAPTION_DURATION_SEC, type InsuranceVideo } from '@/data/insuranceVideos';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDuration } from '@/i18n/format';
import { spacing } from '@/theme/tokens';

type Props = {
  video: InsuranceVideo;
  /** Marks each caption with its start time instead of its number. */
  hasTimestamps: boolean;
};

export function Transcript({ video, hasTimestamps }: Props): ReactElement {
  const language = useLanguage();
  return (
    <ListGroup>
      {video.captions.map((caption, index) => (
        <View key={caption.id} style={styles.row}>
          <AppText aria-hidden variant="label" tone="accent" style={styles.marker}>
            {hasTimestamps ? formatDuration(index * CAPTION_DURATION_SEC) : index + 1}
          </AppText>
          <AppText style={styles.text}>{caption[language]}</AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  marker: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
