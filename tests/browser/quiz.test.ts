import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { answerRound, answerVisibleQuestion } from '../../dev/browser/quizDriver';
import { setUpPreview } from './setUpPreview';

describe('quiz', () => {
  const openPage = setUpPreview();

  it('scores a round and offers its mistakes for practice', async (context) => {
    const app = await openPage(context, 'ja');
    await app.open('/quiz');
    await app.press('クイズをはじめる');

    await answerRound(app, 8);
    await app.press('結果を見る');
    await app.waitForText('ベスト 8/10');
    await app.press('終わる');

    await app.waitForText('残り2問');
    assert.deepEqual(app.errors, []);
  });

  it('moves on by one unanswered question when Next is double-clicked', async (context) => {
    const app = await openPage(context, 'en');
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.open('/quiz/signs');
    await answerVisibleQuestion(app, true);

    await app.page.getByRole('button', { name: 'Next', exact: true }).dblclick();

    await app.waitForText('2/10');
    assert.equal(await app.page.getByText(/^(Right!|Not quite)$/).count(), 0);
  });
});
