import { BLUE_TICKETS } from '@/data/rules/blueTickets';
import { CRIMINAL_OFFENCES } from '@/data/rules/criminalOffences';

import { searchRules } from './rules';

function searchTicketIds(query) {
  return searchRules(BLUE_TICKETS, query).map(({ id }) => id);
}

describe('searchRules', () => {
  it.each(['ブレーキ', 'ぶれーき', 'ﾌﾞﾚｰｷ', 'brake', 'BRAKE', 'Ｂｒａｋｅ', '　brake '])(
    'finds the brake ticket by "%s"',
    (query) => {
      expect(searchTicketIds(query)).toEqual(['brakes']);
    },
  );

  it.each(['7000', '7,000', '¥7,000', '￥７，０００', '7000円', '7000 yen'])(
    'finds a ticket by the amount "%s"',
    (query) => {
      expect(searchTicketIds(query)).toEqual(['closingLevelCrossing']);
    },
  );

  it('finds kanji by their reading', () => {
    expect(searchTicketIds('ぎゃくそう')).toEqual(['wrongSide']);
  });

  it('finds a ticket by its official name', () => {
    expect(searchTicketIds('並進禁止違反')).toEqual(['abreast']);
  });

  it.each(['青切符', '反則金', 'blue ticket', 'fine'])('finds every ticket by "%s"', (query) => {
    expect(searchRules(BLUE_TICKETS, query)).toEqual(BLUE_TICKETS);
  });

  it.each(['赤切符', 'red ticket'])('finds every criminal offence by "%s"', (query) => {
    expect(searchRules(CRIMINAL_OFFENCES, query)).toEqual(CRIMINAL_OFFENCES);
  });

  it('requires every word, in any order', () => {
    expect(searchTicketIds('light red')).toEqual(['redLight']);
  });

  it('returns every entry for a blank query', () => {
    expect(searchTicketIds(' ')).toHaveLength(BLUE_TICKETS.length);
  });

  it('treats pattern characters as text', () => {
    expect(searchTicketIds('.*')).toEqual([]);
  });
});
