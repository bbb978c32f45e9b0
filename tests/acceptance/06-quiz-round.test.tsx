import { screen } from 'expo-router/testing-library';

import { playRound } from '../support/playQuiz';
import { press, renderApp } from '../support/renderApp';

async function startFirstRound() {
  const app = await renderApp({ url: '/learn' });
  await press(/Take the quiz/);
  await press('Start the quiz');
  return app;
}

describe('acceptance check 6: quiz round', () => {
  it('shows the score out of 10', async () => {
    await startFirstRound();

    await playRound(7);

    expect(screen.getByLabelText('7 out of 10')).toHaveTextContent(/^7\/10/);
  });

  it('saves the result', async () => {
    const app = await startFirstRound();
    await playRound(7);

    const { stores } = await app.relaunch('/learn');

    expect(stores.quiz.getState().records).toMatchObject([{ mode: 'scored', score: 7 }]);
    expect(screen.getByText('Best 7/10')).toBeVisible();
  });

  it('repeats no question', async () => {
    await startFirstRound();

    const questions = await playRound(7);

    expect(new Set(questions).size).toBe(10);
  });
});
