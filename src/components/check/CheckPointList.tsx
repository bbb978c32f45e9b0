import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLanguage } from '@/hooks/useLanguage';
import type { CheckPoint } from '@/logic/check';
import { spacing } from '@/theme/tokens';

import { NumberBadge } from './NumberBadge';

type Props = { points: readonly CheckPoint[] };

export function CheckPointList({ points }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card style={styles.card}>
      {points.map(({ text, equipment }, index) => (
        <View key={text.en} accessible style={styles.row}>
          <NumberBadge value={index + 1} />
          <View style={styles.text}>
            {equipment && (
              <AppText variant="label" tone="accent">
                {t(`check.item.equipment.${equipment}`)}
              </AppText>
            )}
            <AppText>{text[language]}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
});
