import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuizQuestion } from '@/logic/quizQuestion';
import { spacing } from '@/theme/tokens';

import { Explanation } from './Explanation';

type Props = { question: QuizQuestion; isCorrect: boolean };

export function AnswerFeedback({ question, isCorrect }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const verdict = t(isCorrect ? 'quiz.round.correct' : 'quiz.round.wrong');
  useAnnouncement(`${verdict}\n${question.explanation[language]}`);

  return (
    <Animated.View entering={FadeInDown.duration(200)}>
      <Card variant="pastel">
        <View style={styles.verdict}>
          <Icon
            name={isCorrect ? 'checkmark-circle' : 'alert-circle'}
            size={26}
            tone={isCorrect ? 'ok' : 'caution'}
          />
          <AppText role="heading" variant="title" style={styles.verdictText}>
            {verdict}
          </AppText>
        </View>
        <Explanation question={question} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  verdictText: { flex: 1 },
});
