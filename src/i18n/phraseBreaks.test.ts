import { restrictLineBreaks } from './phraseBreaks';

jest.unmock('budoux');
// BudouX's Node entry loads this DOM library for HTML input, which the app never passes.
jest.mock('linkedom', () => ({}));

it('allows a line break only between Japanese phrases', () => {
  expect(restrictLineBreaks('記録を見る').replaceAll('\u2060', '_')).toBe('記_録_を見_る');
});

it('leaves an emoji sequence intact', () => {
  expect(restrictLineBreaks('ママの👩‍👧号')).toContain('👩‍👧');
});

it('leaves English unchanged', () => {
  expect(restrictLineBreaks('Slow down')).toBe('Slow down');
});
