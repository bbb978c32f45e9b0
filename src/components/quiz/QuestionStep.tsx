import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import type { MascotPose } from '@/components/common/MascotFace';
import { MascotSpeech } from '@/components/common/MascotSpeech';
import { Screen } from '@/components/common/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import type { QuizQuestion } from '@/logic/quizQuestion';
import { isRoundComplete, type QuizRound } from '@/logic/quizRound';
import { spacing } from '@/theme/tokens';

import { AnswerFeedback } from './AnswerFeedback';
import { AnswerOptions } from './AnswerOptions';
import { Illustration } from './illustrations/Illustration';
import { RoundHeader } from './RoundHeader';

/** Below this window width at the default font size, the question needs the mascot's space. */
const COMPACT_WIDTH = 360;

type Props = {
  round: QuizRound;
  question: QuizQuestion;
  onAnswer(optionIndex: number): void;
  onNext(): void;
};

function getMascotPose({ answerIndex }: QuizQuestion, selectedIndex: number | null): MascotPose {
  if (selectedIndex === null) return 'thinking';
  return selectedIndex === answerIndex ? 'cheering' : 'worried';
}

export function QuestionStep({ round, question, onAnswer, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = round.selectedIndexes[round.questionIndex] ?? null;
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const topicName = t(`quiz.topics.${question.topic}`);
  useAnnouncement(question.text[language]);

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <RoundHeader
          questionNumber={round.questionIndex + 1}
          questionCount={round.questions.length}
        />
      }
      footer={
        selectedIndex !== null && (
          <Button
            label={t(isRoundComplete(round) ? 'quiz.round.seeResult' : 'quiz.round.next')}
            onPress={onNext}
          />
        )
      }
    >
      <ScrollView
        key={question.id}
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <MascotSpeech
          pose={getMascotPose(question, selectedIndex)}
          mascotSize={isCompact ? 60 : 88}
        >
          <AppText variant="label" tone="accent">
            {round.mode === 'practice'
              ? t('quiz.round.practiceTopic', { topic: topicName })
              : topicName}
          </AppText>
          <AppText
            testID="quiz-question"
            role="heading"
            variant={isCompact ? 'bodyStrong' : 'heading'}
          >
            {question.text[language]}
          </AppText>
        </MascotSpeech>
        {question.illustration && <Illustration id={question.illustration} />}
        <AnswerOptions question={question} selectedIndex={selectedIndex} onSelect={onAnswer} />
        {selectedIndex !== null && (
          <View onLayout={scrollToFeedback} style={styles.feedback}>
            <AnswerFeedback
              question={question}
              isCorrect={selectedIndex === question.answerIndex}
            />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  feedback: { marginTop: 'auto' },
});
