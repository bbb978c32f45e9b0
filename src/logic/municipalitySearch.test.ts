import { PREFECTURES } from '@/data/municipalities';

import { MAX_RESULT_COUNT, searchMunicipalities } from './municipalitySearch';

function searchNames(query) {
  return searchMunicipalities(PREFECTURES, query).map(
    ({ prefectureName, name }) => prefectureName.ja + name.ja,
  );
}

describe('searchMunicipalities', () => {
  it.each([
    ['世田谷', '東京都世田谷区'],
    ['せたがや', '東京都世田谷区'],
    ['セタガヤ', '東京都世田谷区'],
    ['ｾﾀｶﾞﾔ', '東京都世田谷区'],
    ['Setagaya', '東京都世田谷区'],
    ['ＳＥＴＡＧＡＹＡ', '東京都世田谷区'],
    [' Setagaya-ku ', '東京都世田谷区'],
    ['Setagaya City, Tokyo', '東京都世田谷区'],
    ['東京都世田谷区', '東京都世田谷区'],
    ['東京都　世田谷', '東京都世田谷区'],
    ['世田谷区三軒茶屋1-2-3', '東京都世田谷区'],
    ['kōbe', '兵庫県神戸市'],
    ['koube', '兵庫県神戸市'],
    ['Kohbe', '兵庫県神戸市'],
    ['茅ケ崎', '神奈川県茅ヶ崎市'],
    ['鎌ヶ谷', '千葉県鎌ケ谷市'],
    ['Mombetsu', '北海道紋別市'],
    ['Monbetsu', '北海道紋別市'],
    ['Sinzyuku', '東京都新宿区'],
    ['ぎょうだ', '埼玉県行田市'],
    ['サイタマ市', '埼玉県さいたま市'],
    ['南アルプス', '山梨県南アルプス市'],
    ['Kita Kyushu', '福岡県北九州市'],
    ['港北区', '神奈川県横浜市'],
    ['横浜市港北区', '神奈川県横浜市'],
    ['Tsu', '三重県津市'],
    ['京都', '京都府京都市'],
  ])('finds "%s" as %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('offers both cities named 府中', () => {
    expect(searchNames('府中').slice(0, 2)).toEqual(['東京都府中市', '広島県府中市']);
  });

  it('narrows a repeated name by its prefecture', () => {
    expect(searchNames('Fuchu, Tokyo')).toEqual(['東京都府中市']);
  });

  it('does not match 東京都 for the query 京都', () => {
    expect(searchNames('京都').filter((name) => name.startsWith('東京都'))).toEqual([]);
  });

  it('limits the results of a short query', () => {
    expect(searchNames('a')).toHaveLength(MAX_RESULT_COUNT);
  });

  it.each(['', ' 　', '-', '.*', 'Paris', '🚲'])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it.each(['ja', 'en'])('finds every municipality by its displayed name in %s', (language) => {
    const unfoundNames = PREFECTURES.flatMap((prefecture) =>
      prefecture.municipalities
        .filter(({ code, name }) => {
          const query = `${name[language]} ${prefecture.name[language]}`;
          return !searchMunicipalities(PREFECTURES, query).some(
            (municipality) => municipality.code === code,
          );
        })
        .map(({ name }) => name[language]),
    );

    expect(unfoundNames).toEqual([]);
  });
});
