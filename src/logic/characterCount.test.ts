import { countCharacters } from './characterCount';

test.each([
  ['a kanji outside the basic plane', '𠮷'],
  ['an emoji', '🚲'],
  ['an emoji with a skin tone and a gender', '🚴🏽‍♀️'],
  ['a family emoji', '👨‍👩‍👧'],
  ['a flag', '🇯🇵'],
  ['a keycap', '1️⃣'],
  ['a kana with a combining voiced mark', 'か\u3099'],
  ['a half-width voiced kana', 'ｶﾞ'],
])('%s is one character', (_description, character) => {
  expect(countCharacters(character.repeat(3))).toBe(3);
});

test('an empty string has no characters', () => {
  expect(countCharacters('')).toBe(0);
});
