import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Card } from './Card';

type Props = { children: ReactNode };

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
