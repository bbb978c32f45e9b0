import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Mascot } from '@/components/common/Mascot';
import type { MascotPose } from '@/components/common/MascotFace';
import { spacing } from '@/theme/tokens';

type Props = {
  title: string;
  message: string;
  pose: MascotPose;
  /** The video's height, which keeps the transcript below from moving. */
  minHeight: number;
  /** The button for the next step. */
  children: ReactNode;
};

/** Takes the place of a video that has ended or failed. */
export function VideoMessage({ title, message, pose, minHeight, children }: Props): ReactElement {
  return (
    <Card variant="sunken" style={[styles.card, { minHeight }]}>
      <Mascot pose={pose} size={80} />
      <View>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.action}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  action: { minWidth: 180 },
});
