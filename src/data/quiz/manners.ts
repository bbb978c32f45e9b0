import { citeLaw } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const manners = defineQuestions('manners', [
  {
    id: 'bell-to-clear-the-way',
    text: {
      ja: '歩道で前の人に道をあけてほしいときは、ベルを鳴らしてよい。',
      en: 'You may ring your bell to ask people on the pavement to move aside.',
    },
    isTrue: false,
    explanation: {
      ja: '道をあけさせるためにベルを鳴らすのは違反です。歩行者の後ろで待つか、降りて押しましょう。',
      en: 'Ringing to clear a path is an offence. Wait behind them, or get off and push.',
    },
    sources: [citeLaw('trafficAct', '54')],
  },
  {
    id: 'bell-to-prevent-danger',
    text: {
      ja: '危険を防ぐためにやむを得ないときは、ベルを鳴らしてよい。',
      en: 'You may ring your bell when it is the only way to prevent danger.',
    },
    isTrue: true,
    explanation: {
      ja: 'ベルを使えるのは、危険を防ぐためにやむを得ないときと、標識で指定された場所だけです。',
      en: 'The bell is only for unavoidable danger, and for places where a sign requires it.',
    },
    sources: [citeLaw('trafficAct', '54')],
  },
  {
    id: 'blocked-pavement',
    text: {
      ja: '歩道を走行中、このまま進むと歩行者の妨げになりそうです。どうする？',
      en: 'On the pavement, riding on would get in a pedestrian’s way. What do you do?',
    },
    answer: { ja: '一時停止する', en: 'Stop and wait' },
    distractors: [
      { ja: 'すき間をすり抜ける', en: 'Squeeze through a gap' },
      { ja: '声をかけてよけてもらう', en: 'Call out for them to move' },
    ],
    explanation: {
      ja: '歩道は歩行者が優先です。通行を妨げそうなときは、自転車が止まります。',
      en: 'Pedestrians have priority on a pavement. It is the cyclist who must stop.',
    },
    sources: [citeLaw('trafficAct', '63-4')],
  },
  {
    id: 'waiting-pedestrian',
    illustration: 'waitingPedestrian',
    text: {
      ja: '信号のない横断歩道を、この人が渡ろうとしています。どうする？',
      en: 'This person is about to use a crossing with no traffic lights. What do you do?',
    },
    answer: { ja: '手前で止まって道を譲る', en: 'Stop and let them cross' },
    distractors: [
      { ja: '徐行しながら先に通り抜ける', en: 'Go first, but very slowly' },
      { ja: 'ベルを鳴らして進む', en: 'Ring your bell and ride on' },
    ],
    explanation: {
      ja: '渡っている人や渡ろうとしている人がいれば、自転車も横断歩道の手前で止まります。',
      en: 'Like a car, a bicycle must stop for anyone who is on a crossing or about to use it.',
    },
    sources: [citeLaw('trafficAct', '38')],
  },
  {
    id: 'car-halted-at-crossing',
    illustration: 'carAtCrossing',
    text: {
      ja: '信号のない横断歩道の手前で止まっている車の横は、徐行すれば止まらずに通ってよい。',
      en: 'A car has halted at a crossing with no traffic lights. You may pass it without stopping if you go slowly.',
    },
    isTrue: false,
    explanation: {
      ja: '車の前に出る前に、一時停止しなければなりません。車の陰から人が渡ってくるかもしれません。',
      en: 'You must stop before you move ahead of it. Someone hidden by the car may be crossing.',
    },
    sources: [citeLaw('trafficAct', '38')],
  },
  {
    id: 'splashing',
    text: {
      ja: '水たまりの水を歩行者にはねかけると、自転車でも違反になる。',
      en: 'Splashing a pedestrian as you ride through a puddle is an offence.',
    },
    isTrue: true,
    explanation: {
      ja: '泥や水をはねて迷惑をかけないよう、水たまりでは徐行しましょう。',
      en: 'Go slowly through puddles and mud so that you do not splash anyone.',
    },
    sources: [citeLaw('trafficAct', '71')],
  },
  {
    id: 'white-cane',
    text: {
      ja: '白いつえを持った人が前を歩いています。どうする？',
      en: 'Someone with a white cane is walking ahead of you. What do you do?',
    },
    answer: { ja: '一時停止か徐行をする', en: 'Stop, or go very slowly' },
    distractors: [
      { ja: 'ベルを鳴らして知らせる', en: 'Ring your bell to warn them' },
      { ja: '声をかけ、同じ速さで通る', en: 'Call out and keep your speed' },
    ],
    explanation: {
      ja: '通行を妨げないよう、一時停止か徐行をします。車いすの人や盲導犬を連れた人、ひとりで歩く子どもにも同じです。',
      en: 'Stop or slow right down so that they can walk freely. Do the same for people with a wheelchair or a guide dog, and children on their own.',
    },
    sources: [citeLaw('trafficAct', '71')],
  },
  {
    id: 'school-bus',
    text: {
      ja: '子どもが乗り降りしている通学バスの横は、徐行して通る。',
      en: 'You must go slowly past a school bus while children get on or off.',
    },
    isTrue: true,
    explanation: {
      ja: 'バスの陰から子どもが飛び出すことがあります。すぐに止まれる速さで、安全を確かめながら通りましょう。',
      en: 'A child may run out from behind the bus. Pass slowly enough to stop at once.',
    },
    sources: [citeLaw('trafficAct', '71')],
  },
  {
    id: 'ambulance-near-junction',
    text: {
      ja: '交差点の近くで、サイレンを鳴らした救急車が近づいてきました。どうする？',
      en: 'Near a junction, an ambulance approaches with its siren on. What do you do?',
    },
    answer: { ja: '交差点を避け、左に寄って止まる', en: 'Stop on the left, clear of the junction' },
    distractors: [
      { ja: '交差点の中でも、その場で止まる', en: 'Stop where you are, even in the junction' },
      {
        ja: '青信号なら、左に寄って徐行する',
        en: 'Keep left and go slowly if your light is green',
      },
    ],
    explanation: {
      ja: '交差点やその近くでは、交差点を避けて左に寄り、一時停止します。それ以外の場所でも、左に寄って道を譲ります。',
      en: 'At or near a junction, keep out of it, pull over to the left and stop. Elsewhere, move left to let it by.',
    },
    sources: [citeLaw('trafficAct', '40')],
  },
  {
    id: 'sudden-braking',
    text: {
      ja: '入りたい店を見つけたときは、急ブレーキで止まってもよい。',
      en: 'It is fine to brake hard when you spot a shop that you want to visit.',
    },
    isTrue: false,
    explanation: {
      ja: '危険を避けるためにやむを得ないとき以外、急ブレーキは禁止です。合図をして、ゆっくり止まりましょう。',
      en: 'Sudden braking is allowed only to avoid danger. Signal, then slow down gradually.',
    },
    sources: [citeLaw('trafficAct', '24')],
  },
  {
    id: 'following-distance',
    text: {
      ja: '前の自転車が急に止まっても、追突しない距離をあけて走る。',
      en: 'You must leave enough room to stop if the bicycle ahead stops suddenly.',
    },
    isTrue: true,
    explanation: {
      ja: '車間距離のルールは自転車にも適用されます。友だちと走るときも、間をあけましょう。',
      en: 'The rule on following distance covers bicycles too, even among friends.',
    },
    sources: [citeLaw('trafficAct', '26')],
  },
  {
    id: 'parking-by-crossing',
    text: {
      ja: '短い時間なら、横断歩道のすぐ手前の車道に自転車を止めておいてよい。',
      en: 'You may leave your bicycle on the road right by a pedestrian crossing if you won’t be long.',
    },
    isTrue: false,
    explanation: {
      ja: '横断歩道や交差点とその前後5m以内は、駐車も停車も禁止です。駐輪場を使いましょう。',
      en: 'No stopping or parking on a crossing or junction, or within 5 metres of one. Use a bicycle park.',
    },
    sources: [citeLaw('trafficAct', '44')],
  },
  {
    id: 'passing-pedestrian',
    text: {
      ja: '歩道のない狭い道で、歩行者との間隔を十分にとれません。どう通る？',
      en: 'On a narrow street with no pavement, you cannot give a pedestrian much room. How do you pass?',
    },
    answer: { ja: '徐行して通る', en: 'Slowly enough to stop at once' },
    distractors: [
      { ja: 'ベルを鳴らして通る', en: 'While ringing your bell' },
      { ja: '声をかけ、同じ速さで通る', en: 'At your usual speed, calling out' },
    ],
    explanation: {
      ja: '歩行者のそばを通るときは、安全な間隔をあけるか、徐行しなければなりません。',
      en: 'When you pass a pedestrian, either leave a safe gap or go slowly enough to stop at once.',
    },
    sources: [citeLaw('trafficAct', '18')],
  },
  {
    id: 'stopping-hand-signal',
    illustration: 'armDownSignal',
    text: {
      ja: '前を走る人のこの合図の意味は？',
      en: 'What is the rider in front of you signalling?',
    },
    answer: { ja: '停止する', en: 'A stop' },
    distractors: [
      { ja: '右折する', en: 'A right turn' },
      { ja: '左折する', en: 'A left turn' },
    ],
    explanation: {
      ja: '腕を斜め下に伸ばすのは、徐行や停止の合図です。後ろの人に早めに知らせましょう。',
      en: 'An arm held diagonally down means slowing or stopping. It gives those behind you time to react.',
    },
    sources: [citeLaw('trafficOrder', '21')],
  },
]);
