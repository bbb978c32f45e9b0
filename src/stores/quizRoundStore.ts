import { createStore, type StoreApi } from 'zustand/vanilla';

import { QUESTION_BANK } from '@/data/quiz';
import { getBestScore } from '@/logic/quiz';
import { drawQuestions, type QuizScope } from '@/logic/quizDraw';
import { getLatestOutcomes } from '@/logic/quizProgress';
import {
  advanceRound,
  answerQuestion,
  createRound,
  isRoundComplete,
  type QuizRound,
  toQuizResult,
} from '@/logic/quizRound';
import { createId } from '@/logic/record';
import { toTimestamp } from '@/logic/time';
import type { Services } from '@/services';

import type { QuizStore } from './quizStore';

export type QuizRoundState = {
  round: QuizRound;
  /** The best score when `round` began. */
  previousBestScore: number | null;
  /** True after the write of the result failed and the rider declined to retry. */
  hasSaveFailed: boolean;
};

/** The state of one round screen. The result is saved as soon as the last question is answered. */
type QuizRoundStore = StoreApi<QuizRoundState> & {
  answer(optionIndex: number): void;
  advance(): void;
  saveResult(): Promise<void>;
  restart(): void;
};

export function createQuizRoundStore(
  scope: QuizScope,
  quiz: QuizStore,
  { clock, haptics }: Services,
): QuizRoundStore {
  function createInitialState(): QuizRoundState {
    const { records } = quiz.getState();
    const questions = drawQuestions(QUESTION_BANK, scope, getLatestOutcomes(records), Math.random);
    return {
      round: createRound(createId(), scope === 'all' ? 'scored' : 'practice', questions),
      previousBestScore: getBestScore(records),
      hasSaveFailed: false,
    };
  }

  const store = createStore(createInitialState);

  async function saveResult(): Promise<void> {
    const isSaved = await quiz.save(toQuizResult(store.getState().round, toTimestamp(clock.now())));
    store.setState({ hasSaveFailed: !isSaved });
  }

  return {
    ...store,
    answer(optionIndex) {
      const previousRound = store.getState().round;
      const round = answerQuestion(previousRound, optionIndex);
      if (round === previousRound) return;

      store.setState({ round });
      const isCorrect = round.questions[round.questionIndex]?.answerIndex === optionIndex;
      haptics.play(isCorrect ? 'success' : 'error');
      if (isRoundComplete(round)) void saveResult();
    },
    advance: () => store.setState(({ round }) => ({ round: advanceRound(round) })),
    saveResult,
    restart: () => store.setState(createInitialState()),
  };
}
