import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/common/Stat';
import { spacing } from '@/theme/tokens';

type Props = { stats: readonly { value: string; label: string }[]; isCentered?: boolean };

/** Compact figures across a card. Each is as wide as its text, and they wrap when they must. */
export function StatRow({ stats, isCentered }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <Stat
          key={label}
          value={value}
          label={label}
          isCentered={isCentered}
          style={styles.stat}
          valueStyle={styles.value}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1 },
  value: { fontSize: 20, lineHeight: 26 },
});
