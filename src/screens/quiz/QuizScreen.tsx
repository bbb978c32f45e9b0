import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { MascotSpeech } from '@/components/common/MascotSpeech';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { Stat } from '@/components/common/Stat';
import { TopicRow } from '@/components/quiz/TopicRow';
import { ContentDateNote } from '@/components/rules/ContentDateNote';
import { QUESTION_BANK } from '@/data/quiz';
import { useQuizProgress } from '@/hooks/useQuizProgress';
import { ROUND_QUESTION_COUNT } from '@/logic/quiz';
import type { QuizScope } from '@/logic/quizDraw';
import { colors } from '@/theme/tokens';

function openRound(scope: QuizScope): void {
  router.navigate(`/quiz/${scope}`);
}

export function QuizScreen(): ReactElement {
  const { t } = useTranslation();
  const { bestScore, mistakeCount, topics } = useQuizProgress();
  const correctCount = sumBy(topics, (topic) => topic.correctCount);
  const total = ROUND_QUESTION_COUNT;

  return (
    <Screen
      header={<ScreenHeader title={t('quiz.title')} />}
      footer={<Button icon="play" label={t('quiz.start')} onPress={() => openRound('all')} />}
    >
      <MascotSpeech>
        <AppText variant="bodyStrong">
          {t(bestScore === null ? 'quiz.greeting.first' : 'quiz.greeting.again', { total })}
        </AppText>
      </MascotSpeech>

      {bestScore !== null && (
        <Card variant="pastel" style={styles.stats}>
          <Stat
            isCentered
            value={`${bestScore}/${total}`}
            label={t('quiz.stats.best')}
            style={styles.stat}
          />
          <Stat
            isCentered
            value={`${correctCount}/${QUESTION_BANK.length}`}
            label={t('quiz.stats.learned')}
            style={styles.stat}
          />
        </Card>
      )}

      {mistakeCount > 0 && (
        <ListGroup>
          <ListRow
            title={t('quiz.mistakes.title')}
            subtitle={t('quiz.mistakes.count', { count: mistakeCount })}
            leading={
              <RoundIcon
                name="refresh"
                backgroundColor={colors.caution}
                color={colors.pastelText}
              />
            }
            onPress={() => openRound('mistakes')}
          />
        </ListGroup>
      )}

      <Section title={t('quiz.progress.title')}>
        <AppText variant="caption" tone="secondary">
          {t('quiz.progress.hint')}
        </AppText>
        <ListGroup>
          {topics.map((progress) => (
            <TopicRow
              key={progress.topic}
              progress={progress}
              onPress={() => openRound(progress.topic)}
            />
          ))}
        </ListGroup>
      </Section>
      <ContentDateNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row' },
  stat: { flex: 1 },
});
