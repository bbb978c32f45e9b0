import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';

test.each([
  ['０１２０－１２３－４５６', '0120-123-456'],
  ['０１２０ー１２３ー４５６', '0120-123-456'],
  ['0120123456', '0120-123-456'],
  [' 03 (1234) 5678 ', '03-1234-5678'],
  ['（０３）１２３４　５６７８', '03-1234-5678'],
  ['+81 90 1234 5678', '090-1234-5678'],
  ['0570-123-456', '0570-123-456'],
  ['08001234567', '0800-123-4567'],
  ['+442079460123', '+44 20 7946 0123'],
  ['＃８１３９', '#8139'],
])('normalizePhoneNumber reads %s as %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

test.each(['', '123-456', 'ask the shop', '03-1234-5678 / 03-1234-5679', '03-1234-5678 ext. 9'])(
  'normalizePhoneNumber rejects "%s"',
  (text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  },
);

test('formatPhoneNumber returns an invalid number unchanged', () => {
  expect(formatPhoneNumber('123-456')).toBe('123-456');
});
