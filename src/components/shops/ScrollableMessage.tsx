import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { spacing } from '@/theme/tokens';

/** An `EmptyState` for a screen that does not scroll by itself. */
export function ScrollableMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
