import { flattenObject } from 'es-toolkit/object';

import { en } from './en';
import { formatDuration } from './format';
import { ja } from './ja';

function getPlaceholdersByKey(messages) {
  const entries = Object.entries(flattenObject(messages)).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(String(text).match(/{{.+?}}/g))]),
  );
}

it('has the same messages and placeholders in both languages', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  [0, '0:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
