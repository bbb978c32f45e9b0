import { advanceRound, answerQuestion, createRound, toQuizResult } from './quizRound';

const NEW_ROUND = createRound('round-1', 'scored', [
  { id: 'first', answerIndex: 0 },
  { id: 'second', answerIndex: 1 },
]);

describe('quiz round', () => {
  it('keeps the first answer to a question', () => {
    expect(answerQuestion(answerQuestion(NEW_ROUND, 0), 1).selectedIndexes).toEqual([0]);
  });

  it('does not advance past an unanswered question', () => {
    expect(advanceRound(advanceRound(answerQuestion(NEW_ROUND, 0))).questionIndex).toBe(1);
  });

  it('accepts no answer after the last question', () => {
    const round = { ...NEW_ROUND, selectedIndexes: [0, 1], questionIndex: 2 };

    expect(answerQuestion(round, 0)).toBe(round);
  });

  it('converts to a result with the score and each outcome', () => {
    const date = '2027-01-11T00:00:00.000Z';

    expect(toQuizResult({ ...NEW_ROUND, selectedIndexes: [0, 0] }, date)).toEqual({
      id: 'round-1',
      date,
      mode: 'scored',
      score: 1,
      answers: [
        { questionId: 'first', isCorrect: true },
        { questionId: 'second', isCorrect: false },
      ],
    });
  });
});
