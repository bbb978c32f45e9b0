import { formatBilingualColour } from './bikeColour';

test.each(['Navy', ' NAVY ', 'ｎａｖｙ', '紺', '紺色', 'ﾈｲﾋﾞｰ'])(
  '"%s" is shown in both languages',
  (text) => {
    expect(formatBilingualColour(text)).toBe('紺 Navy');
  },
);

test('an uncommon colour is shown as typed', () => {
  expect(formatBilingualColour('Navy with white stripes')).toBe('Navy with white stripes');
});
