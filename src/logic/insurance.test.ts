import { getInsuranceStatus } from './insurance';

const NO_INSURANCE = { insurer: '', policyNo: '', validUntil: null, claimsPhone: '' };

test.each([
  ['2027-03-12', 'valid'],
  ['2027-03-13', 'expiresSoon'],
  ['2027-04-12', 'expiresSoon'],
  ['2027-04-13', 'expired'],
])('cover until 2027-04-12 is, on %s, %s', (today, expectedStatus) => {
  const insurance = { ...NO_INSURANCE, validUntil: '2027-04-12' };
  expect(getInsuranceStatus(insurance, today)).toBe(expectedStatus);
});

test('insurance without any detail has the status none', () => {
  expect(getInsuranceStatus(NO_INSURANCE, '2027-01-11')).toBe('none');
});

test('insurance without validUntil is not reported as valid', () => {
  const insurance = { ...NO_INSURANCE, insurer: 'Example Insurance' };
  expect(getInsuranceStatus(insurance, '2027-01-11')).toBe('noExpiryDate');
});
