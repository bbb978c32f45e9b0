import { citeLaw } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const roads = defineQuestions('roads', [
  {
    id: 'road-by-default',
    text: {
      ja: '歩道と車道がある道では、自転車は車道を走るのが原則である。',
      en: 'Where there is both a road and a pavement, a bicycle normally belongs on the road.',
    },
    isTrue: true,
    explanation: {
      ja: '自転車は車の仲間なので、車道が原則です。歩道を通行できるのは、標識がある場合などの例外に限られます。',
      en: 'A bicycle is a vehicle, so the road is the rule. Riding on the pavement is an exception, such as where a sign allows it.',
    },
    sources: [citeLaw('trafficAct', '17')],
  },
  {
    id: 'riding-on-the-right',
    illustration: 'rightSideRiding',
    text: {
      ja: '車が来ていなければ、図の位置を走ってもよい。',
      en: 'If no car is coming, you may ride in this position.',
    },
    isTrue: false,
    explanation: {
      ja: '道路の右側を走る「逆走」は、車がいなくても違反です。道路の左端に寄って走りましょう。',
      en: 'Even an empty road does not make the right-hand side legal. Keep near the left edge.',
    },
    sources: [citeLaw('trafficAct', '17', '18')],
  },
  {
    id: 'position-on-pavement',
    illustration: 'pavement',
    text: {
      ja: '自転車が通行できる歩道では、どこを走る？',
      en: 'Cycling is allowed on this pavement. Where do you ride?',
    },
    answer: { ja: '車道寄り', en: 'On the half nearer the road' },
    distractors: [
      { ja: '建物寄り', en: 'On the half nearer the buildings' },
      { ja: '空いていればどこでもよい', en: 'Wherever there is room' },
    ],
    explanation: {
      ja: '歩道の中央から車道寄りの部分を、すぐに止まれる速さで進みます。歩道では歩行者が優先です。',
      en: 'Use the half nearer the road, slowly enough to stop at once. Pedestrians come first on a pavement.',
    },
    sources: [citeLaw('trafficAct', '63-4')],
  },
  {
    id: 'pavement-by-age',
    text: {
      ja: '年齢を理由に、標識のない歩道を自転車で通行できるのは？',
      en: 'Who may ride on a pavement with no sign, because of their age?',
    },
    answer: { ja: '12歳の子ども', en: 'A 12-year-old' },
    distractors: [
      { ja: '15歳の中学生', en: 'A 15-year-old' },
      { ja: '65歳の人', en: 'A 65-year-old' },
    ],
    explanation: {
      ja: '13歳未満の子どもと70歳以上の人、一定の障害がある人は、標識がなくても歩道を通行できます。',
      en: 'Riders under 13, riders aged 70 or over, and riders with certain disabilities may use the pavement without a sign.',
    },
    sources: [citeLaw('trafficAct', '63-4'), citeLaw('trafficOrder', '26')],
  },
  {
    id: 'pavement-at-roadworks',
    text: {
      ja: '道路工事で車道を安全に走れないときは、歩道を走ってもよい。',
      en: 'You may use the pavement when roadworks make the road unsafe to ride on.',
    },
    isTrue: true,
    explanation: {
      ja: '安全のためにやむを得ないときは歩道を通行できます。その場合も歩行者を優先し、徐行しましょう。',
      en: 'The pavement is allowed when it is unavoidable for your safety. Go slowly and let pedestrians go first.',
    },
    sources: [citeLaw('trafficAct', '63-4')],
  },
  {
    id: 'pushing-is-walking',
    text: {
      ja: '自転車を降りて押して歩けば、歩行者として扱われる。',
      en: 'When you get off and push your bicycle, you count as a pedestrian.',
    },
    isTrue: true,
    explanation: {
      ja: '押して歩いている間は歩行者です。ただし、側車付きの自転車や、ほかの車両を引いている場合は除きます。',
      en: 'You are a pedestrian while you push it, unless it has a sidecar or a trailer.',
    },
    sources: [citeLaw('trafficAct', '2')],
  },
  {
    id: 'roadside-strip-on-the-right',
    text: {
      ja: '路側帯（白線の外側）の中なら、道路の右側を走ってもよい。',
      en: 'You may ride along the right of a street if you stay in the strip beyond the white edge line.',
    },
    isTrue: false,
    explanation: {
      ja: '通行できるのは、道路の左側の路側帯だけです。歩行者の妨げにならないように走りましょう。',
      en: 'Bicycles may use that strip only on the left of the street, and must not get in the way of pedestrians there.',
    },
    sources: [citeLaw('trafficAct', '17-3')],
  },
  {
    id: 'lane-on-multi-lane-road',
    text: {
      ja: '片側3車線の道路を直進します。どの車線を走る？',
      en: 'You are going straight on along a road with three lanes each way. Which lane is yours?',
    },
    answer: { ja: 'いちばん左の車線', en: 'The left lane' },
    distractors: [
      { ja: '真ん中の車線', en: 'The middle lane' },
      { ja: 'いちばん空いている車線', en: 'The emptiest lane' },
    ],
    explanation: {
      ja: '車線（車両通行帯）のある道路では、自転車はいちばん左の車線を走ります。',
      en: 'However many lanes are marked, bicycles keep to the one furthest left.',
    },
    sources: [citeLaw('trafficAct', '20')],
  },
  {
    id: 'cycle-track-optional',
    text: {
      ja: '縁石や柵で区切られた自転車道があっても、普通自転車は車道と好きなほうを選べる。',
      en: 'Where a kerb or fence marks off a cycle track, you may still choose to ride a standard bicycle on the road.',
    },
    isTrue: false,
    explanation: {
      ja: '自転車道があるところでは、やむを得ない場合を除き、普通自転車は自転車道を通行しなければなりません。',
      en: 'The track is compulsory for standard bicycles. Leave it only when you have no choice.',
    },
    sources: [citeLaw('trafficAct', '63-3')],
  },
  {
    id: 'crossing-pavement-to-shop',
    text: {
      ja: '車道から歩道を横切ってコンビニに入ります。歩道の手前では？',
      en: 'You cross the pavement to reach a convenience store. What do you do just before it?',
    },
    answer: { ja: '一時停止する', en: 'Come to a stop' },
    distractors: [
      { ja: 'ベルを鳴らす', en: 'Ring your bell' },
      { ja: '速度を少し落とす', en: 'Slow down a little' },
    ],
    explanation: {
      ja: '歩道を横切る直前で一時停止し、歩行者の通行を妨げないようにします。',
      en: 'Stop just before you cross a pavement, and give way to anyone walking along it.',
    },
    sources: [citeLaw('trafficAct', '17')],
  },
  {
    id: 'bicycle-lane',
    illustration: 'bicycleLane',
    text: {
      ja: 'この表示がある道路では、自転車は青い部分を走らなければならない。',
      en: 'The marking reads “bicycles only”. You must use the blue lane rather than the one beside it.',
    },
    isTrue: true,
    explanation: {
      ja: '「自転車専用」は普通自転車専用通行帯の表示です。道路の左側にあるこのレーンを、車と同じ向きに走ります。',
      en: '自転車専用 marks a bicycle lane. Use the one on the left of the road, in the same direction as the cars.',
    },
    sources: [citeLaw('trafficAct', '20')],
  },
  {
    id: 'being-passed',
    illustration: 'passingCar',
    text: {
      ja: '狭い道で、車がすぐ右側を追い抜こうとしています。どうする？',
      en: 'On a narrow road, a car is about to pass close on your right. What must you do?',
    },
    answer: { ja: 'できる限り左端に寄る', en: 'Keep as far left as you can' },
    distractors: [
      { ja: '道の中央に寄る', en: 'Move to the middle of the road' },
      { ja: '速度を上げて先に行く', en: 'Speed up to stay in front' },
    ],
    explanation: {
      ja: '2026年4月から、十分な間隔がないとき、車は安全な速度で進み、自転車はできる限り左端に寄ることになりました。',
      en: 'Since April 2026, when the gap is narrow the driver must pass at a safe speed and you must keep as far left as possible.',
    },
    sources: [citeLaw('trafficAct', '18')],
  },
  {
    id: 'overtaking-side',
    text: {
      ja: '車道で前の自転車を追い越すときは、どちら側を通る？',
      en: 'On the road, which side do you use to overtake another bicycle?',
    },
    answer: { ja: '右側', en: 'The right' },
    distractors: [
      { ja: '左側', en: 'The left' },
      { ja: 'どちらでもよい', en: 'Either side' },
    ],
    explanation: {
      ja: '追い越しは右側からが原則です。後ろから車が来ていないか、先に確かめましょう。',
      en: 'Overtake on the right. Check for traffic behind you first.',
    },
    sources: [citeLaw('trafficAct', '28')],
  },
  {
    id: 'pavement-as-shortcut',
    text: {
      ja: '急いでいるときは、誰でも歩道を走ってよい。',
      en: 'Anyone may ride on the pavement when they are in a hurry.',
    },
    isTrue: false,
    explanation: {
      ja: '急いでいることは理由になりません。標識があるとき、年齢や障害の条件に当たるとき、安全のためやむを得ないときに限られます。',
      en: 'Hurrying is no excuse. It takes a sign, a qualifying age or disability, or a road that you cannot ride on safely.',
    },
    sources: [citeLaw('trafficAct', '63-4')],
  },
]);
