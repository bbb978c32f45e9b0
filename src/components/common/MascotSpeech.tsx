import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Mascot } from './Mascot';
import type { MascotPose } from './MascotFace';

type Props = {
  children: ReactNode;
  pose?: MascotPose;
  mascotSize?: number;
  onPress?: () => void;
};

/** The mascot beside a speech bubble that holds `children`. */
export function MascotSpeech({ children, pose, mascotSize = 100, onPress }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Card variant="white" onPress={onPress} style={styles.bubble}>
        {children}
      </Card>
      <Mascot pose={pose} size={mascotSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    flex: 1,
    marginBottom: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.pastelBorder,
    borderBottomRightRadius: spacing.xs,
  },
});
