import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const conduct = defineQuestions('conduct', [
  {
    id: 'phone-while-riding-slowly',
    text: {
      ja: 'ゆっくり走っていれば、スマホを手に持って通話してもよい。',
      en: 'You may hold your phone for a call if you ride slowly.',
    },
    isTrue: false,
    explanation: {
      ja: '手に持って通話しながらの運転は、速度に関係なく禁止です。反則金は12,000円です。',
      en: 'A hand-held call is an offence at any speed. The ticket is ¥12,000.',
    },
    sources: [citeLaw('trafficAct', '71'), SOURCES.ticketTable],
  },
  {
    id: 'mounted-phone',
    text: {
      ja: 'ホルダーに固定したスマホなら、走りながら画面を見続けてもよい。',
      en: 'You may keep looking at your phone as you ride if it is on a handlebar mount.',
    },
    isTrue: false,
    explanation: {
      ja: '固定していても、走行中に画面を注視するのは禁止です。このアプリも、止まってから見てください。',
      en: 'Staring at a screen while you move is prohibited, mounted or not. That goes for this app too.',
    },
    sources: [citeLaw('trafficAct', '71')],
  },
  {
    id: 'checking-the-map',
    text: {
      ja: '走行中、スマホの地図をじっくり確かめたくなりました。どうする？',
      en: 'You need a good look at the map on your phone. What do you do?',
    },
    answer: { ja: '道の端に止まって見る', en: 'Pull over and stop first' },
    distractors: [
      { ja: '歩道に上がって走りながら見る', en: 'Read it riding on the pavement' },
      { ja: '速度を落として見る', en: 'Slow down while you read it' },
    ],
    explanation: {
      ja: '画面を注視できるのは、止まっているときだけです。通行の妨げにならない場所に止まりましょう。',
      en: 'You may study a screen only when the bicycle has stopped. Pull over out of everyone’s way.',
    },
    sources: [citeLaw('trafficAct', '71')],
  },
  {
    id: 'umbrella',
    text: {
      ja: '傘を差しながら走ると、青切符の対象になることがある。',
      en: 'Riding with an open umbrella in your hand can get you a blue ticket.',
    },
    isTrue: true,
    explanation: {
      ja: '傘差し運転や、周りの音が聞こえないイヤホンの使用は、一般に都道府県の規則で禁止されています。反則金は5,000円です。',
      en: 'Prefectural rules generally ban riding with an umbrella, or with earphones that shut out the sounds around you. The ticket is ¥5,000.',
    },
    sources: [citeLaw('trafficAct', '71'), SOURCES.ticketTable],
  },
  {
    id: 'one-drink',
    text: {
      ja: 'ビール1杯だけなら、自転車に乗って帰ってもよい。',
      en: 'After just one beer, you may ride home.',
    },
    isTrue: false,
    explanation: {
      ja: '量にかかわらず、飲んだら乗ってはいけません。基準値以上の酒気帯び運転は、3年以下の拘禁刑または50万円以下の罰金です。',
      en: 'Even one drink rules out riding. At or over the limit, you face up to 3 years in prison or a fine of up to ¥500,000.',
    },
    sources: [citeLaw('trafficAct', '65', '117-2-2')],
  },
  {
    id: 'lending-to-drinker',
    text: {
      ja: 'お酒を飲んだ友人に自転車を貸すと、貸した人も罰せられることがある。',
      en: 'You can be punished for lending your bicycle to a friend who has been drinking.',
    },
    isTrue: true,
    explanation: {
      ja: 'その友人が酒気帯び運転をすると、貸した人にも運転した人と同じ重さの罰則があります。',
      en: 'If your friend then rides over the limit, you face the same maximum penalty as they do.',
    },
    sources: [citeLaw('trafficAct', '65', '117-2-2')],
  },
  {
    id: 'serving-a-rider',
    text: {
      ja: '自転車で帰る予定の人に、お酒をすすめてはいけない。',
      en: 'You must not urge a drink on someone who is going to cycle home.',
    },
    isTrue: true,
    explanation: {
      ja: '飲酒運転のおそれがある人に、お酒を出すこともすすめることも禁止されています。',
      en: 'Serving alcohol to someone who is likely to ride, or urging them to drink, is prohibited.',
    },
    sources: [citeLaw('trafficAct', '65')],
  },
  {
    id: 'home-after-drinking',
    text: {
      ja: '自転車で出かけた先で、お酒を飲みました。正しい帰り方は？',
      en: 'You cycled out and then had a few drinks. How may you get home?',
    },
    answer: { ja: '自転車を押して歩く', en: 'Walk, pushing the bicycle' },
    distractors: [
      { ja: '歩道をゆっくり走る', en: 'Ride slowly on the pavement' },
      { ja: '車の少ない道を走る', en: 'Ride along quiet back streets' },
    ],
    explanation: {
      ja: 'どの道でも、乗れば飲酒運転です。押して歩けば歩行者として扱われます。',
      en: 'Riding after drinking is prohibited on any street. While you push the bicycle, you are a pedestrian.',
    },
    sources: [citeLaw('trafficAct', '2', '65')],
  },
  {
    id: 'drowsy-from-medicine',
    text: {
      ja: '薬の影響で強い眠気があるときは、自転車に乗ってはいけない。',
      en: 'You must not ride when medicine has made you very drowsy.',
    },
    isTrue: true,
    explanation: {
      ja: '疲労や病気、薬の影響で正常に運転できないおそれがあるときは、運転が禁止されています。',
      en: 'Riding is prohibited whenever tiredness, illness or a drug may stop you riding properly.',
    },
    sources: [citeLaw('trafficAct', '66')],
  },
  {
    id: 'friend-on-the-rack',
    text: {
      ja: '近くまでなら、友だちを荷台に乗せて走ってもよい。',
      en: 'You may carry a friend on the rear rack for a short distance.',
    },
    isTrue: false,
    explanation: {
      ja: '座席ではない荷台に人を乗せることは、距離に関係なく禁止です。二人乗りの反則金は3,000円です。',
      en: 'A rack is not a seat, however short the trip. Riding two-up is a ¥3,000 ticket.',
    },
    sources: [citeLaw('trafficAct', '55', '57'), SOURCES.ticketTable],
  },
  {
    id: 'age-to-carry-a-child',
    text: {
      ja: '東京都や京都府で、幼児用座席に子どもを乗せて運転できるのは何歳から？',
      en: 'In Tokyo and Kyoto, how old must you be to carry a child in a child seat?',
    },
    answer: { ja: '16歳', en: '16' },
    distractors: [
      { ja: '13歳', en: '13' },
      { ja: '20歳', en: '20' },
    ],
    explanation: {
      ja: '16歳以上の人は、小学校入学前の子ども1人を幼児用座席に乗せられます。乗車人数は都道府県ごとに定められています。',
      en: 'From 16, you may take one child below school age in a child seat. Each prefecture sets its own passenger rules.',
    },
    sources: [SOURCES.kyotoPolice, SOURCES.musashimurayamaCity],
  },
  {
    id: 'carrying-two-children',
    text: {
      ja: '東京都や京都府で、幼児2人を座席に乗せる自転車に必要なのは？',
      en: 'In Tokyo and Kyoto, what must a bicycle have to carry two small children in seats?',
    },
    answer: { ja: '専用の車体設計', en: 'A purpose-built design' },
    distractors: [
      { ja: '電動アシスト機能', en: 'An electric-assist motor' },
      { ja: '3つ以上の車輪', en: 'At least three wheels' },
    ],
    explanation: {
      ja: '座席を2つ付けるだけでは足りません。2人を乗せるために設計された「幼児2人同乗用自転車」が必要です。',
      en: 'Adding a second seat is not enough. The bicycle must be purpose-built for two children (幼児2人同乗用自転車).',
    },
    sources: [SOURCES.kyotoPolice, SOURCES.musashimurayamaCity],
  },
  {
    id: 'carrying-shopping',
    text: {
      ja: '重い買い物袋があります。どう運ぶ？',
      en: 'You have a heavy bag of shopping. How do you carry it?',
    },
    answer: { ja: 'かごに入れる', en: 'Set down in the basket' },
    distractors: [
      { ja: '片手で抱える', en: 'Under one arm' },
      { ja: 'ハンドルの片側にかける', en: 'On one end of the handlebar' },
    ],
    explanation: {
      ja: '視界やハンドル操作を妨げたり、自転車を不安定にしたりする積み方は禁止されています。',
      en: 'A load must not block your view, hinder your steering or unbalance the bicycle.',
    },
    sources: [citeLaw('trafficAct', '55')],
  },
  {
    id: 'riding-with-a-friend',
    text: {
      ja: '標識のない道を、友だちと2台で走ります。正しい走り方は？',
      en: 'You and a friend are riding along a road with no signs. How do you ride?',
    },
    answer: { ja: '縦1列で走る', en: 'In single file' },
    distractors: [
      { ja: '横に並んで走る', en: 'Side by side' },
      { ja: '道の左右に分かれて走る', en: 'One on each side of the road' },
    ],
    explanation: {
      ja: '横に並んで走る「並進」は、「並進可」の標識がある道を除いて禁止です。反則金は3,000円です。',
      en: 'Riding side by side is prohibited unless a sign allows it. The ticket is ¥3,000.',
    },
    sources: [citeLaw('trafficAct', '19'), SOURCES.ticketTable],
  },
]);
