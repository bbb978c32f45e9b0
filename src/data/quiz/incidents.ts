import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const incidents = defineQuestions('incidents', [
  {
    id: 'first-step-after-collision',
    text: {
      ja: '歩行者とぶつかり、相手が倒れました。最初にすることは？',
      en: 'You hit a pedestrian, who falls over. What comes first?',
    },
    answer: { ja: '相手を救護する', en: 'Going to their aid' },
    distractors: [
      { ja: '保険会社に電話する', en: 'Calling your insurer' },
      { ja: '現場の写真を撮る', en: 'Photographing the scene' },
    ],
    explanation: {
      ja: 'すぐに止まり、けが人を救護します。救急車は119番、警察への報告は110番です。',
      en: 'Stop at once and help anyone who is hurt. Dial 119 for an ambulance, and 110 to report to the police.',
    },
    sources: [citeLaw('trafficAct', '72')],
  },
  {
    id: 'clearing-the-road',
    text: {
      ja: '事故のけが人を救護しました。自転車は車道に倒れたままです。どうする？',
      en: 'You have helped the injured, but your bicycle is still lying in the traffic. What next?',
    },
    answer: { ja: '車道の外へ移す', en: 'Move it out of the way of traffic' },
    distractors: [
      { ja: '警察が来るまで動かさない', en: 'Leave it until the police arrive' },
      { ja: '保険会社の指示を待つ', en: 'Wait for your insurer’s advice' },
    ],
    explanation: {
      ja: '続く事故を防ぐことも、運転者の義務です。周りの安全を確かめて移動させ、警察に報告しましょう。',
      en: 'You also have a duty to prevent further danger. Move it when it is safe to do so, and report to the police.',
    },
    sources: [citeLaw('trafficAct', '72')],
  },
  {
    id: 'damage-only-accident',
    text: {
      ja: '止まっている車に傷をつけただけなら、警察に報告しなくてよい。',
      en: 'If you only scratch a parked car, you need not tell the police.',
    },
    isTrue: false,
    explanation: {
      ja: '物が壊れただけの事故でも、警察への報告は義務です。',
      en: 'You must report an accident to the police even when only property is damaged.',
    },
    sources: [citeLaw('trafficAct', '72')],
  },
  {
    id: 'reporting-when-not-at-fault',
    text: {
      ja: '相手が悪い事故なら、自分には警察に報告する義務はない。',
      en: 'If an accident was the other person’s fault, you have no duty to report it.',
    },
    isTrue: false,
    explanation: {
      ja: '救護と報告の義務は、どちらが悪いかに関係なく、事故に関わった運転者にあります。',
      en: 'Every rider or driver involved must help and report, whoever was at fault.',
    },
    sources: [citeLaw('trafficAct', '72')],
  },
  {
    id: 'leaving-the-scene',
    text: {
      ja: 'けがをさせた相手を助けずに立ち去ると、自転車でも犯罪になる。',
      en: 'Riding off without helping someone you have injured is a crime.',
    },
    isTrue: true,
    explanation: {
      ja: '自転車でもひき逃げです。1年以下の拘禁刑または10万円以下の罰金の対象になります。',
      en: 'It is a hit-and-run, punishable by up to a year in prison or a fine of up to ¥100,000.',
    },
    sources: [citeLaw('trafficAct', '72', '117-5')],
  },
  {
    id: 'guardian-liability',
    text: {
      ja: '小さな子どもが自転車で人にけがをさせると、保護者が賠償責任を負うことがある。',
      en: 'Parents can be liable when their young child injures someone while cycling.',
    },
    isTrue: true,
    explanation: {
      ja: '2013年には、小学生の事故で母親に約9,500万円の賠償を命じた判決が報じられています。',
      en: 'In a case reported in 2013, a court ordered a schoolboy’s mother to pay about ¥95 million.',
    },
    sources: [citeLaw('civilCode', '709', '714')],
  },
  {
    id: 'required-insurance',
    text: {
      ja: '多くの自治体が条例で加入を義務づけている保険は、何を補償するもの？',
      en: 'Many local governments require cyclists to be insured. What must the policy cover?',
    },
    answer: { ja: '相手のけがの賠償', en: 'Other people’s injuries' },
    distractors: [
      { ja: '自分のけがの治療費', en: 'Your own medical bills' },
      { ja: '自転車の盗難被害', en: 'The theft of your bicycle' },
    ],
    explanation: {
      ja: '求められているのは、他人にけがをさせたときの損害賠償に備える保険です。自転車に乗る地域の条例を確かめましょう。',
      en: 'The ordinances require liability cover for injuring other people. Check the rule where you ride.',
    },
    sources: [SOURCES.cabinetOffice, SOURCES.okayamaPrefecture],
  },
  {
    id: 'ts-mark-validity',
    text: {
      ja: 'TSマークに付いている保険の有効期間は？',
      en: 'How long does the insurance that comes with a TS mark last?',
    },
    answer: { ja: '点検日から1年', en: 'One year from the inspection' },
    distractors: [
      { ja: '点検日から3年', en: 'Three years from the inspection' },
      { ja: 'その自転車に乗っている限り', en: 'As long as you own the bicycle' },
    ],
    explanation: {
      ja: '有効期間は、マークに書かれた点検日から1年です。毎年点検を受けて更新しましょう。',
      en: 'Cover runs for a year from the date on the sticker. Renew it with another inspection.',
    },
    sources: [SOURCES.tsMarkOperator],
  },
  {
    id: 'ts-mark-property-damage',
    text: {
      ja: 'TSマークの保険は、他人の車や物を壊したときの賠償も補償する。',
      en: 'TS mark insurance also pays for damage to other people’s cars and property.',
    },
    isTrue: false,
    explanation: {
      ja: 'TSマークの保険は人の死傷に備えるもので、物の損害は対象外です。',
      en: 'It covers death and injury only. Damage to property is not included.',
    },
    sources: [SOURCES.tsMarkOperator],
  },
  {
    id: 'ts-mark-borrower',
    text: {
      ja: 'TSマークの保険は、その自転車を借りて乗った家族や友人にも適用される。',
      en: 'TS mark insurance also covers a relative or friend who borrows the bicycle.',
    },
    isTrue: true,
    explanation: {
      ja: '保険は人ではなく自転車に付いているので、持ち主以外が乗っても対象になります。',
      en: 'The cover goes with the bicycle, not with its owner.',
    },
    sources: [SOURCES.tsMarkOperator],
  },
  {
    id: 'notifying-insurer',
    text: {
      ja: '事故で損害が生じたら、加入している保険会社にも遅れずに連絡する。',
      en: 'After an accident causes a loss, you must also tell your insurer without delay.',
    },
    isTrue: true,
    explanation: {
      ja: '救護と警察への報告を済ませたら、保険会社に連絡します。保険金の請求権は3年で時効になります。',
      en: 'Call your insurer once you have helped and reported to the police. The right to claim lapses after three years.',
    },
    sources: [citeLaw('insuranceAct', '14', '95')],
  },
  {
    id: 'police-advice-line',
    text: {
      ja: '緊急ではないことを警察に相談したいときの番号は？',
      en: 'Which number is for police advice when it is not an emergency?',
    },
    answer: { ja: '#9110', en: '#9110' },
    distractors: [
      { ja: '110', en: '110' },
      { ja: '119', en: '119' },
    ],
    explanation: {
      ja: '#9110は警察の相談専用電話です。通話料がかかり、受付は主に平日の日中です。',
      en: '#9110 is the police advice line. Calls are charged, and it is mainly staffed in weekday office hours.',
    },
    sources: [SOURCES.aichiPolice],
  },
  {
    id: 'taking-abandoned-bicycle',
    text: {
      ja: '鍵がかかっていない放置自転車なら、勝手に乗って帰ってもよい。',
      en: 'You may take a bicycle that has been left unlocked in the street for days.',
    },
    isTrue: false,
    explanation: {
      ja: '他人の自転車を持ち去ると、放置されたものでも窃盗や遺失物等横領の罪に問われます。',
      en: 'Taking someone else’s bicycle is a crime, even if it looks lost or stray.',
    },
    sources: [citeLaw('penalCode', '235', '254')],
  },
  {
    id: 'green-ts-mark',
    text: {
      ja: '相手のけがが軽くても賠償の対象になるTSマークは、何色？',
      en: 'Which TS mark covers your liability even when the other person’s injury is minor?',
    },
    answer: { ja: '緑色', en: 'The green one' },
    distractors: [
      { ja: '赤色', en: 'The red one' },
      { ja: '青色', en: 'The blue one' },
    ],
    explanation: {
      ja: '緑色は、けがの程度を問わず最高1億円まで補償します。赤色と青色は、死亡か重い後遺障害の場合に限られます。',
      en: 'Green covers any injury, up to ¥100 million. Red and blue pay only for death or severe disability.',
    },
    sources: [SOURCES.tsMarkOperator],
  },
]);
