import { screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/quiz/DoubleTapGuard';
import { QUESTION_BANK } from '@/data/quiz';
import { ILLUSTRATION_LABELS } from '@/data/quiz/illustrationLabels';

import { advanceTimers, press } from './renderApp';

/** Identifies the question on screen. Questions that share their text differ in illustration. */
export function getVisibleQuestion() {
  const visibleText = screen.getByTestId('quiz-question').props.children;
  return QUESTION_BANK.find(
    ({ text, illustration }) =>
      text.en === visibleText &&
      (!illustration || screen.queryByLabelText(ILLUSTRATION_LABELS[illustration].en)),
  );
}

/** Presses the button `name` too long after the previous press to be part of a double tap. */
export async function pressAfterDelay(name) {
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  await press(name);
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
