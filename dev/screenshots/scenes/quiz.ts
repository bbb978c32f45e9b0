import type { PreviewPage } from '../../browser/previewPage';
import { answerRound, answerVisibleQuestion } from '../../browser/quizDriver';
import type { Scenes } from '../scene';

/** Opens a practice round that consists of the question `questionId`. */
async function openQuestion({ page, open }: PreviewPage, questionId: string): Promise<void> {
  await page.evaluate(
    (id) =>
      preview.stores.quiz.save({
        id: 'sample-mistake',
        date: '2027-01-01T00:00:00.000Z',
        mode: 'practice',
        score: 0,
        answers: [{ questionId: id, isCorrect: false }],
      }),
    questionId,
  );
  await open('/quiz/mistakes');
}

async function searchRules({ page, open, t }: PreviewPage, query: string): Promise<void> {
  await open('/rules');
  await page.getByLabel(t('quiz.rules.search')).fill(query);
}

export const scenes: Scenes = {
  async start({ open }) {
    await open('/quiz');
  },
  async progress({ page, open }) {
    await page.evaluate(() => preview.samples.loadQuizResults());
    await open('/quiz');
  },
  async question({ open }) {
    await open('/quiz/all');
  },
  signQuestion: (app) => openQuestion(app, 'level-crossing-sign'),
  async right(app) {
    await openQuestion(app, 'phone-while-riding-slowly');
    await answerVisibleQuestion(app, true);
  },
  async wrong(app) {
    await openQuestion(app, 'green-right-arrow');
    await answerVisibleQuestion(app, false);
  },
  async leave({ open, press, t }) {
    await open('/quiz/all');
    await press(t('common.close'));
  },
  async result(app) {
    await app.open('/quiz/all');
    await answerRound(app, 8);
    await app.press(app.t('quiz.round.seeResult'));
  },
  async unsavedResult(app) {
    await openQuestion(app, 'diagonal-right-turn');
    await app.page.evaluate(() => void (preview.services.keyValueStore.isFull = true));
    await answerVisibleQuestion(app, false);
    await app.press(app.t('common.cancel'));
    await app.press(app.t('quiz.round.seeResult'));
  },
  async noMistakes({ open }) {
    await open('/quiz/mistakes');
  },
  async rules({ open }) {
    await open('/rules');
  },
  rulesTickets: (app) => searchRules(app, '000'),
  rulesSearch: (app) => searchRules(app, app.language === 'ja' ? 'すまほ' : 'PHONE'),
  rulesNoMatch: (app) => searchRules(app, 'xyz'),
};
