import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const signs = defineQuestions('signs', [
  {
    id: 'stop-sign',
    illustration: 'stopSign',
    text: {
      ja: 'この標識のある交差点で、自転車はどうする？',
      en: 'What must a cyclist do at this sign?',
    },
    answer: { ja: '車が来なくても必ず止まる', en: 'Stop, even if nothing is coming' },
    distractors: [
      { ja: '車が来ているときだけ止まる', en: 'Stop only if something is coming' },
      { ja: '速度を落として通過する', en: 'Slow down and roll through' },
    ],
    explanation: {
      ja: '停止線の直前で、線がなければ交差点の直前で止まります。減速だけでは違反で、反則金は5,000円です。',
      en: 'Halt at the line or, if none is painted, at the edge of the junction. Rolling through slowly is a ¥5,000 ticket.',
    },
    sources: [citeLaw('trafficAct', '43'), SOURCES.ticketTable],
  },
  {
    id: 'slow-sign',
    illustration: 'slowSign',
    text: {
      ja: 'この標識が求めているのは、どんな速さ？',
      en: 'What speed does this sign call for?',
    },
    answer: { ja: 'すぐに止まれる速さ', en: 'Slow enough to stop at once' },
    distractors: [
      { ja: '時速20km以下の速さ', en: 'Anything up to 20 km/h' },
      { ja: '制限速度の半分の速さ', en: 'Half of the road’s speed limit' },
    ],
    explanation: {
      ja: '徐行とは、ただちに停止できる速度で進むことです。法律に時速何kmという決まりはありません。',
      en: '徐行 (jokō) means slow enough to stop immediately. The law puts no number on it.',
    },
    sources: [citeLaw('trafficAct', '2', '42')],
  },
  {
    id: 'no-entry-sign',
    illustration: 'noEntrySign',
    text: {
      ja: 'この標識だけがある道に、自転車は乗ったまま入ってよい。',
      en: 'You may ride into a street that has only this sign.',
    },
    isTrue: false,
    explanation: {
      ja: '「車両進入禁止」は自転車にも適用されます。「自転車を除く」などの補助標識があれば入れます。',
      en: 'No entry applies to bicycles too, unless a plate such as 自転車を除く (except bicycles) hangs under it.',
    },
    sources: [citeLaw('trafficAct', '8'), SOURCES.signOrder],
  },
  {
    id: 'no-bicycles-sign',
    illustration: 'noBicyclesSign',
    text: { ja: 'この標識の意味は？', en: 'What does this sign mean?' },
    answer: { ja: '自転車は通行できない', en: 'No cycling' },
    distractors: [
      { ja: '駐輪してはいけない', en: 'No bicycle parking' },
      { ja: '自転車だけが通行できる', en: 'Bicycles only' },
    ],
    explanation: {
      ja: '自転車の通行止めを示す標識です。別の道を選びましょう。',
      en: 'The road is closed to bicycles. Take another route.',
    },
    sources: [citeLaw('trafficAct', '8'), SOURCES.signOrder],
  },
  {
    id: 'shared-path-sign',
    illustration: 'sharedPathSign',
    text: {
      ja: 'この標識がある歩道は、大人が普通自転車で走ってもよい。',
      en: 'An adult may ride a standard bicycle on a pavement with this sign.',
    },
    isTrue: true,
    explanation: {
      ja: '年齢にかかわらず通行できます。車道寄りを徐行し、歩行者の妨げになるときは一時停止しましょう。',
      en: 'It opens the pavement to riders of any age. Go slowly on the half nearer the road, and stop rather than get in a pedestrian’s way.',
    },
    sources: [citeLaw('trafficAct', '63-4'), SOURCES.signOrder],
  },
  {
    id: 'pedestrians-only-sign',
    illustration: 'pedestriansOnlySign',
    text: {
      ja: 'この標識だけがある道では、自転車を降りて押して歩く。',
      en: 'On a street with only this sign, you get off and push.',
    },
    isTrue: true,
    explanation: {
      ja: '歩行者専用の道路なので、乗ったままでは通れません。押して歩けば歩行者として通れます。',
      en: 'The street is for pedestrians, so you cannot ride along it. Pushing your bicycle makes you a pedestrian.',
    },
    sources: [citeLaw('trafficAct', '2', '8'), SOURCES.signOrder],
  },
  {
    id: 'one-way-sign',
    illustration: 'oneWaySign',
    text: {
      ja: '補助標識がなくても、自転車はこの矢印と逆向きに走ってよい。',
      en: 'Even with no plate under this sign, bicycles may ride against the arrow.',
    },
    isTrue: false,
    explanation: {
      ja: '一方通行は自転車にも適用されます。「自転車を除く」などの補助標識がある道だけが例外です。',
      en: 'One-way streets bind bicycles too, unless a plate such as 自転車を除く (except bicycles) says otherwise.',
    },
    sources: [citeLaw('trafficAct', '8'), SOURCES.signOrder],
  },
  {
    id: 'speed-limit-sign',
    illustration: 'speedLimitSign',
    text: {
      ja: 'この標識には、自転車も従わなければならない。',
      en: 'Cyclists must obey this sign too.',
    },
    isTrue: true,
    explanation: {
      ja: '標識で指定された最高速度は、自転車にも適用されます。下り坂では特に気をつけましょう。',
      en: 'A posted speed limit applies to bicycles. Watch your speed downhill.',
    },
    sources: [citeLaw('trafficAct', '22')],
  },
  {
    id: 'riding-abreast-sign',
    illustration: 'ridingAbreastSign',
    text: {
      ja: 'この標識がある道で、自転車は横に何台まで並べる？',
      en: 'Where you see this sign, how many bicycles may ride side by side?',
    },
    answer: { ja: '2台まで', en: 'Two at most' },
    distractors: [
      { ja: '3台まで', en: 'Three at most' },
      { ja: '何台でもよい', en: 'Any number' },
    ],
    explanation: {
      ja: '「並進可」の標識がある道に限り、2台まで並んで走れます。それ以外の道では1列で走ります。',
      en: 'This sign allows two abreast, and never three. Without it, ride in single file.',
    },
    sources: [citeLaw('trafficAct', '19', '63-5')],
  },
  {
    id: 'sound-horn-sign',
    illustration: 'soundHornSign',
    text: {
      ja: 'この標識のある場所では、自転車もベルを鳴らさなければならない。',
      en: 'You must ring your bell where you see this sign.',
    },
    isTrue: true,
    explanation: {
      ja: '「警笛鳴らせ」の標識です。自転車もベルを鳴らして、近づいていることを知らせます。',
      en: 'It means “sound your horn”. Cyclists ring their bell to warn that they are coming.',
    },
    sources: [citeLaw('trafficAct', '54')],
  },
  {
    id: 'bicycle-crossing-sign',
    illustration: 'bicycleCrossingSign',
    text: {
      ja: '道路を渡りたい場所の近くに、この標識があります。どうする？',
      en: 'You want to cross the road, and this sign is close by. What do you do?',
    },
    answer: { ja: '標識の場所で渡る', en: 'Cross at the sign' },
    distractors: [
      { ja: '標識の場所を避けて渡る', en: 'Cross well away from the sign' },
      { ja: '好きな場所で渡る', en: 'Cross wherever you like' },
    ],
    explanation: {
      ja: '「自転車横断帯」の標識です。近くに自転車横断帯があるときは、そこを通って渡らなければなりません。',
      en: 'It marks a bicycle crossing. When there is one nearby, you must use it.',
    },
    sources: [citeLaw('trafficAct', '63-6'), SOURCES.signOrder],
  },
  {
    id: 'level-crossing-sign',
    illustration: 'levelCrossingSign',
    text: {
      ja: 'この標識の先の踏切には信号機がなく、警報も鳴っていません。どうする？',
      en: 'The crossing beyond this sign has no traffic light, and its alarm is silent. What do you do?',
    },
    answer: { ja: '手前で一度止まる', en: 'Stop first, then cross' },
    distractors: [
      { ja: '徐行しながら渡る', en: 'Cross slowly without stopping' },
      { ja: '前の車に続いてそのまま渡る', en: 'Follow the car ahead across' },
    ],
    explanation: {
      ja: '警報が鳴っていなくても、踏切の直前で止まって安全を確かめます。信号機に従って進むときだけが例外です。',
      en: 'Even a quiet level crossing means stopping to look and listen. The only exception is when you follow a traffic light there.',
    },
    sources: [citeLaw('trafficAct', '33')],
  },
  {
    id: 'closed-to-vehicles-sign',
    illustration: 'closedToVehiclesSign',
    text: {
      ja: 'この標識は自動車とバイクだけが対象なので、自転車は走ってよい。',
      en: 'This sign is only for cars and motorbikes, so you may ride past it.',
    },
    isTrue: false,
    explanation: {
      ja: '「車両通行止め」の標識です。自転車も車両なので、乗ったままでは通れません。',
      en: 'It closes the road to all vehicles, and a bicycle is a vehicle.',
    },
    sources: [citeLaw('trafficAct', '2', '8'), SOURCES.signOrder],
  },
  {
    id: 'steep-descent-sign',
    illustration: 'steepDescentSign',
    text: {
      ja: 'この標識のある坂は、制限速度以内ならスピードを出して下ってよい。',
      en: 'On this hill you may go as fast as you like, up to the speed limit.',
    },
    isTrue: false,
    explanation: {
      ja: '急な下り坂では徐行しなければなりません。すぐに止まれる速さで下りましょう。',
      en: 'On a steep descent you must go slowly enough to stop at once.',
    },
    sources: [citeLaw('trafficAct', '42')],
  },
]);
