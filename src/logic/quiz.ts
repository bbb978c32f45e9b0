import { z } from 'zod';

import { idSchema, timestampSchema } from './record';

export const ROUND_QUESTION_COUNT = 10;

/** A practice round, of past mistakes or of one topic, does not count toward the best score. */
const quizModeSchema = z.enum(['scored', 'practice']);

const quizAnswerSchema = z.object({ questionId: idSchema, isCorrect: z.boolean() });

/** A completed round. The best score, topic progress and past mistakes all derive from these. */
export const quizResultSchema = z.object({
  id: idSchema,
  date: timestampSchema,
  mode: quizModeSchema,
  score: z.int().min(0).max(ROUND_QUESTION_COUNT),
  answers: z.array(quizAnswerSchema).min(1).max(ROUND_QUESTION_COUNT),
});

export type QuizMode = z.infer<typeof quizModeSchema>;
export type QuizResult = z.infer<typeof quizResultSchema>;

/** Orders results oldest first. */
export function compareQuizResults(first: QuizResult, second: QuizResult): number {
  return Date.parse(first.date) - Date.parse(second.date);
}

/** Returns null until a scored round is complete. */
export function getBestScore(results: readonly QuizResult[]): number | null {
  const scores = results.filter(({ mode }) => mode === 'scored').map(({ score }) => score);
  return scores.length > 0 ? Math.max(...scores) : null;
}
