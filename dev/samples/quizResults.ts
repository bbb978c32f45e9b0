import { QUESTION_BANK } from '@/data/quiz';
import type { AppDependencies } from '@/hooks/appContext';
import { ROUND_QUESTION_COUNT } from '@/logic/quiz';
import { createRound, toQuizResult } from '@/logic/quizRound';
import { DAY_MS, toTimestamp } from '@/logic/time';

const SAMPLE_SCORES = [6, 7, 9, 7, 8, 9, 8];

/** A round takes every nth question of the bank, so that it spans the topics. */
const QUESTION_STRIDE = 11;

/** Saves one scored round a day, ending yesterday. */
export async function loadSampleQuizResults({ services, stores }: AppDependencies): Promise<void> {
  for (const [roundIndex, score] of SAMPLE_SCORES.entries()) {
    const questions = QUESTION_BANK.filter(
      (_, index) => index % QUESTION_STRIDE === roundIndex,
    ).slice(0, ROUND_QUESTION_COUNT);
    const selectedIndexes = questions.map(({ answerIndex, options }, index) =>
      index < score ? answerIndex : (answerIndex + 1) % options.length,
    );
    const round = createRound(`sample-quiz-${roundIndex}`, 'scored', questions);
    const timeMs = services.clock.now() - (SAMPLE_SCORES.length - roundIndex) * DAY_MS;
    await stores.quiz.save(toQuizResult({ ...round, selectedIndexes }, toTimestamp(timeMs)));
  }
}
