import type { Rule } from '@/logic/rules';

/** 自転車安全利用五則 as revised on 2022-11-01, in order. The Japanese titles are the official ones. */
export const FIVE_RULES: readonly Rule[] = [
  {
    id: 'road',
    title: {
      ja: '車道が原則、左側を通行\n歩道は例外、歩行者を優先',
      en: 'Ride on the road, on the left. On pavements, pedestrians come first',
    },
    detail: {
      ja: '歩道を通れるのは、標識があるとき、13歳未満・70歳以上や一定の障害がある人、安全のためやむを得ないとき。車道寄りを徐行します。',
      en: 'The pavement is an exception: where a sign allows it, if you are under 13, 70 or over or have certain disabilities, or when safety leaves no choice. Go slowly, on the half nearer the road.',
    },
    keywords: 'しゃどう ほどう ひだりがわ ほこうしゃ 逆走 ぎゃくそう sidewalk',
  },
  {
    id: 'junctions',
    title: {
      ja: '交差点では信号と一時停止を守って、安全確認',
      en: 'At junctions, obey signals and stop signs, and look',
    },
    detail: {
      ja: '「止まれ」では必ず止まります。右折は二段階で行います。',
      en: 'Come to a full stop at 止まれ. Turn right in two stages.',
    },
    keywords: 'こうさてん しんごう いちじていし とまれ うせつ intersection traffic lights',
  },
  {
    id: 'lights',
    title: { ja: '夜間はライトを点灯', en: 'Use lights at night' },
    detail: {
      ja: '日没から日の出まで、街灯があっても点灯します。後ろには反射器材か尾灯が必要です。',
      en: 'From sunset to sunrise, even under street lamps. You also need a rear reflector or tail lamp.',
    },
    keywords: 'やかん よる 無灯火 むとうか 反射材 はんしゃ unlit headlamp dark',
  },
  {
    id: 'alcohol',
    title: { ja: '飲酒運転は禁止', en: 'Never drink and ride' },
    detail: {
      ja: '少しでも飲んだら乗れません。飲んだ人に自転車を貸すことも禁止です。',
      en: 'Any amount of alcohol rules out riding. Nor may you lend a bicycle to someone who has been drinking.',
    },
    keywords: 'いんしゅうんてん お酒 おさけ アルコール drunk beer',
  },
  {
    id: 'helmet',
    title: { ja: 'ヘルメットを着用', en: 'Wear a helmet' },
    detail: {
      ja: 'すべての年齢で努力義務です。罰則はありません。',
      en: 'The law asks riders of all ages to make the effort, but sets no penalty.',
    },
    keywords: 'どりょくぎむ ちゃくよう helmets',
  },
];
