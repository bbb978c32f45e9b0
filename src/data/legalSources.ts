import type { LocalizedText } from '@/logic/language';

/** The day whose law the quiz and the rules page reflect. See docs/legal-content.md. */
export const LEGAL_CONTENT_DATE = '2027-01-11';

const LAWS = {
  trafficAct: { ja: '道路交通法', en: 'Road Traffic Act' },
  trafficOrder: { ja: '道路交通法施行令', en: 'Road Traffic Act Enforcement Order' },
  trafficRules: { ja: '道路交通法施行規則', en: 'Road Traffic Act Enforcement Regulations' },
  bicycleAct: { ja: '自転車法', en: 'Bicycle Act' },
  promotionAct: { ja: '自転車活用推進法', en: 'Bicycle Use Promotion Act' },
  expresswayAct: { ja: '高速自動車国道法', en: 'National Expressway Act' },
  civilCode: { ja: '民法', en: 'Civil Code' },
  penalCode: { ja: '刑法', en: 'Penal Code' },
  insuranceAct: { ja: '保険法', en: 'Insurance Act' },
} satisfies Record<string, LocalizedText>;

/** Converts an `article` such as "108-3-5" to 第108条の3の5. */
function toJapaneseArticle(article: string): string {
  const [mainNumber, ...branchNumbers] = article.split('-');
  return [`第${mainNumber}条`, ...branchNumbers].join('の');
}

export function citeLaw(law: keyof typeof LAWS, ...articles: string[]): LocalizedText {
  const { ja, en } = LAWS[law];
  return {
    ja: `${ja} ${articles.map(toJapaneseArticle).join('・')}`,
    en: `${en}, ${articles.length > 1 ? 'Articles' : 'Article'}\u00a0${articles.join(', ')}`,
  };
}

/** Sources with no article number: schedules, and the pages of official bodies. */
export const SOURCES = {
  signOrder: { ja: '標識令 別表第一', en: 'Road Signs Order, Schedule 1' },
  ticketTable: {
    ja: '道路交通法施行令 別表第六',
    en: 'Road Traffic Act Enforcement Order, Schedule 6',
  },
  // https://www.city.uwajima.ehime.jp/soshiki/14/jitennsya-annzennriyou.html
  fiveRules: {
    ja: '交通対策本部決定（2022年11月1日）',
    en: 'Government Traffic Policy Headquarters, 1 November 2022',
  },
  // https://www8.cao.go.jp/koutu/taisaku/r03kou_haku/zenbun/genkyo/topics/topic_02.html
  cabinetOffice: { ja: '内閣府 交通安全白書', en: 'Cabinet Office, White Paper on Traffic Safety' },
  // https://tsmark.jp/tsmark/ and https://tsmark.jp/qanda/
  tsMarkOperator: {
    ja: '日本交通管理技術協会',
    en: 'Japan Traffic Management Technology Association',
  },
  // https://www.pref.aichi.jp/police/syokai/radio/dayori2.html
  aichiPolice: { ja: '愛知県警察', en: 'Aichi Prefectural Police' },
  // https://www.police.pref.hyogo.lg.jp/qanda/6traffic/index58.htm
  hyogoPolice: { ja: '兵庫県警察', en: 'Hyogo Prefectural Police' },
  // https://www.pref.kyoto.jp/fukei/kotu/koki_k_t/jitensha/yoji.html
  kyotoPolice: { ja: '京都府警察', en: 'Kyoto Prefectural Police' },
  // https://www.police.pref.saga.jp/koutsu/horitsu/_11655.html
  sagaPolice: { ja: '佐賀県警察', en: 'Saga Prefectural Police' },
  // https://www.police.pref.saitama.lg.jp/f0010/kotsu/jitennshatennkienn.html
  saitamaPolice: { ja: '埼玉県警察', en: 'Saitama Prefectural Police' },
  // https://www-pref-okayama-jp.cache.yimg.jp/page/904174.html (cached copy)
  okayamaPrefecture: { ja: '岡山県', en: 'Okayama Prefecture' },
  // https://www.city.higashiyamato.lg.jp/kurashi/dorokotsu/1002129/1002148/1011191.html
  higashiyamatoCity: { ja: '東大和市', en: 'Higashiyamato City' },
  // https://kyoto-bicycle.com/
  kyotoCity: { ja: '京都市', en: 'Kyoto City' },
  // https://www.city.musashimurayama.lg.jp/kurashi/bousai/koutsu/1000110/1013039.html
  musashimurayamaCity: { ja: '武蔵村山市', en: 'Musashimurayama City' },
  // https://mobile.city.sagamihara.kanagawa.jp/chuoku/kotsu_bohan/1009430.html
  sagamiharaCity: { ja: '相模原市', en: 'Sagamihara City' },
  // https://www.city.toride.ibaraki.jp/anzen-anshin/kurashi/anzen/bohan/anzen/aokippu.html
  torideCity: { ja: '取手市', en: 'Toride City' },
  // http://www.city.urayasu.lg.jp/todokede/machi/anzen/1000490.html
  urayasuCity: { ja: '浦安市', en: 'Urayasu City' },
} satisfies Record<string, LocalizedText>;
