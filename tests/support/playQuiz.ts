import { screen } from 'expo-router/testing-library';

import { QUESTION_BANK } from '@/data/quiz';
import { ILLUSTRATION_LABELS } from '@/data/quiz/illustrationLabels';

import { pressAfterDelay } from './pressAfterDelay';

/** Identifies the question on screen. Questions that share their text differ in illustration. */
export function getVisibleQuestion() {
  const visibleText = screen.getByTestId('quiz-question').props.children;
  return QUESTION_BANK.find(
    ({ text, illustration }) =>
      text.en === visibleText &&
      (!illustration || screen.queryByLabelText(ILLUSTRATION_LABELS[illustration].en)),
  );
}

/** Answers the question on screen and returns it. */
export async function answerVisibleQuestion(isCorrect) {
  const question = getVisibleQuestion();
  const { options, answerIndex } = question;
  await pressAfterDelay(options[isCorrect ? answerIndex : (answerIndex + 1) % options.length].en);
  return question;
}

/** Plays to the result, answering the first `score` questions correctly. Returns the questions. */
export async function playRound(score, questionCount = 10) {
  const questions = [];
  for (let index = 0; index < questionCount; index += 1) {
    questions.push(await answerVisibleQuestion(index < score));
    await pressAfterDelay(index < questionCount - 1 ? 'Next' : 'See result');
  }
  return questions;
}
