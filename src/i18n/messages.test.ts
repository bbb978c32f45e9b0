import { flattenObject } from 'es-toolkit/object';

import { en } from './en';
import { formatDuration } from './format';
import { ja } from './ja';

function getMessageKeys(messages) {
  return Object.keys(flattenObject(messages))
    .filter((key) => !key.endsWith('_one'))
    .sort();
}

it('has the same messages in both languages', () => {
  expect(getMessageKeys(ja)).toEqual(getMessageKeys(en));
});

it.each([
  [0, '0:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
