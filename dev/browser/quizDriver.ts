import { QUESTION_BANK } from '@/data/quiz';
import { ILLUSTRATION_LABELS } from '@/data/quiz/illustrationLabels';
import { ROUND_QUESTION_COUNT } from '@/logic/quiz';
import type { QuizQuestion } from '@/logic/quizQuestion';
import { restrictLineBreaks } from '@/i18n/phraseBreaks';

import type { PreviewPage } from './previewPage';

/** Identifies the question on screen. Questions that share their text differ in illustration. */
async function getVisibleQuestion({ page, language }: PreviewPage): Promise<QuizQuestion> {
  const text = await page.getByTestId('quiz-question').textContent();
  for (const question of QUESTION_BANK.filter(
    (item) => restrictLineBreaks(item.text[language]) === text,
  )) {
    if (!question.illustration) return question;
    const name = ILLUSTRATION_LABELS[question.illustration][language];
    if (await page.getByRole('img', { name }).isVisible()) return question;
  }
  throw new Error(`QUESTION_BANK has no question with the text "${text}"`);
}

export async function answerVisibleQuestion(app: PreviewPage, isCorrect: boolean): Promise<void> {
  const { options, answerIndex } = await getVisibleQuestion(app);
  const option = options[isCorrect ? answerIndex : (answerIndex + 1) % options.length];
  await app.page.getByRole('button', { name: option?.[app.language], exact: true }).click();
}

/** Answers every question of a full round, the first `score` of them correctly. */
export async function answerRound(app: PreviewPage, score: number): Promise<void> {
  for (let index = 0; index < ROUND_QUESTION_COUNT; index += 1) {
    if (index > 0) await app.press(app.t('quiz.round.next'));
    await answerVisibleQuestion(app, index < score);
  }
}
