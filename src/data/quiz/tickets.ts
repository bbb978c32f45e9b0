import { citeLaw, SOURCES } from '../legalSources';
import { defineQuestions } from './defineQuestions';

export const tickets = defineQuestions('tickets', [
  {
    id: 'blue-ticket-age',
    text: {
      ja: '自転車の青切符の対象になるのは、何歳から？',
      en: 'From what age can a cyclist be given a blue ticket?',
    },
    answer: { ja: '16歳', en: '16' },
    distractors: [
      { ja: '14歳', en: '14' },
      { ja: '18歳', en: '18' },
    ],
    explanation: {
      ja: '2026年4月1日から、16歳以上の自転車の運転者が青切符（交通反則通告制度）の対象になりました。',
      en: 'Since 1 April 2026, riders aged 16 or over can be given a blue ticket, which carries a fixed payment.',
    },
    sources: [citeLaw('trafficAct', '125')],
  },
  {
    id: 'ticket-without-licence',
    text: {
      ja: '運転免許を持っていない人は、青切符の対象にならない。',
      en: 'You cannot be given a blue ticket if you have no driving licence.',
    },
    isTrue: false,
    explanation: {
      ja: '免許の有無は関係ありません。16歳以上なら、誰でも対象です。',
      en: 'A licence makes no difference. Any rider aged 16 or over can be ticketed.',
    },
    sources: [citeLaw('trafficAct', '125')],
  },
  {
    id: 'paying-ends-the-case',
    text: {
      ja: '青切符の反則金を期限内に納めれば、その違反で起訴されることはない。',
      en: 'If you pay a blue ticket in time, you will not be prosecuted for that offence.',
    },
    isTrue: true,
    explanation: {
      ja: '反則金を納めれば手続きは終わります。反則金は、刑罰である罰金とは別のものです。',
      en: 'Paying ends the case. The payment is not a criminal fine.',
    },
    sources: [citeLaw('trafficAct', '128')],
  },
  {
    id: 'payment-deadline',
    text: {
      ja: '青切符を受け取りました。反則金の仮納付は、翌日から何日以内？',
      en: 'You are handed a blue ticket. Counting from the next day, how long is the first period for paying?',
    },
    answer: { ja: '7日以内', en: '7 days' },
    distractors: [
      { ja: '30日以内', en: '30 days' },
      { ja: '90日以内', en: '90 days' },
    ],
    explanation: {
      ja: '仮納付の期限は、翌日から数えて7日以内です。その後に正式な通告を受けた場合は、10日以内に納めます。',
      en: 'You have 7 days to make the provisional payment. If a formal notice follows, you have 10 days from that.',
    },
    sources: [citeLaw('trafficAct', '128', '129')],
  },
  {
    id: 'costliest-ticket',
    text: {
      ja: '次のうち、反則金がいちばん高いのは？',
      en: 'Which of these carries the highest ticket?',
    },
    answer: { ja: 'スマホを手に持って使う', en: 'Using a hand-held phone' },
    distractors: [
      { ja: '赤信号を無視する', en: 'Running a red light' },
      { ja: '夜にライトをつけない', en: 'Riding unlit at night' },
    ],
    explanation: {
      ja: '手に持ってのスマホ使用は12,000円です。赤信号無視は6,000円、無灯火は5,000円です。',
      en: 'A hand-held phone costs ¥12,000, a red light ¥6,000 and riding unlit ¥5,000.',
    },
    sources: [SOURCES.ticketTable],
  },
  {
    id: 'unlit-ticket',
    text: {
      ja: '夜にライトをつけずに走ったときの反則金は？',
      en: 'How much is the ticket for riding at night without lights?',
    },
    answer: { ja: '5,000円', en: '¥5,000' },
    distractors: [
      { ja: '1,000円', en: '¥1,000' },
      { ja: '10,000円', en: '¥10,000' },
    ],
    explanation: {
      ja: '無灯火の反則金は5,000円です。うっかりつけ忘れた場合も違反になります。',
      en: 'It is ¥5,000. Simply forgetting to switch on is an offence too.',
    },
    sources: [citeLaw('trafficAct', '52'), SOURCES.ticketTable],
  },
  {
    id: 'drink-riding-ticket',
    text: {
      ja: '酒気帯び運転も、青切符の反則金を納めれば済む。',
      en: 'Riding over the alcohol limit can be settled by paying a blue ticket.',
    },
    isTrue: false,
    explanation: {
      ja: '酒気帯び運転は青切符の対象外です。赤切符などによる刑事手続きになります。',
      en: 'It is outside the blue-ticket system. It means a red ticket and criminal proceedings.',
    },
    sources: [citeLaw('trafficAct', '125')],
  },
  {
    id: 'offence-causing-accident',
    text: {
      ja: '違反が原因で事故を起こすと、青切符ではなく刑事手続きの対象になる。',
      en: 'If your offence causes an accident, it is handled as a criminal case, not with a blue ticket.',
    },
    isTrue: true,
    explanation: {
      ja: '事故を起こした違反は、反則金では済みません。',
      en: 'An offence that causes an accident cannot be settled with a fixed payment.',
    },
    sources: [citeLaw('trafficAct', '125')],
  },
  {
    id: 'wrong-side-ticket',
    text: {
      ja: '道路の右側を走る「逆走」は、青切符の対象である。',
      en: 'Riding on the right-hand side of the road can get you a blue ticket.',
    },
    isTrue: true,
    explanation: {
      ja: '逆走は通行区分違反で、反則金は6,000円です。少しの距離でも左側を走りましょう。',
      en: 'The ticket is ¥6,000. Keep left even for a short stretch.',
    },
    sources: [citeLaw('trafficAct', '17'), SOURCES.ticketTable],
  },
  {
    id: 'pavement-warning',
    text: {
      ja: '歩道を走っただけでも、警告なしで青切符が交付されるのが原則である。',
      en: 'Simply riding on a pavement normally brings a blue ticket, with no warning first.',
    },
    isTrue: false,
    explanation: {
      ja: '例外に当たらない歩道通行は違反ですが、それだけなら通常は指導警告です。歩行者を危険にさらしたり、警告に従わなかったりすると青切符の対象になります。',
      en: 'Where it is not allowed it is an offence, but the police normally just warn you. Ride on regardless, or put people at risk, and you can be ticketed.',
    },
    sources: [SOURCES.torideCity],
  },
  {
    id: 'rider-course-trigger',
    text: {
      ja: '自転車運転者講習を命じられるのは、3年以内に危険行為を何回以上したとき？',
      en: 'How many dangerous offences in three years does it take to be ordered on a safety course?',
    },
    answer: { ja: '2回', en: 'Two' },
    distractors: [
      { ja: '5回', en: 'Five' },
      { ja: '10回', en: 'Ten' },
    ],
    explanation: {
      ja: '信号無視や一時不停止などの危険行為を3年以内に2回以上すると、3時間の講習の対象になります。',
      en: 'Two offences such as running a red light or a stop sign are enough. The course takes three hours.',
    },
    sources: [citeLaw('trafficAct', '108-3-5'), SOURCES.hyogoPolice],
  },
  {
    id: 'rider-course-age',
    text: {
      ja: '14歳の中学生も、自転車運転者講習の対象になる。',
      en: 'A 14-year-old can be ordered to take the cyclists’ safety course.',
    },
    isTrue: true,
    explanation: {
      ja: '講習の対象は14歳以上です。青切符の対象（16歳以上）より低い年齢から適用されます。',
      en: 'The course applies from age 14, two years earlier than blue tickets do.',
    },
    sources: [SOURCES.hyogoPolice, SOURCES.higashiyamatoCity],
  },
  {
    id: 'ignoring-course-order',
    text: {
      ja: '自転車運転者講習の受講命令は、無視しても罰則がない。',
      en: 'There is no penalty for ignoring an order to take the cyclists’ safety course.',
    },
    isTrue: false,
    explanation: {
      ja: '3か月以内の指定された期間に受講しないと、5万円以下の罰金の対象になります。',
      en: 'If you do not attend within the set period of up to three months, you face a fine of up to ¥50,000.',
    },
    sources: [citeLaw('trafficAct', '108-3-5', '120')],
  },
  {
    id: 'red-light-ticket',
    text: {
      ja: '赤信号を無視したときの反則金は？',
      en: 'How much is the ticket for running a red light?',
    },
    answer: { ja: '6,000円', en: '¥6,000' },
    distractors: [
      { ja: '3,000円', en: '¥3,000' },
      { ja: '9,000円', en: '¥9,000' },
    ],
    explanation: {
      ja: '赤信号の無視は6,000円、点滅信号の無視は5,000円です。',
      en: 'A red light costs ¥6,000. Ignoring a flashing signal costs ¥5,000.',
    },
    sources: [citeLaw('trafficAct', '7'), SOURCES.ticketTable],
  },
]);
