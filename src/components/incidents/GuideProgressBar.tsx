import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { GUIDES } from '@/data/guides';
import { getGuideProgress } from '@/logic/guide';
import type { Incident } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

type Props = { incident: Incident };

export function GuideProgressBar({ incident }: Props): ReactElement {
  const { t } = useTranslation();
  const { doneCount, stepCount } = getGuideProgress(GUIDES[incident.kind], incident.stepsDone);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          value={doneCount}
          max={stepCount}
          accessibilityLabel={t('incidents.progress.title')}
        />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.count}>
        {t('incidents.progress.count', { doneCount, stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
