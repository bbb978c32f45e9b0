import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Mascot } from '@/components/common/Mascot';
import { StatusPill } from '@/components/common/StatusPill';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getRoundScore, type QuizRound } from '@/logic/quizRound';
import { spacing } from '@/theme/tokens';

const GOOD_SCORE_RATIO = 0.7;

function getGrade(score: number, total: number): 'perfect' | 'good' | 'low' {
  if (score === total) return 'perfect';
  return score / total >= GOOD_SCORE_RATIO ? 'good' : 'low';
}

type Props = { round: QuizRound; previousBestScore: number | null };

export function ScoreCard({ round, previousBestScore }: Props): ReactElement {
  const { t } = useTranslation();
  const score = getRoundScore(round);
  const total = round.questions.length;
  const grade = getGrade(score, total);
  const isNewBest = previousBestScore !== null && score > previousBestScore;
  const best = { score: Math.max(score, previousBestScore ?? 0), total };
  const scoreLabel = t('quiz.result.score', { score, total });
  useAnnouncement(scoreLabel);

  return (
    <Card variant="pastel" style={styles.card}>
      <Animated.View entering={ZoomIn.duration(250)}>
        <Mascot pose={grade === 'low' ? 'waving' : 'cheering'} size={120} />
      </Animated.View>
      <AppText role="heading" variant="title" isCentered>
        {t(`quiz.result.grade.${grade}`)}
      </AppText>
      <View accessible role="group" aria-label={scoreLabel} style={styles.summary}>
        <AppText variant="figure" tone="accent" maxFontSizeMultiplier={1.3} style={styles.score}>
          {score}
          <AppText
            variant="figure"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.total}
          >
            /{total}
          </AppText>
        </AppText>
        <View style={styles.marks}>
          {round.questions.map(({ id, answerIndex }, index) =>
            round.selectedIndexes[index] === answerIndex ? (
              <Icon key={id} name="checkmark-circle" size={22} tone="ok" />
            ) : (
              <Icon key={id} name="close-circle-outline" size={22} tone="secondary" />
            ),
          )}
        </View>
      </View>
      {round.mode === 'scored' ? (
        <StatusPill
          isLarge
          icon="trophy"
          tone="caution"
          label={t(isNewBest ? 'quiz.result.newBest' : 'quiz.bestScore', best)}
        />
      ) : (
        <AppText variant="caption" tone="secondary" isCentered>
          {t('quiz.result.practiceNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  summary: { alignItems: 'center', marginBottom: spacing.xs },
  score: { fontSize: 60, lineHeight: 72 },
  total: { lineHeight: 72 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
});
