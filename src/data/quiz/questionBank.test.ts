import { LANGUAGES } from '@/logic/language';
import { FALSE_INDEX, QUIZ_TOPICS, TRUE_INDEX } from '@/logic/quizQuestion';
import { idSchema } from '@/logic/record';

import { QUESTION_BANK } from '.';
import { ILLUSTRATION_LABELS } from './illustrationLabels';

const JAPANESE_SCRIPT = /[ぁ-んァ-ン一-龠]/;
const ENGLISH_WORDS = /[a-z]+ [a-z]+/i;

/** Returns the IDs of the questions that fail `isValid`, so that a failure names them. */
function findInvalidIds(isValid) {
  return QUESTION_BANK.filter((question) => !isValid(question)).map(({ id }) => id);
}

function listTexts({ text, explanation, options, sources }) {
  return [text, explanation, ...options, ...sources];
}

describe('question bank', () => {
  it('has at least 120 questions', () => {
    expect(QUESTION_BANK.length).toBeGreaterThanOrEqual(120);
  });

  it('has unique IDs', () => {
    expect(new Set(QUESTION_BANK.map(({ id }) => id)).size).toBe(QUESTION_BANK.length);
  });

  it('has IDs that a stored result accepts', () => {
    expect(findInvalidIds(({ id }) => idSchema.safeParse(id).success)).toEqual([]);
  });

  it('asks no question twice', () => {
    const prompts = QUESTION_BANK.map(({ text, illustration }) => `${text.en}/${illustration}`);

    expect(new Set(prompts).size).toBe(QUESTION_BANK.length);
  });

  it('cites a source for every question', () => {
    expect(findInvalidIds(({ sources }) => sources.length > 0)).toEqual([]);
  });

  it('has an answer among the options of every question', () => {
    expect(findInvalidIds(({ options, answerIndex }) => options[answerIndex])).toEqual([]);
  });

  it.each(LANGUAGES)('has no blank text in %s', (language) => {
    const hasEveryText = (question) => listTexts(question).every((text) => text[language].trim());

    expect(findInvalidIds(hasEveryText)).toEqual([]);
  });

  it.each(LANGUAGES)('has two or three distinct options a question in %s', (language) => {
    const hasDistinctOptions = ({ type, options }) =>
      new Set(options.map((option) => option[language])).size === (type === 'choice3' ? 3 : 2);

    expect(findInvalidIds(hasDistinctOptions)).toEqual([]);
  });

  it('has every question and explanation in its own language', () => {
    const isTranslated = ({ text, explanation }) =>
      [text, explanation].every(({ ja, en }) => JAPANESE_SCRIPT.test(ja) && ENGLISH_WORDS.test(en));

    expect(findInvalidIds(isTranslated)).toEqual([]);
  });

  it('avoids the abolished penalty 懲役', () => {
    expect(findInvalidIds((question) => !JSON.stringify(question).includes('懲役'))).toEqual([]);
  });

  it('has as many true statements as false ones', () => {
    const statements = QUESTION_BANK.filter(({ type }) => type === 'truefalse');

    expect(statements.filter(({ answerIndex }) => answerIndex === TRUE_INDEX)).toHaveLength(
      statements.filter(({ answerIndex }) => answerIndex === FALSE_INDEX).length,
    );
  });

  it('covers every topic', () => {
    expect(new Set(QUESTION_BANK.map(({ topic }) => topic))).toEqual(new Set(QUIZ_TOPICS));
  });

  it('illustrates at least 15 questions', () => {
    expect(QUESTION_BANK.filter(({ illustration }) => illustration).length).toBeGreaterThanOrEqual(
      15,
    );
  });

  it.each(LANGUAGES)('keeps the answer out of every text alternative in %s', (language) => {
    const hidesAnswer = ({ illustration, options, answerIndex }) =>
      !illustration ||
      !ILLUSTRATION_LABELS[illustration][language].includes(options[answerIndex][language]);

    expect(findInvalidIds(hidesAnswer)).toEqual([]);
  });
});
