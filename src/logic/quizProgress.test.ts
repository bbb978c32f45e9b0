import { getBestScore } from './quiz';
import { getLatestOutcomes, getMistakes, getTopicProgress } from './quizProgress';

const QUESTIONS = [
  { id: 'stop', topic: 'signs' },
  { id: 'slow', topic: 'signs' },
];

/** Returns the outcomes of one single-answer round for each pair, oldest first. */
function getOutcomesAfter(...pairs) {
  return getLatestOutcomes(
    pairs.map(([questionId, isCorrect]) => ({ answers: [{ questionId, isCorrect }] })),
  );
}

describe('getMistakes', () => {
  it('includes a question whose latest answer was wrong', () => {
    expect(getMistakes(QUESTIONS, getOutcomesAfter(['stop', true], ['stop', false]))).toEqual([
      QUESTIONS[0],
    ]);
  });

  it('excludes a question that was later answered correctly', () => {
    expect(getMistakes(QUESTIONS, getOutcomesAfter(['stop', false], ['stop', true]))).toEqual([]);
  });

  it('ignores a question that is no longer in the bank', () => {
    expect(getMistakes(QUESTIONS, getOutcomesAfter(['removed', false]))).toEqual([]);
  });
});

describe('getTopicProgress', () => {
  it('counts a question once, however often it was answered correctly', () => {
    const outcomes = getOutcomesAfter(['stop', true], ['stop', true], ['slow', false]);

    expect(getTopicProgress(QUESTIONS, outcomes)).toContainEqual({
      topic: 'signs',
      correctCount: 1,
      questionCount: 2,
    });
  });
});

describe('getBestScore', () => {
  it('is null without a scored round', () => {
    expect(getBestScore([{ mode: 'practice', score: 10 }])).toBeNull();
  });

  it('is the highest score of a scored round', () => {
    const results = [
      { mode: 'scored', score: 7 },
      { mode: 'practice', score: 10 },
      { mode: 'scored', score: 4 },
    ];

    expect(getBestScore(results)).toBe(7);
  });
});
