import type { LocalizedText } from '@/logic/language';

/** Each tip fits three lines of the mascot's speech bubble. */
const SAFETY_TIPS: readonly [LocalizedText, ...LocalizedText[]] = [
  {
    en: 'Keep left. Riding on the right is an offence.',
    ja: '自転車は車道の左側を走ろう。右側通行は違反だよ。',
  },
  {
    en: 'At a stop sign, stop fully and look both ways.',
    ja: '「止まれ」では必ず止まって、左右を確認しよう。',
  },
  {
    en: 'Switch your light on at sunset, even on a bright street.',
    ja: '明るい道でも、日が沈んだらライトをつけよう。',
  },
  {
    en: 'Wear your helmet, even for a short trip.',
    ja: '近所へのおでかけでも、ヘルメットをかぶろう。',
  },
  {
    en: 'On the pavement, go slowly. People on foot come first.',
    ja: '歩道は歩行者優先。すぐ止まれる速さで走ろう。',
  },
  {
    en: 'Need your phone? Stop somewhere safe first.',
    ja: 'スマホを見るのは、安全な場所に止まってから。',
  },
  {
    en: 'Turn right in two stages, keeping to the left edge.',
    ja: '右折は二段階で。交差点の左端に沿って進もう。',
  },
  {
    en: 'Riding with a friend? Stay in single file.',
    ja: '友だちと走るときは、横に並ばず一列でね。',
  },
  {
    en: 'Had a drink? Leave the bike or push it home.',
    ja: 'お酒を飲んだら乗らないで。押して帰ろう。',
  },
  {
    en: 'Stop for anyone waiting at a zebra crossing.',
    ja: '横断歩道を渡ろうとする人がいたら、止まろう。',
  },
  {
    en: 'Rain? Wear a raincoat and leave the umbrella shut.',
    ja: '雨の日は傘をささずに、レインコートを着よう。',
  },
  {
    en: 'Stop and look before every level crossing.',
    ja: '踏切の手前では、止まって安全を確かめよう。',
  },
  {
    en: 'Bags go in the basket, never on the handlebar.',
    ja: '荷物はハンドルにかけず、かごに入れよう。',
  },
  {
    en: 'Have a shop inspect your bike at least once a year.',
    ja: '年に1回は、自転車店で点検してもらおう。',
  },
];

/** Consecutive values of `dayIndex` cycle through the tips. */
export function getSafetyTip(dayIndex: number): LocalizedText {
  return SAFETY_TIPS[dayIndex % SAFETY_TIPS.length] ?? SAFETY_TIPS[0];
}
