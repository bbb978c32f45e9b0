import { parseNumber } from './numberInput';

it.each([
  ['２５', 25],
  [' 25 ', 25],
  ['62,5', 62.5],
  ['６２．５', 62.5],
  ['６２。５', 62.5],
  ['62.', 62],
  ['3.5E+01', 35],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', 'abc', '1.2.3', '2 5', '0x14', 'Infinity'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNull();
});
