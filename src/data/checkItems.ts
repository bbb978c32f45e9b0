import type { BikePart, CheckItem } from '@/logic/check';

/**
 * Based on the daily checks that prefectural police publish, with common workshop practice.
 * It is not the TS mark's inspection standard.
 */
export const CHECK_ITEMS: Record<BikePart, CheckItem> = {
  brakes: {
    title: { en: 'Brakes', ja: 'ブレーキ' },
    points: [
      {
        text: {
          en: 'Squeeze one lever at a time and push the bike. That wheel should not turn.',
          ja: 'レバーを片方ずつ握って自転車を押しても、その車輪が回らない',
        },
      },
      {
        text: {
          en: 'The levers feel neither slack nor stiff.',
          ja: 'レバーがゆるすぎたり、かたすぎたりしない',
        },
      },
      {
        text: {
          en: 'The pads aren’t worn down and the cables aren’t frayed.',
          ja: 'ブレーキシューのすり減りや、ワイヤーのほつれがない',
        },
      },
      {
        text: {
          en: 'If all that is fine, test somewhere safe: you stop within 3 m from 10 km/h.',
          ja: 'ここまで問題がなければ安全な場所で試し、時速10kmから3m以内で止まれる',
        },
      },
    ],
  },
  tyres: {
    title: { en: 'Tyres', ja: 'タイヤ' },
    points: [
      {
        text: {
          en: 'Press each tyre hard with your thumb. It should barely dent.',
          ja: '親指で強く押しても、少し沈む程度の空気が入っている',
        },
      },
      { text: { en: 'There is tread left all the way round.', ja: '全周に溝が残っている' } },
      { text: { en: 'There are no cracks, cuts or holes.', ja: 'ひび割れや傷、穴がない' } },
      {
        text: {
          en: 'If you have a gauge, the pressure matches the figure on the tyre’s side.',
          ja: '空気圧がタイヤ側面の表示どおり（空気圧計があれば確認）',
        },
      },
    ],
  },
  wheels: {
    title: { en: 'Wheels', ja: '車輪' },
    points: [
      {
        text: {
          en: 'Rock each wheel from side to side. Nothing should feel loose.',
          ja: '車輪を左右にゆすっても、ガタつかない',
        },
      },
      {
        text: {
          en: 'Lift each wheel and spin it. It should run without wobbling.',
          ja: '持ち上げて回したとき、左右に振れない',
        },
      },
      {
        text: { en: 'No spokes are broken or bent.', ja: 'スポークが折れたり曲がったりしていない' },
      },
      {
        text: {
          en: 'The wheel nuts or quick-release levers are tight.',
          ja: '車軸のナットやクイックリリースに、緩みがない',
        },
      },
    ],
  },
  handlebar: {
    title: { en: 'Handlebar', ja: 'ハンドル' },
    points: [
      { text: { en: 'It is square to the front wheel.', ja: '前輪に対して直角になっている' } },
      { text: { en: 'It is firmly fixed and not bent.', ja: 'しっかり固定され、曲がっていない' } },
      {
        text: {
          en: 'No bag or umbrella hangs from it, where it could jam the wheel.',
          ja: '前輪に巻き込まれそうな傘や荷物をかけていない',
        },
      },
      {
        equipment: 'childSeat',
        text: {
          en: 'A front seat doesn’t block your view or your steering.',
          ja: '前の座席が視界やハンドル操作をさまたげない',
        },
      },
    ],
  },
  saddle: {
    title: { en: 'Saddle', ja: 'サドル' },
    points: [
      { text: { en: 'It doesn’t twist, tilt or slide down.', ja: 'ひねっても押しても動かない' } },
      {
        text: {
          en: 'When you sit on it, the toes of both feet reach the ground.',
          ja: '座ったとき、両足のつま先が地面に着く',
        },
      },
      {
        text: {
          en: 'Holding the grips, you lean slightly forward.',
          ja: 'ハンドルを握ると、上体が少し前に傾く',
        },
      },
    ],
  },
  pedals: {
    title: { en: 'Pedals', ja: 'ペダル' },
    points: [
      {
        text: {
          en: 'The pedals and cranks aren’t bent or cracked.',
          ja: 'ペダルやクランクに曲がり、割れがない',
        },
      },
      { text: { en: 'They turn smoothly and aren’t loose.', ja: 'ガタつかず、なめらかに回る' } },
      { text: { en: 'Your feet don’t slip on them.', ja: '足をのせてもすべらない' } },
      {
        equipment: 'eAssist',
        text: {
          en: 'The motor helps only while you pedal, and stops when you stop.',
          ja: 'こいでいる間だけアシストが働き、足を止めると切れる',
        },
      },
    ],
  },
  chain: {
    title: { en: 'Chain and gears', ja: 'チェーン・変速機' },
    points: [
      {
        text: {
          en: 'The chain is neither slack nor tight.',
          ja: 'チェーンがたるみすぎたり、張りすぎたりしていない',
        },
      },
      {
        text: { en: 'It is lightly oiled and free of rust.', ja: 'さびがなく、薄く油がついている' },
      },
      {
        text: {
          en: 'Every gear shifts cleanly, without skipping.',
          ja: 'どの段にもスムーズに変速できる',
        },
      },
      {
        equipment: 'eAssist',
        text: {
          en: 'The motor makes no odd noise and the display shows no error.',
          ja: 'モーターに異音がなく、エラー表示も出ていない',
        },
      },
    ],
  },
  headlamp: {
    title: { en: 'Headlamp', ja: 'ライト' },
    points: [
      {
        text: {
          en: 'It shines brightly, in white or pale yellow.',
          ja: '白色か淡い黄色で、明るく点灯する',
        },
      },
      {
        text: {
          en: 'In the dark it shows obstacles 10 m ahead (Tokyo’s standard).',
          ja: '暗い場所で10m先の障害物が見える（東京都の基準）',
        },
      },
      {
        text: {
          en: 'Its battery is charged, or it lights when the wheel turns.',
          ja: '電池の残量が十分ある。発電式なら、車輪を回すと点灯する',
        },
      },
      {
        equipment: 'eAssist',
        text: {
          en: 'The main battery has enough charge to keep the lamp lit until you’re home.',
          ja: '帰り道までライトを使えるバッテリー残量がある',
        },
      },
    ],
  },
  reflectors: {
    title: { en: 'Reflectors and tail lamp', ja: '反射材・尾灯' },
    points: [
      {
        text: {
          en: 'There are reflectors at the rear and on the sides.',
          ja: '後ろと側面に反射材がある',
        },
      },
      {
        text: {
          en: 'The rear reflector is red or orange, and any tail lamp lights up.',
          ja: '後ろの反射材は赤色か橙色。尾灯があれば点灯する',
        },
      },
      { text: { en: 'They are clean and unbroken.', ja: '汚れや割れがない' } },
      {
        equipment: 'childSeat',
        text: {
          en: 'A rear seat or its rain cover doesn’t hide them.',
          ja: '後ろの座席やレインカバーで隠れていない',
        },
      },
    ],
  },
  bell: {
    title: { en: 'Bell', ja: 'ベル' },
    points: [
      { text: { en: 'It rings clearly.', ja: 'はっきりした音で鳴る' } },
      {
        text: {
          en: 'You can reach it without letting go of the grip.',
          ja: 'グリップを握ったまま指が届く',
        },
      },
      { text: { en: 'It is firmly fixed.', ja: 'しっかり固定されている' } },
    ],
  },
  frame: {
    title: { en: 'Frame and fittings', ja: '車体' },
    points: [
      { text: { en: 'The frame isn’t bent or cracked.', ja: 'フレームにゆがみやひびがない' } },
      {
        text: {
          en: 'Lift each wheel a little and let it drop. Nothing should rattle.',
          ja: '前後の車輪を少し持ち上げて落としても、異音がしない',
        },
      },
      {
        text: {
          en: 'The stand, mudguards, basket and lock are secure, with no loose screws.',
          ja: 'スタンド、泥よけ、かご、錠のねじがゆるんでいない',
        },
      },
      {
        equipment: 'childSeat',
        text: {
          en: 'The seat is firmly fixed, and its belt and foot guards are undamaged.',
          ja: '座席がしっかり固定され、ベルトや足のガードに破損がない',
        },
      },
      {
        equipment: 'eAssist',
        text: {
          en: 'The battery locks into place and isn’t swollen or cracked.',
          ja: 'バッテリーが確実に固定され、ふくらみや割れがない',
        },
      },
    ],
  },
};
