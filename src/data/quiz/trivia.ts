import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const trivia = defineQuestions('trivia', [
  {
    id: 'legal-class',
    text: {
      ja: '道路交通法で、自転車は何に分類される？',
      en: 'What is a bicycle in Japanese traffic law?',
    },
    answer: { ja: '軽車両', en: 'A light vehicle' },
    distractors: [
      { ja: '歩行者', en: 'A kind of pedestrian' },
      { ja: '原動機付自転車', en: 'A moped' },
    ],
    explanation: {
      ja: '自転車は「軽車両」という車両の一種です。だから、信号や標識など車両のルールが適用されます。',
      en: 'It is a light vehicle (軽車両). That is why the signals, signs and rules for vehicles apply to it.',
    },
    sources: [citeLaw('trafficAct', '2')],
  },
  {
    id: 'bicycle-day',
    text: {
      ja: '法律で定められた「自転車の日」はいつ？',
      en: 'Which date does the law name as Bicycle Day?',
    },
    answer: { ja: '5月5日', en: '5 May' },
    distractors: [
      { ja: '3月3日', en: '3 March' },
      { ja: '10月10日', en: '10 October' },
    ],
    explanation: {
      ja: '5月5日は「自転車の日」、5月は「自転車月間」と定められています。',
      en: 'Bicycle Day is 5 May, and the whole of May is Bicycle Month.',
    },
    sources: [citeLaw('promotionAct', '14')],
  },
  {
    id: 'ts-abbreviation',
    text: { ja: 'TSマークの「TS」は何の略？', en: 'What does the “TS” of the TS mark stand for?' },
    answer: { ja: 'Traffic Safety', en: 'Traffic Safety' },
    distractors: [
      { ja: 'Technical Standard', en: 'Technical Standard' },
      { ja: 'Tested Safe', en: 'Tested Safe' },
    ],
    explanation: {
      ja: '「交通安全」の意味です。自転車安全整備士が点検した普通自転車に貼られ、保険が付きます。',
      en: 'A certified mechanic applies the Traffic Safety sticker after an inspection, and it comes with insurance.',
    },
    sources: [SOURCES.tsMarkOperator],
  },
  {
    id: 'inspection-mnemonic',
    text: {
      ja: '点検の合言葉「ぶたはしゃべる」の「ぶ」は何？',
      en: '“Buta wa shaberu” (the pig talks) is a memory aid for bike checks. What is the “bu”?',
    },
    answer: { ja: 'ブレーキ', en: 'The brakes' },
    distractors: [
      { ja: 'ブザー', en: 'The buzzer' },
      { ja: 'ブーツ', en: 'Your boots' },
    ],
    explanation: {
      ja: 'ブレーキ、タイヤ、反射材、車体、ベルの頭の音をつなげた合言葉です。',
      en: 'It strings together burēki (brakes), taiya (tyres), hanshazai (reflectors), shatai (body) and beru (bell).',
    },
    sources: [SOURCES.urayasuCity],
  },
  {
    id: 'standard-bicycle-width',
    text: { ja: '「普通自転車」の幅は、何cmまで？', en: 'How wide may a “standard bicycle” be?' },
    answer: { ja: '60cm', en: '60 cm' },
    distractors: [
      { ja: '80cm', en: '80 cm' },
      { ja: '100cm', en: '100 cm' },
    ],
    explanation: {
      ja: '普通自転車は長さ190cm、幅60cm以内です。これを超える自転車には、歩道を通行できる例外が適用されません。',
      en: 'The limits are 60 cm in width and 190 cm in length. The exceptions that allow pavement riding do not apply to larger bicycles.',
    },
    sources: [citeLaw('trafficRules', '9-2-2')],
  },
  {
    id: 'five-rules',
    text: {
      ja: '「自転車安全利用五則」に入っているのは？',
      en: 'Which of these is one of Japan’s five rules for safe cycling?',
    },
    answer: { ja: 'ヘルメットを着用', en: 'Wear a helmet' },
    distractors: [
      { ja: '手袋を着用', en: 'Wear gloves' },
      { ja: 'ミラーを装着', en: 'Fit a mirror' },
    ],
    explanation: {
      ja: '五則は、車道の左側通行、信号と一時停止、夜間のライト、飲酒運転の禁止、ヘルメットです。2022年11月に改められました。',
      en: 'Revised in November 2022, they are: keep left on the road, obey signals and stops, use lights, never drink and ride, and wear a helmet.',
    },
    sources: [SOURCES.fiveRules],
  },
  {
    id: 'registration-duty',
    text: {
      ja: '自転車の防犯登録は、法律上の義務である。',
      en: 'Registering your bicycle against theft is a legal duty.',
    },
    isTrue: true,
    explanation: {
      ja: '罰則はありませんが、防犯登録は自転車を利用する人の義務です。盗まれたときの手がかりになります。',
      en: 'The law requires it, though it sets no penalty. Registration helps the police trace a stolen bicycle.',
    },
    sources: [citeLaw('bicycleAct', '12')],
  },
  {
    id: 'second-hand-registration',
    text: {
      ja: '中古や通販で買った自転車には、防犯登録は必要ない。',
      en: 'A bicycle bought second-hand or online needs no anti-theft registration.',
    },
    isTrue: false,
    explanation: {
      ja: '買い方に関係なく必要です。身分証明書を持って、「自転車防犯登録所」の表示がある店で登録しましょう。',
      en: 'It needs one however you bought it. Take your ID to a shop signed 自転車防犯登録所.',
    },
    sources: [citeLaw('bicycleAct', '12')],
  },
  {
    id: 'compulsory-inspection',
    text: {
      ja: '自転車にも、自動車のような車検の制度がある。',
      en: 'Bicycles, like cars, must pass a compulsory inspection.',
    },
    isTrue: false,
    explanation: {
      ja: '自転車に車検はありません。だからこそ、日ごろの点検と自転車店での整備が大切です。',
      en: 'There is none for bicycles, so regular checks and servicing are up to you.',
    },
    sources: [SOURCES.sagamiharaCity],
  },
  {
    id: 'removal-fee',
    text: {
      ja: '放置して撤去された自転車を引き取るときは、費用を請求されることがある。',
      en: 'You may be charged to get back a bicycle that the city removed from the street.',
    },
    isTrue: true,
    explanation: {
      ja: '市区町村は、撤去や保管の費用を利用者に負担させることができます。引き取らないままだと、売却されることもあります。',
      en: 'The municipality may charge you for removal and storage, and may sell a bicycle that nobody claims.',
    },
    sources: [citeLaw('bicycleAct', '6')],
  },
  {
    id: 'unlocked-thefts',
    text: {
      ja: '2024年に愛知県で盗まれた自転車の半数以上は、鍵がかかっていなかった。',
      en: 'More than half of the bicycles stolen in Aichi in 2024 were unlocked.',
    },
    isTrue: true,
    explanation: {
      ja: '65%が無施錠で、約35%は自宅での被害でした。警察は、鍵を2つかける「ツーロック」をすすめています。',
      en: 'The figure was 65%, and about 35% of thefts happened at home. The police recommend a second lock.',
    },
    sources: [SOURCES.aichiPolice],
  },
  {
    id: 'e-scooter-age',
    text: {
      ja: '電動キックボード（特定小型原付）は、自転車と同じく何歳でも運転できる。',
      en: 'Like a bicycle, a stand-on e-scooter may be ridden on the road at any age.',
    },
    isTrue: false,
    explanation: {
      ja: '特定小型原動機付自転車は自転車とは別の区分で、16歳未満の人は運転できません。',
      en: 'E-scooters are not bicycles in law, and nobody under 16 may ride one.',
    },
    sources: [citeLaw('trafficAct', '64-2')],
  },
  {
    id: 'expressway',
    text: {
      ja: '路肩を走るなら、自転車で高速道路に入ってもよい。',
      en: 'You may cycle on a national expressway if you stay on the hard shoulder.',
    },
    isTrue: false,
    explanation: {
      ja: '自転車は高速道路に入れません。地図アプリは、自転車か徒歩のルートに設定しましょう。',
      en: 'Bicycles may not enter an expressway at all. Set your map app to cycling or walking directions.',
    },
    sources: [citeLaw('expresswayAct', '17')],
  },
  {
    id: 'residential-speed-limit',
    text: {
      ja: '中央線のない生活道路では、2026年9月から車の法定速度が時速30kmになった。',
      en: 'Since September 2026, the default limit for cars on residential streets with no centre line is 30 km/h.',
    },
    isTrue: true,
    explanation: {
      ja: '時速60kmから引き下げられました。標識で最高速度が指定されている道では、その速度が優先されます。',
      en: 'It came down from 60 km/h. Where a limit is posted, the sign takes precedence.',
    },
    sources: [SOURCES.sagaPolice],
  },
]);
