import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { navigateBack } from '@/hooks/navigation';
import { spacing } from '@/theme/tokens';

type Props = { questionNumber: number; questionCount: number };

export function RoundHeader({ questionNumber, questionCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={navigateBack} />
      <View style={styles.bar}>
        <ProgressBar
          value={questionNumber}
          max={questionCount}
          accessibilityLabel={t('quiz.round.position', {
            number: questionNumber,
            total: questionCount,
          })}
        />
      </View>
      <AppText aria-hidden variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.counter}>
        {questionNumber}/{questionCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
