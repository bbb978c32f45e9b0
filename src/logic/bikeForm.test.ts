import fc from 'fast-check';

import { createBikeFormSchema, EMPTY_BIKE_FORM } from './bikeForm';

const schema = createBikeFormSchema('2027-01-11');

function parseForm(values, insurance = {}) {
  return schema.safeParse({
    ...EMPTY_BIKE_FORM,
    nickname: 'Commuter',
    ...values,
    insurance: { ...EMPTY_BIKE_FORM.insurance, ...insurance },
  });
}

function getErrors(values, insurance = {}) {
  return parseForm(values, insurance).error?.issues.map((issue) => issue.message) ?? [];
}

test('only the nickname is required', () => {
  expect(getErrors({})).toEqual([]);
});

test('a nickname of spaces is missing', () => {
  expect(getErrors({ nickname: ' 　' })).toEqual(['nicknameRequired']);
});

test('a nickname may hold 40 emoji', () => {
  expect(getErrors({ nickname: '🚴🏽‍♀️'.repeat(40) })).toEqual([]);
});

test('a nickname of 41 characters is too long', () => {
  expect(getErrors({ nickname: 'あ'.repeat(41) })).toEqual(['tooLong']);
});

test.each(['ｂ４ｋ-123 456', 'b4k123456', 'Ｂ４Ｋー１２３　４５６', 'B4K−123–456\n'])(
  'the frame number "%s" is B4K123456',
  (frameNo) => {
    expect(parseForm({ frameNo }).data.frameNo).toBe('B4K123456');
  },
);

test('separators do not count towards the 30 characters of a frame number', () => {
  expect(getErrors({ frameNo: 'A-'.repeat(30) })).toEqual([]);
});

test('a frame number of 31 characters is too long', () => {
  expect(getErrors({ frameNo: 'A'.repeat(31) })).toEqual(['tooLong']);
});

test.each(['B4K/123', '世田谷123'])('the frame number "%s" is not alphanumeric', (frameNo) => {
  expect(getErrors({ frameNo })).toEqual(['notAlphanumeric']);
});

test.each([
  ['世田谷　ａー１２３４５', '世田谷 A-12345'],
  ['センター 12345', 'センター 12345'],
  ['センター12345', 'センター12345'],
])('the registration number "%s" is "%s"', (antiTheftRegNo, expected) => {
  expect(parseForm({ antiTheftRegNo }).data.antiTheftRegNo).toBe(expected);
});

test('a full-width claims phone is normalised', () => {
  const { data } = parseForm({}, { claimsPhone: '０１２０－１２３－４５６' });
  expect(data.insurance.claimsPhone).toBe('0120-123-456');
});

test('an incomplete claims phone is invalid', () => {
  expect(getErrors({}, { claimsPhone: '123-456' })).toEqual(['invalidPhone']);
});

test('a bike may be purchased today', () => {
  expect(getErrors({ purchaseDate: '2027-01-11' })).toEqual([]);
});

test('a bike may not be purchased tomorrow', () => {
  expect(getErrors({ purchaseDate: '2027-01-12' })).toEqual(['futureDate']);
});

test('validUntil may be in the past', () => {
  expect(getErrors({}, { validUntil: '2020-01-01' })).toEqual([]);
});

test('saving a saved bike again changes nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aＢ1２ -ー－　世ｶﾞ'), maxLength: 12 });
  fc.assert(
    fc.property(text, (value) => {
      const { data } = parseForm({ maker: value, antiTheftRegNo: value }, { policyNo: value });
      expect(schema.parse(data)).toEqual(data);
    }),
    { seed: 1 },
  );
});
