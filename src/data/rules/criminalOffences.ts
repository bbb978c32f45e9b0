import type { CriminalOffence } from '@/logic/rules';

import { citeLaw } from '../legalSources';

const ALCOHOL_KEYWORDS =
  '飲酒運転 いんしゅうんてん お酒 おさけ アルコール alcohol drinking drunk beer';

/** Offences outside the blue-ticket system. */
export const CRIMINAL_OFFENCES: readonly CriminalOffence[] = [
  {
    id: 'drunkRiding',
    title: { ja: '酒酔い運転', en: 'Riding drunk' },
    detail: {
      ja: '正常に運転できないおそれがある状態、または呼気1L中0.5mg以上。',
      en: 'Unfit to ride normally, or 0.5 mg or more per litre of breath.',
    },
    maxPrisonYears: 5,
    maxFineYen: 1_000_000,
    source: citeLaw('trafficAct', '117-2'),
    keywords: `さけよい ${ALCOHOL_KEYWORDS}`,
  },
  {
    id: 'overAlcoholLimit',
    title: { ja: '酒気帯び運転', en: 'Riding over the alcohol limit' },
    detail: {
      ja: '呼気1L中0.15mg以上。自転車を貸した人や、お酒を出した人にも罰則があります。',
      en: '0.15 mg or more per litre of breath. Whoever lent the bicycle or served the drink can be punished too.',
    },
    maxPrisonYears: 3,
    maxFineYen: 500_000,
    source: citeLaw('trafficAct', '117-2-2'),
    keywords: `しゅきおび ${ALCOHOL_KEYWORDS}`,
  },
  {
    id: 'obstruction',
    title: { ja: '妨害運転（あおり運転）', en: 'Deliberately obstructing traffic' },
    detail: {
      ja: '著しい危険を生じさせると、5年以下の拘禁刑または100万円以下の罰金。',
      en: 'Causing serious danger raises the maximum to 5 years or ¥1,000,000.',
    },
    maxPrisonYears: 3,
    maxFineYen: 500_000,
    source: citeLaw('trafficAct', '117-2', '117-2-2'),
    keywords: 'ぼうがいうんてん obstruction road rage',
  },
  {
    id: 'phoneDanger',
    title: { ja: 'スマホの使用で危険を生じさせる', en: 'Causing danger by using a phone' },
    detail: {
      ja: 'ホルダーに固定した画面の注視も含みます。',
      en: 'This includes staring at a mounted screen.',
    },
    maxPrisonYears: 1,
    maxFineYen: 300_000,
    source: citeLaw('trafficAct', '117-4'),
    keywords: 'ながら運転 ながらすまほ スマートフォン 携帯電話 けいたいでんわ smartphone mobile',
  },
  {
    id: 'hitAndRun',
    title: { ja: 'ひき逃げ（救護義務違反）', en: 'Hit-and-run' },
    detail: {
      ja: '事故のあと、すぐに止まってけが人を救護しないこと。',
      en: 'Failing to stop and help someone injured in an accident.',
    },
    maxPrisonYears: 1,
    maxFineYen: 100_000,
    source: citeLaw('trafficAct', '117-5'),
    keywords: 'ひきにげ きゅうご じこ crash collision',
  },
];
