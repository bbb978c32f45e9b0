import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { CHECK_ITEM_COUNT, type CheckResult, countAnswers } from '@/logic/check';
import { radius, spacing } from '@/theme/tokens';

import { BicycleDrawing } from './BicycleDrawing';
import { toPartHighlights } from './partHighlights';

type Props = { bikeName?: string; results: readonly CheckResult[]; onChangeBike?: () => void };

export function CheckProgressCard({ bikeName, results, onChangeBike }: Props): ReactElement {
  const { t } = useTranslation();
  const answerCount = countAnswers(results);

  return (
    <Card variant="pastel" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <AppText variant="heading" numberOfLines={3}>
            {bikeName ?? t('check.unnamedBike')}
          </AppText>
          <AppText variant="label" tone="secondary">
            {answerCount === 0
              ? t('check.intro')
              : t('check.progress', { answerCount, itemCount: CHECK_ITEM_COUNT })}
          </AppText>
          <ProgressBar
            value={answerCount}
            max={CHECK_ITEM_COUNT}
            accessibilityLabel={t('check.progressLabel')}
          />
        </View>
        <BicycleDrawing highlights={toPartHighlights(results)} style={styles.drawing} />
      </View>
      {onChangeBike && (
        <Button
          variant="soft"
          icon="swap-horizontal"
          label={t('check.changeBike')}
          onPress={onChangeBike}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
  drawing: { width: '40%', borderRadius: radius.sm },
});
