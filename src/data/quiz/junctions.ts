import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const junctions = defineQuestions('junctions', [
  {
    id: 'diagonal-right-turn',
    illustration: 'diagonalRightTurn',
    text: {
      ja: '対向車がいなければ、矢印のように右折してよい。',
      en: 'If nothing is coming, you may turn right along this arrow.',
    },
    isTrue: false,
    explanation: {
      ja: '自転車は交差点を斜めに横切れません。左端に寄ったまま向こう側まで直進し、向きを変えて進む「二段階右折」をします。',
      en: 'Bicycles never cut across a junction. Keep left, go straight to the far corner, then turn there: a two-stage right turn.',
    },
    sources: [citeLaw('trafficAct', '34')],
  },
  {
    id: 'two-stage-turn-without-signals',
    illustration: 'twoStageRightTurn',
    text: {
      ja: '信号のない小さな交差点でも、矢印のように右折する。',
      en: 'Even at a small junction with no traffic lights, you turn right along this arrow.',
    },
    isTrue: true,
    explanation: {
      ja: '交差点の大きさや信号の有無にかかわらず、左端に寄り、交差点の端に沿って徐行しながら右折します。',
      en: 'Whatever the size of the junction, with or without traffic lights, keep left and slowly follow its outer edge.',
    },
    sources: [citeLaw('trafficAct', '34')],
  },
  {
    id: 'green-right-arrow',
    illustration: 'rightArrowSignal',
    text: {
      ja: '右折したい交差点で、信号がこの表示です。どうする？',
      en: 'You want to turn right, and the lights show this. What do you do?',
    },
    answer: { ja: '停止線の手前で待つ', en: 'Wait at the stop line' },
    distractors: [
      { ja: '車と一緒に右折する', en: 'Turn right with the cars' },
      { ja: '向こう側の角まで進む', en: 'Cross to the far corner' },
    ],
    explanation: {
      ja: '右向きの青矢印では、自転車は進めません。青信号で向こう側まで直進し、向きを変えて、正面の信号が青になってから進みます。',
      en: 'A green right arrow is not for bicycles. Cross straight on a full green, turn at the far corner, and wait for green again.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'signal-on-the-road',
    text: {
      ja: '車道を直進中です。自転車用の表示がないとき、従う信号は？',
      en: 'You are riding straight on along the road. No signal is labelled for bicycles. Which do you obey?',
    },
    answer: { ja: '車両用の信号', en: 'The one for vehicles' },
    distractors: [
      { ja: '歩行者用の信号', en: 'The one for pedestrians' },
      { ja: '先に青になったほう', en: 'Whichever turns green first' },
    ],
    explanation: {
      ja: '車道では車両用の信号に従います。横断歩道を渡るときは、歩行者用の信号に従います。',
      en: 'On the road, follow the signal for vehicles. When you ride over a pedestrian crossing, follow the pedestrian signal.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'pedestrian-and-bicycle-signal',
    illustration: 'pedestrianBicycleSignal',
    text: {
      ja: 'この表示のある信号には、車道を走っている自転車も従う。',
      en: 'The plate reads “pedestrians and bicycles only”. You obey this signal even when riding on the road.',
    },
    isTrue: true,
    explanation: {
      ja: '「歩行者・自転車専用」の表示がある信号は、車道を走る自転車にも適用されます。',
      en: 'A signal with this plate governs bicycles wherever they are, on the road too.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'flashing-green',
    text: {
      ja: '歩行者用信号の青が点滅し始めても、急げば横断を始めてよい。',
      en: 'You may start across on a flashing green pedestrian signal if you are quick.',
    },
    isTrue: false,
    explanation: {
      ja: '青の点滅では、横断を始めてはいけません。次の青信号を待ちましょう。',
      en: 'Do not start to cross once the green is flashing. Wait for the next green.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'flashing-red',
    text: {
      ja: '正面の信号が赤の点滅です。どうする？',
      en: 'The light ahead is flashing red. What do you do?',
    },
    answer: { ja: '一時停止してから進む', en: 'Stop, then go' },
    distractors: [
      { ja: '止まらず注意して進む', en: 'Ride on with care' },
      { ja: '青に変わるまで待つ', en: 'Wait until it turns green' },
    ],
    explanation: {
      ja: '赤の点滅は一時停止です。黄色の点滅なら、ほかの交通に注意して進めます。',
      en: 'Flashing red means stop before you go on. Flashing amber lets you proceed with care.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'amber-light',
    text: {
      ja: '停止線のかなり手前で、信号が黄色になりました。どうする？',
      en: 'The light turns amber while you are still well short of the line. What do you do?',
    },
    answer: { ja: '停止線の手前で止まる', en: 'Stop before the line' },
    distractors: [
      { ja: '徐行して交差点を渡る', en: 'Slow down and cross' },
      { ja: '注意しながらそのまま進む', en: 'Carry on, watching for cars' },
    ],
    explanation: {
      ja: '黄色は「止まれ」です。進めるのは、停止位置に近すぎて安全に止まれないときだけです。',
      en: 'Amber means stop. You may go on only if you are too close to stop safely.',
    },
    sources: [citeLaw('trafficOrder', '2')],
  },
  {
    id: 'traffic-from-the-left',
    illustration: 'carFromLeft',
    text: {
      ja: '信号も標識もなく道幅も同じ交差点では、図の車が優先である。',
      en: 'These roads are equally wide, with no traffic lights or signs. The car has priority.',
    },
    isTrue: true,
    explanation: {
      ja: '優先道路がなく道幅も同じ交差点では、左から来る車両が優先です。',
      en: 'Where neither road has priority or is clearly wider, give way to traffic coming from your left.',
    },
    sources: [citeLaw('trafficAct', '36')],
  },
  {
    id: 'entering-wider-road',
    illustration: 'widerRoad',
    text: {
      ja: '信号も標識もないこの交差点では、自転車が優先である。',
      en: 'At this junction with no traffic lights or signs, the bicycle has priority.',
    },
    isTrue: false,
    explanation: {
      ja: '交差する道路が明らかに広いときは、左右どちらから来る車両にも道を譲ります。',
      en: 'When the other road is clearly wider, give way to its traffic from both directions.',
    },
    sources: [citeLaw('trafficAct', '36')],
  },
  {
    id: 'blind-junction',
    text: {
      ja: '信号がなく左右の見通しが悪い交差点では、優先道路を除いて徐行する。',
      en: 'At a blind junction with no traffic lights, you must go slowly unless you are on the priority road.',
    },
    isTrue: true,
    explanation: {
      ja: 'すぐに止まれる速さまで落とします。曲がり角や上り坂の頂上の近くでも徐行が必要です。',
      en: 'Slow to a speed at which you can stop at once. The same applies near bends and the crest of a hill.',
    },
    sources: [citeLaw('trafficAct', '42')],
  },
  {
    id: 'level-crossing-alarm',
    text: {
      ja: '踏切の警報が鳴り始めても、遮断機が下りる前なら渡ってよい。',
      en: 'You may enter a level crossing after the alarm starts, as long as the barrier is still up.',
    },
    isTrue: false,
    explanation: {
      ja: '警報が鳴り始めたら、踏切に入ってはいけません。反則金は7,000円です。',
      en: 'Once the alarm sounds, stay out of the crossing. Entering it is a ¥7,000 ticket.',
    },
    sources: [citeLaw('trafficAct', '33'), SOURCES.ticketTable],
  },
  {
    id: 'right-turn-hand-signal',
    illustration: 'armLevelSignal',
    text: {
      ja: '前を走る人のこの合図の意味は？',
      en: 'What is the rider in front of you signalling?',
    },
    answer: { ja: '右折する', en: 'A right turn' },
    distractors: [
      { ja: '左折する', en: 'A left turn' },
      { ja: '停止する', en: 'A stop' },
    ],
    explanation: {
      ja: '右腕を水平に伸ばすのは、右折や右への進路変更の合図です。左腕を水平に伸ばせば左折です。',
      en: 'The right arm held level means a turn or a move to the right. The left arm held level means left.',
    },
    sources: [citeLaw('trafficOrder', '21')],
  },
  {
    id: 'signal-distance',
    text: {
      ja: '右左折の合図は、曲がる地点のどのくらい手前で出す？',
      en: 'How far before a turn do you start your hand signal?',
    },
    answer: { ja: '30m手前', en: '30 metres' },
    distractors: [
      { ja: '10m手前', en: '10 metres' },
      { ja: '3m手前', en: '3 metres' },
    ],
    explanation: {
      ja: '右左折の合図は30m手前から、進路変更の合図は3秒前から出します。自転車にも合図の義務があります。',
      en: 'Signal 30 metres before a turn, and 3 seconds before you change course. Cyclists must signal too.',
    },
    sources: [citeLaw('trafficAct', '53'), citeLaw('trafficOrder', '21')],
  },
]);
