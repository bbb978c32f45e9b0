import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stat } from '@/components/common/Stat';
import { type ItemCounts, RECORD_KINDS } from '@/logic/backup';
import { spacing } from '@/theme/tokens';

const KINDS = [...RECORD_KINDS, 'photos'] as const;

type Props = { counts: Omit<ItemCounts, 'tracks'> };

export function ItemGrid({ counts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {KINDS.map((kind) => (
        <Stat
          key={kind}
          value={String(counts[kind])}
          label={t(`backup.kinds.${kind}`)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.33%' },
});
