import { partition, sortBy } from 'es-toolkit/array';
import { z } from 'zod';

import { ROUND_QUESTION_COUNT } from './quiz';
import { getMistakes, type LatestOutcomes } from './quizProgress';
import { FALSE_INDEX, QUIZ_TOPICS, type QuizQuestion, TRUE_INDEX } from './quizQuestion';

/** Returns a number in [0, 1), like `Math.random`. */
type RandomSource = () => number;

/** The questions that a round draws from. Only a round of `all` is scored. */
export const quizScopeSchema = z.enum(['all', 'mistakes', ...QUIZ_TOPICS]);

export type QuizScope = z.infer<typeof quizScopeSchema>;

const TRUE_STATEMENT_COUNT = 3;
const FALSE_STATEMENT_COUNT = 3;
const CHOICE_QUESTION_COUNT = ROUND_QUESTION_COUNT - TRUE_STATEMENT_COUNT - FALSE_STATEMENT_COUNT;

function shuffleItems<T>(items: readonly T[], random: RandomSource): T[] {
  const keyedItems = items.map((item) => ({ item, sortKey: random() }));
  return sortBy(keyedItems, ['sortKey']).map(({ item }) => item);
}

/** ○ and × keep their positions. */
function shuffleOptions(question: QuizQuestion, random: RandomSource): QuizQuestion {
  if (question.type === 'truefalse') return question;
  const answer = question.options[question.answerIndex];
  const options = shuffleItems(question.options, random);
  return { ...question, options, answerIndex: options.findIndex((option) => option === answer) };
}

/** Takes the first `candidates` of each form, with as many true statements as false ones. */
function selectBalancedQuestions(candidates: readonly QuizQuestion[]): QuizQuestion[] {
  const [statements, choiceQuestions] = partition(candidates, ({ type }) => type === 'truefalse');
  const trueStatements = statements.filter(({ answerIndex }) => answerIndex === TRUE_INDEX);
  const falseStatements = statements.filter(({ answerIndex }) => answerIndex === FALSE_INDEX);
  return [
    ...trueStatements.slice(0, TRUE_STATEMENT_COUNT),
    ...falseStatements.slice(0, FALSE_STATEMENT_COUNT),
    ...choiceQuestions.slice(0, CHOICE_QUESTION_COUNT),
  ];
}

function selectQuestions(
  shuffledBank: readonly QuizQuestion[],
  scope: QuizScope,
  outcomes: LatestOutcomes,
): QuizQuestion[] {
  if (scope === 'mistakes') {
    return getMistakes(shuffledBank, outcomes).slice(0, ROUND_QUESTION_COUNT);
  }
  const candidates = shuffledBank.filter(({ topic }) => scope === 'all' || topic === scope);
  const [answered, unanswered] = partition(candidates, ({ id }) => outcomes.has(id));
  const [correct, missed] = partition(answered, ({ id }) => outcomes.get(id) === true);
  return selectBalancedQuestions([...unanswered, ...missed, ...correct]);
}

/**
 * Draws the distinct questions of one round, preferring those never answered, then those missed.
 * The `mistakes` scope yields a shorter or empty list when few mistakes remain.
 */
export function drawQuestions(
  bank: readonly QuizQuestion[],
  scope: QuizScope,
  outcomes: LatestOutcomes,
  random: RandomSource,
): QuizQuestion[] {
  const questions = selectQuestions(shuffleItems(bank, random), scope, outcomes);
  return shuffleItems(questions, random).map((question) => shuffleOptions(question, random));
}
