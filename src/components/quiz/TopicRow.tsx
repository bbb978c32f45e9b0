import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Touchable } from '@/components/common/Touchable';
import type { TopicProgress } from '@/logic/quizProgress';
import type { QuizTopic } from '@/logic/quizQuestion';
import { colors, spacing } from '@/theme/tokens';

const TOPIC_ICONS: Record<QuizTopic, IconName> = {
  roads: 'bicycle',
  junctions: 'hand-left',
  signs: 'trail-sign',
  equipment: 'flashlight',
  manners: 'walk',
  conduct: 'phone-portrait',
  tickets: 'receipt',
  incidents: 'medkit',
  trivia: 'bulb',
};

type Props = { progress: TopicProgress; onPress(): void };

export function TopicRow({ progress, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { topic, correctCount, questionCount } = progress;
  const name = t(`quiz.topics.${topic}`);
  const label = t('quiz.progress.label', { topic: name, correctCount, questionCount });

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {correctCount === questionCount ? (
        <RoundIcon name="checkmark-sharp" backgroundColor={colors.ok} color={colors.pastelText} />
      ) : (
        <RoundIcon name={TOPIC_ICONS[topic]} />
      )}
      <View aria-hidden style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" tone="secondary" style={styles.count}>
            {correctCount}/{questionCount}
          </AppText>
        </View>
        <ProgressBar value={correctCount} max={questionCount} accessibilityLabel={label} />
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
