import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { QUESTION_BANK } from '@/data/quiz';
import { ILLUSTRATION_LABELS } from '@/data/quiz/illustrationLabels';

import { answerVisibleQuestion, playRound } from '../support/playQuiz';
import { pressAfterDelay } from '../support/pressAfterDelay';
import { press, pressInDialog, renderApp } from '../support/renderApp';

/** Opens the quiz after an earlier scored round with `score` that missed `missedIds`. */
function renderQuizWithHistory({ score = 5, missedIds = ['stop-sign'], url = '/quiz' } = {}) {
  const answers = missedIds.map((questionId) => ({ questionId, isCorrect: false }));
  const result = {
    id: 'earlier',
    date: '2027-01-10T00:00:00.000Z',
    mode: 'scored',
    score,
    answers,
  };
  return renderApp({ url, prepare: ({ stores }) => stores.quiz.save(result) });
}

async function startRound() {
  const app = await renderApp({ url: '/quiz' });
  await press('Start the quiz');
  return app;
}

describe('quiz start', () => {
  it('shows the date that the content reflects', async () => {
    await renderApp({ url: '/quiz' });

    expect(screen.getByText(/Reflects the law in Japan on 11 Jan 2027/)).toBeVisible();
  });

  it('offers no practice of mistakes before there are any', async () => {
    await renderApp({ url: '/quiz' });

    expect(screen.queryByText('Practise mistakes')).toBeNull();
  });

  it('shows a topic’s progress after a round', async () => {
    await renderApp({ url: '/quiz' });
    await press('Road signs, 0 of 14 learnt');
    await playRound(6);

    await pressAfterDelay('Done');

    expect(screen.getByRole('button', { name: 'Road signs, 6 of 14 learnt' })).toBeVisible();
  });

  it('shows "Nothing here" for an unknown topic', async () => {
    await renderApp({ url: '/quiz/unknown' });

    expect(screen.getByText('Nothing here')).toBeVisible();
  });
});

describe('quiz question', () => {
  it('confirms a right answer with its explanation', async () => {
    await startRound();

    const question = await answerVisibleQuestion(true);

    expect(screen.getByText('Right!')).toBeVisible();
    expect(screen.getByText(question.explanation.en)).toBeVisible();
  });

  it('marks the right option after a wrong answer', async () => {
    await startRound();

    const { options, answerIndex } = await answerVisibleQuestion(false);

    expect(screen.getByText('Not quite')).toBeVisible();
    expect(screen.getByLabelText(`${options[answerIndex].en}, the right answer`)).toBeVisible();
  });

  it('shows the source of the answer', async () => {
    await renderQuizWithHistory({ missedIds: ['mounted-phone'], url: '/quiz/mistakes' });

    await answerVisibleQuestion(true);

    expect(screen.getByText('Source: Road Traffic Act, Article 71')).toBeVisible();
  });

  it('describes its illustration to screen readers', async () => {
    await renderQuizWithHistory({ url: '/quiz/mistakes' });

    expect(screen.getByRole('img', { name: ILLUSTRATION_LABELS.stopSign.en })).toBeVisible();
  });

  it('is in Japanese when the app is', async () => {
    const { stores } = await renderQuizWithHistory({ url: '/quiz/mistakes' });

    await act(() => stores.settings.update({ language: 'ja' }));

    expect(
      screen.getByText(QUESTION_BANK.find(({ id }) => id === 'stop-sign').text.ja),
    ).toBeVisible();
  });

  it('gives haptic feedback for the answer', async () => {
    const { services } = await startRound();

    await answerVisibleQuestion(false);

    expect(services.haptics.playedFeedback).toEqual(['error']);
  });

  it('ignores a second tap that lands on Next', async () => {
    await startRound();
    await answerVisibleQuestion(true);

    await press('Next');

    expect(screen.getByLabelText('Question 1 of 10')).toBeVisible();
  });

  it('ignores a second tap that lands on an option of the next question', async () => {
    await renderQuizWithHistory({ missedIds: ['one-drink', 'expressway'], url: '/quiz/mistakes' });
    await answerVisibleQuestion(true);
    await pressAfterDelay('Next');

    await press('False');

    expect(screen.queryByText('Right!')).toBeNull();
  });
});

describe('leaving a round', () => {
  it('asks first on system back', async () => {
    await startRound();

    await act(async () => router.back());

    expect(screen.getByText('Leave this round?')).toBeVisible();
  });

  it('continues the round on "Keep going"', async () => {
    await startRound();
    await answerVisibleQuestion(true);
    await pressAfterDelay('Close');

    await pressInDialog('Keep going');

    expect(screen.getByText('Right!')).toBeVisible();
  });

  it('saves nothing on "Leave"', async () => {
    const { stores } = await startRound();
    await answerVisibleQuestion(true);
    await pressAfterDelay('Close');

    await pressInDialog('Leave');

    expect(screen).toHavePathname('/quiz');
    expect(stores.quiz.getState().records).toEqual([]);
  });

  it('opens Ride on "Leave" when a deep link started the round', async () => {
    await renderApp({ url: '/quiz/all' });
    await pressAfterDelay('Close');

    await pressInDialog('Leave');

    expect(screen).toHavePathname('/');
  });

  it('keeps the result when the last explanation is closed', async () => {
    const { stores } = await renderQuizWithHistory();
    await press(/Practise mistakes/);
    await answerVisibleQuestion(true);

    await pressAfterDelay('Close');

    expect(screen).toHavePathname('/quiz');
    expect(stores.quiz.getState().records).toHaveLength(2);
  });
});

describe('quiz result', () => {
  it('lists only the missed questions', async () => {
    await startRound();

    const questions = await playRound(9);

    expect(screen.getAllByText(/^Answer: /)).toHaveLength(1);
    expect(screen.getByText(questions[9].explanation.en)).toBeVisible();
  });

  it('keeps a higher best score', async () => {
    await renderQuizWithHistory({ score: 9, url: '/quiz/all' });

    await playRound(4);

    expect(screen.getByText('Best 9/10')).toBeVisible();
  });

  it('reports a new best score', async () => {
    await renderQuizWithHistory({ score: 5, url: '/quiz/all' });

    await playRound(6);

    expect(screen.getByText('New best 6/10')).toBeVisible();
  });

  it('starts another round on Retry', async () => {
    await startRound();
    await playRound(10);

    await pressAfterDelay('Retry');

    expect(screen.getByLabelText('Question 1 of 10')).toBeVisible();
  });

  it('can be saved after a failed write', async () => {
    const { services, stores } = await renderQuizWithHistory({ url: '/quiz/mistakes' });
    services.keyValueStore.isFull = true;
    await answerVisibleQuestion(true);
    await pressInDialog('Cancel');
    await pressAfterDelay('See result');
    services.keyValueStore.isFull = false;

    await pressAfterDelay('Save');

    expect(screen.queryByText('This result isn’t saved')).toBeNull();
    expect(stores.quiz.getState().records).toHaveLength(2);
  });
});

describe('practice', () => {
  it('clears a mistake that is answered correctly', async () => {
    await renderQuizWithHistory({ missedIds: ['stop-sign', 'one-drink'] });
    await press(/2 questions to revisit/);
    await playRound(1, 2);

    await pressAfterDelay('Done');

    expect(screen.getByText('1 question to revisit')).toBeVisible();
  });

  it('does not count toward the best score', async () => {
    await renderQuizWithHistory({ score: 0 });
    await press(/Practise mistakes/);
    await playRound(1, 1);

    await pressAfterDelay('Done');

    expect(screen.getByLabelText('0/10 Best score')).toBeVisible();
  });

  it('offers no Retry once every mistake is cleared', async () => {
    await renderQuizWithHistory({ url: '/quiz/mistakes' });

    await playRound(1, 1);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('offers a scored round when there is no mistake', async () => {
    await renderApp({ url: '/quiz/mistakes' });

    await press('Start the quiz');

    expect(screen.getByLabelText('Question 1 of 10')).toBeVisible();
  });
});
