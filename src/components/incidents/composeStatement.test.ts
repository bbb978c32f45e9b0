import { createI18n } from '@/i18n/createI18n';
import { createIncident } from '@/logic/incident';

import { sampleTheft } from '../../../tests/support/incidents';
import { composeStatement } from './composeStatement';

const i18n = createI18n('en');
const composeJapanese = (incident) => composeStatement(incident, i18n, 'ja');

test('a theft statement says when, where and whether it was locked', () => {
  expect(composeJapanese({ ...sampleTheft, reportNo: '' })).toEqual([
    '自転車を盗まれたので、被害届を出したいです。',
    '2026年11月20日 08:30頃に駐輪しました。',
    '駐輪した場所は「サンプル駅 北口駐輪場」です。',
    '鍵はかけていました。',
    '2026年11月20日 19:00頃、なくなっていることに気づきました。',
  ]);
});

test('a report number changes the request into a filed report', () => {
  const sentences = composeJapanese({ ...sampleTheft, reportNo: '１２３' });
  expect(sentences[0]).toBe('自転車を盗まれ、被害届を提出済みです。');
  expect(sentences).toContain('受理番号は123です。');
});

test('empty fields add no sentence', () => {
  const theft = { ...createIncident('theft', 0, 540), discoveredAt: null, location: ' ' };
  expect(composeJapanese(theft)).toHaveLength(1);
});

test('interpolation syntax in the location stays text', () => {
  const location = '$t(common.ok) {{time}} $&';
  expect(composeJapanese({ ...sampleTheft, location })).toContain(
    `駐輪した場所は「${location}」です。`,
  );
});
