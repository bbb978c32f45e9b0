import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Mascot } from './Mascot';
import type { MascotPose } from './MascotFace';

type Props = {
  title: string;
  message?: string;
  pose?: MascotPose;
  /** Buttons for the next step. */
  children?: ReactNode;
};

/** Fills its parent with an empty, offline or error message. */
export function EmptyState({ title, message, pose, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={132} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
