import type { QuizMode, QuizResult } from './quiz';
import type { QuizQuestion } from './quizQuestion';

/** A round in progress. It lives only in memory, so an abandoned round leaves no trace. */
export type QuizRound = {
  id: string;
  mode: QuizMode;
  questions: readonly QuizQuestion[];
  /** The option selected for each question answered so far. */
  selectedIndexes: readonly number[];
  /** The question on screen, or `questions.length` while the result shows. */
  questionIndex: number;
};

export function createRound(
  id: string,
  mode: QuizMode,
  questions: readonly QuizQuestion[],
): QuizRound {
  return { id, mode, questions, selectedIndexes: [], questionIndex: 0 };
}

function isCurrentQuestionAnswered({ selectedIndexes, questionIndex }: QuizRound): boolean {
  return selectedIndexes.length > questionIndex;
}

export function isRoundComplete({ questions, selectedIndexes }: QuizRound): boolean {
  return selectedIndexes.length === questions.length;
}

/** Returns `round` itself if the current question already has an answer. */
export function answerQuestion(round: QuizRound, optionIndex: number): QuizRound {
  if (isCurrentQuestionAnswered(round) || isRoundComplete(round)) return round;
  return { ...round, selectedIndexes: [...round.selectedIndexes, optionIndex] };
}

/** Returns `round` itself if the current question has no answer yet. */
export function advanceRound(round: QuizRound): QuizRound {
  if (!isCurrentQuestionAnswered(round)) return round;
  return { ...round, questionIndex: round.questionIndex + 1 };
}

export function getMissedQuestions({ questions, selectedIndexes }: QuizRound): QuizQuestion[] {
  return questions.filter(({ answerIndex }, index) => selectedIndexes[index] !== answerIndex);
}

export function getRoundScore(round: QuizRound): number {
  return round.questions.length - getMissedQuestions(round).length;
}

export function toQuizResult(round: QuizRound, date: string): QuizResult {
  const answers = round.questions.map(({ id, answerIndex }, index) => ({
    questionId: id,
    isCorrect: round.selectedIndexes[index] === answerIndex,
  }));
  return { id: round.id, date, mode: round.mode, score: getRoundScore(round), answers };
}
