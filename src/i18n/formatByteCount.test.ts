import { formatByteCount } from './formatByteCount';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_500, '1 MB'],
  [2_340_000, '2.3 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
