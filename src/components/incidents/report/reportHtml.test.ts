import { cloneDeepWith } from 'es-toolkit/object';

import { createI18n } from '@/i18n/createI18n';
import { createIncident } from '@/logic/incident';

import { sampleAccident, sampleTheft } from '../../../../tests/support/incidents';
import { renderReportHtml } from './reportHtml';

const i18n = createI18n('en');
const STRUCTURED_FIELD_PATTERN = /^(kind|lockStatus|validUntil)$|At$|Date$/;

test.each([sampleAccident, sampleTheft])(
  'markup in every text field of a $kind is escaped',
  (sample) => {
    const incident = cloneDeepWith(sample, (value, key) =>
      typeof value === 'string' && !STRUCTURED_FIELD_PATTERN.test(String(key))
        ? '<b>&"'
        : undefined,
    );
    const html = renderReportHtml(incident, [], i18n);
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;&amp;&quot;');
  },
);

test('labels are in Japanese and English', () => {
  expect(renderReportHtml(sampleTheft, [], i18n)).toContain(
    '車体番号 <span lang="en">Frame no.</span>',
  );
});

test('the document does not depend on the app’s language', () => {
  expect(renderReportHtml(sampleAccident, [], createI18n('ja'))).toBe(
    renderReportHtml(sampleAccident, [], i18n),
  );
});

test('a section without values is left out', () => {
  expect(renderReportHtml(createIncident('accident', 0, 540), [], i18n)).not.toContain(
    'The other party',
  );
});

test('a full-width phone number is normalised', () => {
  const otherParty = { ...sampleAccident.otherParty, phone: '０９０１１１１２２２２' };
  expect(renderReportHtml({ ...sampleAccident, otherParty }, [], i18n)).toContain('090-1111-2222');
});
