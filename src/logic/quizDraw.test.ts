import fc from 'fast-check';

import { QUESTION_BANK } from '@/data/quiz';

import { drawQuestions } from './quizDraw';
import { FALSE_INDEX, QUIZ_TOPICS, TRUE_INDEX } from './quizQuestion';

/** A Park–Miller generator. `seed` is from 1 to 2^31 - 2. */
function createRandomSource(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function drawRound({ scope = 'all', outcomes = new Map(), seed = 1 } = {}) {
  return drawQuestions(QUESTION_BANK, scope, outcomes, createRandomSource(seed));
}

function createOutcomes(questions, isCorrect) {
  return new Map(questions.map(({ id }) => [id, isCorrect]));
}

/** Runs `check` on rounds of any topic or the whole bank, with any history. */
function checkEveryRound(check) {
  const round = fc
    .record({
      scope: fc.constantFrom('all', ...QUIZ_TOPICS),
      outcomes: fc.subarray([...QUESTION_BANK]).map((answered) => createOutcomes(answered, true)),
      seed: fc.integer({ min: 1, max: 2_147_483_646 }),
    })
    .map(drawRound);
  fc.assert(fc.property(round, check), { seed: 1 });
}

describe('drawQuestions', () => {
  it('draws 10 distinct questions', () => {
    checkEveryRound((questions) => {
      expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
    });
  });

  it('draws three true and three false statements', () => {
    checkEveryRound((questions) => {
      const answerIndexes = questions
        .filter(({ type }) => type === 'truefalse')
        .map(({ answerIndex }) => answerIndex);

      expect(answerIndexes.sort()).toEqual([
        ...Array(3).fill(TRUE_INDEX),
        ...Array(3).fill(FALSE_INDEX),
      ]);
    });
  });

  it('keeps the right answer when it shuffles the options', () => {
    checkEveryRound((questions) => {
      for (const { id, options, answerIndex } of questions) {
        const original = QUESTION_BANK.find((question) => question.id === id);
        expect(options[answerIndex]).toBe(original.options[original.answerIndex]);
      }
    });
  });

  it('puts the answer of a three-choice question in every position', () => {
    const answerIndexes = [1, 2, 3, 4, 5]
      .flatMap((seed) => drawRound({ seed }))
      .filter(({ type }) => type === 'choice3')
      .map(({ answerIndex }) => answerIndex);

    expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2]));
  });

  it('draws other questions from another random sequence', () => {
    expect(drawRound({ seed: 1 })).not.toEqual(drawRound({ seed: 2 }));
  });

  it('prefers questions that were never answered', () => {
    const outcomes = createOutcomes(drawRound(), true);

    expect(drawRound({ outcomes }).filter(({ id }) => outcomes.has(id))).toEqual([]);
  });

  it('prefers missed questions to those answered correctly', () => {
    const missed = createOutcomes(drawRound({ scope: 'signs', seed: 2 }), false);
    const outcomes = new Map([...createOutcomes(QUESTION_BANK, true), ...missed]);

    expect(drawRound({ scope: 'signs', outcomes }).filter(({ id }) => !missed.has(id))).toEqual([]);
  });

  it('draws a topic round from that topic alone', () => {
    expect(drawRound({ scope: 'signs' }).every(({ topic }) => topic === 'signs')).toBe(true);
  });

  it('draws only past mistakes for practice', () => {
    const outcomes = new Map([
      ['stop-sign', false],
      ['slow-sign', true],
    ]);

    expect(drawRound({ scope: 'mistakes', outcomes }).map(({ id }) => id)).toEqual(['stop-sign']);
  });

  it('limits a round of mistakes to 10 questions', () => {
    expect(
      drawRound({ scope: 'mistakes', outcomes: createOutcomes(QUESTION_BANK, false) }),
    ).toHaveLength(10);
  });
});
