import { citeLaw } from './legalSources';

describe('citeLaw', () => {
  it('writes branch numbers in the Japanese form', () => {
    expect(citeLaw('trafficAct', '108-3-5').ja).toBe('道路交通法 第108条の3の5');
  });

  it('lists several articles', () => {
    expect(citeLaw('civilCode', '709', '714')).toEqual({
      ja: '民法 第709条・第714条',
      en: 'Civil Code, Articles\u00a0709, 714',
    });
  });
});
