import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const equipment = defineQuestions('equipment', [
  {
    id: 'lights-under-street-lamps',
    text: {
      ja: '街灯で明るい道なら、夜でもライトをつけなくてよい。',
      en: 'You need no light at night if the street is brightly lit.',
    },
    isTrue: false,
    explanation: {
      ja: '街灯があっても点灯が必要です。ライトには、自分の存在を周りに知らせる役目もあります。',
      en: 'Street lighting makes no difference. Your light is also how others see you.',
    },
    sources: [citeLaw('trafficAct', '52')],
  },
  {
    id: 'lighting-hours',
    text: {
      ja: 'ライトをつけなければならない「夜間」とは？',
      en: 'When does the law’s “night”, when you need lights, begin and end?',
    },
    answer: { ja: '日没から日の出まで', en: 'From sunset to sunrise' },
    distractors: [
      { ja: '午後7時から午前5時まで', en: 'From 7 pm to 5 am' },
      { ja: '街灯がついている間', en: 'While the street lamps are on' },
    ],
    explanation: {
      ja: '夜間とは日没から日の出までです。まだ明るく見える夕暮れも、日が沈んだら点灯しましょう。',
      en: 'Night runs from sunset to sunrise. Switch on when the sun sets, even if it still seems bright.',
    },
    sources: [citeLaw('trafficAct', '52')],
  },
  {
    id: 'lights-in-tunnel',
    text: {
      ja: '昼間でも、50m先が見えない暗いトンネルではライトが必要である。',
      en: 'Even by day, you need lights in a tunnel too dark to see 50 metres ahead.',
    },
    isTrue: true,
    explanation: {
      ja: 'トンネルや濃い霧などで視界が50m以下のときは、昼間でも点灯が必要です。',
      en: 'Lights are required by day when you can see 50 metres or less, as in a tunnel or thick fog.',
    },
    sources: [citeLaw('trafficAct', '52'), citeLaw('trafficOrder', '19')],
  },
  {
    id: 'rear-reflector',
    text: {
      ja: '夜に走るには、後ろに反射器材か、点灯した尾灯が必要である。',
      en: 'At night you need either a rear reflector or a lit tail lamp.',
    },
    isTrue: true,
    explanation: {
      ja: '前のライトだけでは足りません。後ろから来る車にも見えるよう、汚れや向きを確かめましょう。',
      en: 'A headlamp alone is not enough. Keep the reflector clean and facing the traffic behind you.',
    },
    sources: [citeLaw('trafficAct', '63-9')],
  },
  {
    id: 'reflector-colour',
    text: {
      ja: '後ろの反射器材の色として正しいのは？',
      en: 'Which colours are allowed for the rear reflector?',
    },
    answer: { ja: '赤か橙', en: 'Red or orange' },
    distractors: [
      { ja: '白か銀', en: 'White or silver' },
      { ja: '青か緑', en: 'Blue or green' },
    ],
    explanation: {
      ja: '色は赤か橙で、夜に100m後ろから車のライトで照らしたときに見える必要があります。',
      en: 'It must be red or orange, and show in a car’s headlights from 100 metres behind.',
    },
    sources: [citeLaw('trafficRules', '9-4')],
  },
  {
    id: 'single-brake',
    text: {
      ja: 'よく効くブレーキなら、前輪か後輪のどちらかにあればよい。',
      en: 'One good brake, on either wheel, is enough for the road.',
    },
    isTrue: false,
    explanation: {
      ja: 'ブレーキは前輪と後輪の両方に必要です。ブレーキのない競技用自転車では道路を走れません。',
      en: 'You need two: one on each wheel. A brakeless track bike may not be ridden on the road.',
    },
    sources: [citeLaw('trafficAct', '63-9'), citeLaw('trafficRules', '9-3')],
  },
  {
    id: 'braking-distance',
    text: {
      ja: '乾いた平らな舗装路で、時速10kmから何m以内に止まれるブレーキが必要？',
      en: 'From 10 km/h on a dry, level road, your brakes must stop you within…',
    },
    answer: { ja: '3m', en: '3 metres' },
    distractors: [
      { ja: '6m', en: '6 metres' },
      { ja: '10m', en: '10 metres' },
    ],
    explanation: {
      ja: '基準は3m以内です。止まりきれないときは、乗る前に自転車店で見てもらいましょう。',
      en: 'The standard is 3 metres. If yours take longer, have a bike shop look at them before you ride.',
    },
    sources: [citeLaw('trafficRules', '9-3')],
  },
  {
    id: 'police-brake-check',
    text: {
      ja: '警察官は、ブレーキに問題がありそうな自転車を止めて検査できる。',
      en: 'A police officer may stop a bicycle whose brakes look faulty and test them.',
    },
    isTrue: true,
    explanation: {
      ja: '検査の結果、その場で整備できなければ、運転を続けないよう命じられることもあります。',
      en: 'The officer can also order you not to ride on if the brakes cannot be put right there.',
    },
    sources: [citeLaw('trafficAct', '63-10')],
  },
  {
    id: 'helmet-for-adults',
    text: {
      ja: 'ヘルメットをかぶる努力義務は、大人にもある。',
      en: 'Adults too have a legal duty to make an effort to wear a helmet.',
    },
    isTrue: true,
    explanation: {
      ja: '2023年4月から、すべての年齢で努力義務になりました。同乗者にもかぶらせるよう努めましょう。',
      en: 'Since April 2023 the duty covers every age. You should also try to have any passenger wear one.',
    },
    sources: [citeLaw('trafficAct', '63-11')],
  },
  {
    id: 'helmet-ticket',
    text: {
      ja: 'ヘルメットをかぶらずに走ると、青切符の対象になる。',
      en: 'Riding without a helmet can get you a blue ticket.',
    },
    isTrue: false,
    explanation: {
      ja: '着用は努力義務で、罰則や反則金はありません。それでも、頭を守るためにかぶりましょう。',
      en: 'The law asks you to make the effort but sets no penalty. Wear one anyway: it protects your head.',
    },
    sources: [citeLaw('trafficAct', '63-11')],
  },
  {
    id: 'helmet-safety-mark',
    text: {
      ja: 'ヘルメットの安全性を示すマークは？',
      en: 'Which mark shows that a helmet meets a safety standard?',
    },
    answer: { ja: 'SGマーク', en: 'The SG mark' },
    distractors: [
      { ja: 'JASマーク', en: 'The JAS mark' },
      { ja: 'エコマーク', en: 'The Eco Mark' },
    ],
    explanation: {
      ja: 'SGのほか、JCF、JIS、CE（EN 1078）、CPSC 1203などのマークが目印になります。',
      en: 'Look for SG, JCF, JIS, CE (EN 1078) or CPSC 1203.',
    },
    sources: [SOURCES.kyotoCity],
  },
  {
    id: 'assist-cut-off',
    text: {
      ja: '電動アシスト自転車のアシストがなくなるのは、時速何kmから？',
      en: 'By what speed must an electric-assist bicycle stop assisting?',
    },
    answer: { ja: '時速24km', en: '24 km/h' },
    distractors: [
      { ja: '時速15km', en: '15 km/h' },
      { ja: '時速32km', en: '32 km/h' },
    ],
    explanation: {
      ja: 'アシストは時速10kmから徐々に弱まり、時速24kmでゼロになります。この基準を超える車両は、自転車ではありません。',
      en: 'Assistance fades from 10 km/h and ends at 24 km/h. A machine that assists beyond that is not a bicycle in law.',
    },
    sources: [citeLaw('trafficRules', '1-3')],
  },
  {
    id: 'pedalling-a-moped',
    text: {
      ja: 'ペダル付き電動バイクは、モーターを切ってこげば自転車として扱われる。',
      en: 'A moped with pedals counts as a bicycle while you pedal it with the motor off.',
    },
    isTrue: false,
    explanation: {
      ja: 'ペダルだけで走っても、バイクの運転に当たります。自転車のルールでは走れません。',
      en: 'Pedalling it still counts as driving a moped, so the rules for mopeds apply.',
    },
    sources: [citeLaw('trafficAct', '2')],
  },
  {
    id: 'shop-inspection-interval',
    text: {
      ja: '警察がすすめる、自転車店での点検の目安は？',
      en: 'How often do the police advise having a bike shop inspect your bicycle?',
    },
    answer: { ja: '年に1回以上', en: 'At least once a year' },
    distractors: [
      { ja: '3年に1回', en: 'Once every three years' },
      { ja: '故障したときだけ', en: 'Only when something breaks' },
    ],
    explanation: {
      ja: '乗る前には自分で点検し、年に1回以上は自転車店で見てもらいましょう。',
      en: 'Check it yourself before each ride, and take it to a shop at least once a year.',
    },
    sources: [SOURCES.saitamaPolice],
  },
]);
