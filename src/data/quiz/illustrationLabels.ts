import type { LocalizedText } from '@/logic/language';
import type { IllustrationId } from '@/logic/quizQuestion';

/** Text alternatives. Each describes what is drawn, never the rule that the question tests. */
export const ILLUSTRATION_LABELS: Record<IllustrationId, LocalizedText> = {
  stopSign: {
    ja: '下向きの赤い三角形の標識。白い文字で「止まれ STOP」。',
    en: 'A red triangular sign pointing down, with 止まれ and STOP in white.',
  },
  slowSign: {
    ja: '赤い縁取りの、下向きの白い三角形の標識。青い文字で「徐行 SLOW」。',
    en: 'A white triangular sign pointing down, with a red border and 徐行 and SLOW in blue.',
  },
  noEntrySign: {
    ja: '赤い円の中央に、白い横棒がある標識。',
    en: 'A round red sign with a white horizontal bar.',
  },
  noBicyclesSign: {
    ja: '赤い輪と斜線のある白い円の標識。中に青い自転車の絵。',
    en: 'A round white sign with a red ring, a red diagonal line and a blue bicycle.',
  },
  sharedPathSign: {
    ja: '青い円の標識。手をつないだ大人と子ども、自転車の白い絵。',
    en: 'A round blue sign with an adult and a child holding hands, and a bicycle, in white.',
  },
  pedestriansOnlySign: {
    ja: '青い円の標識。手をつないだ大人と子どもの白い絵。',
    en: 'A round blue sign with an adult and a child holding hands, in white.',
  },
  oneWaySign: {
    ja: '青い横長の標識。右を向いた白い矢印。',
    en: 'A wide blue sign with a white arrow pointing right.',
  },
  speedLimitSign: {
    ja: '赤い輪のある白い円の標識。青い数字で「30」。',
    en: 'A round white sign with a red ring and the number 30 in blue.',
  },
  ridingAbreastSign: {
    ja: '青い四角の標識。横に並んで走る自転車の白い絵。',
    en: 'A square blue sign with cyclists side by side, in white.',
  },
  soundHornSign: {
    ja: '青い円の標識。ラッパと稲妻形の線の白い絵。',
    en: 'A round blue sign with a horn and two zigzag lines, in white.',
  },
  bicycleCrossingSign: {
    ja: '上がとがった青い五角形の標識。自転車の白い絵。',
    en: 'A blue five-sided sign with a pointed top and a white bicycle.',
  },
  levelCrossingSign: {
    ja: '黄色いひし形の標識。電車の黒い絵。',
    en: 'A yellow diamond-shaped sign with a black train.',
  },
  closedToVehiclesSign: {
    ja: '赤い輪と1本の赤い斜線がある、白い円の標識。',
    en: 'A round white sign with a red ring and one red diagonal line.',
  },
  steepDescentSign: {
    ja: '黄色いひし形の標識。黒い斜面に下向きの矢印と「10%」。',
    en: 'A yellow diamond-shaped sign with a black slope, an arrow pointing down it, and 10%.',
  },
  rightArrowSignal: {
    ja: '車両用の信号機。赤が点灯し、その下に右向きの青い矢印が出ている。',
    en: 'A traffic light showing red, with a green arrow pointing right below it.',
  },
  pedestrianBicycleSignal: {
    ja: '赤が点灯した人の形の信号機。横に「歩行者・自転車専用」の表示板。',
    en: 'A signal showing a red standing figure, beside a plate that reads 歩行者・自転車専用.',
  },
  armLevelSignal: {
    ja: '後ろから見た自転車の運転者。右腕を水平に伸ばしている。',
    en: 'A cyclist seen from behind, holding the right arm straight out, level with the shoulder.',
  },
  armDownSignal: {
    ja: '後ろから見た自転車の運転者。右腕を斜め下に伸ばしている。',
    en: 'A cyclist seen from behind, holding the right arm out diagonally downwards.',
  },
  rightSideRiding: {
    ja: '中央線のある道路を上から見た図。自転車が、進行方向の右端を走っている。',
    en: 'A two-way road from above. A bicycle is travelling along the edge on its right.',
  },
  pavement: {
    ja: '上から見た図。左から建物、歩道、車道が並び、歩道を人が歩いている。',
    en: 'A street from above: buildings on the left, then a pavement with someone walking, then the road.',
  },
  bicycleLane: {
    ja: '道路を上から見た図。車道の左端が青く塗られ、「自転車専用」と書かれている。',
    en: 'A road from above. A strip along its left edge is painted blue and marked 自転車専用.',
  },
  passingCar: {
    ja: '狭い道を上から見た図。自転車の右後ろから車が近づいている。',
    en: 'A narrow road from above. A car is coming up behind a bicycle, just to its right.',
  },
  waitingPedestrian: {
    ja: '上から見た図。自転車の前方に横断歩道があり、その端に人が立っている。',
    en: 'A road from above. A bicycle approaches a zebra crossing, where a person stands at the kerb.',
  },
  carAtCrossing: {
    ja: '上から見た図。横断歩道の手前に車が止まり、その左後ろから自転車が近づいている。',
    en: 'A road from above. A car has halted before a zebra crossing, and a bicycle is coming up on its left.',
  },
  diagonalRightTurn: {
    ja: '交差点を上から見た図。自転車の矢印が、交差点の中央を斜めに通って右の道へ向かう。',
    en: 'A crossroads from above. The bicycle’s arrow curves through the middle into the road on the right.',
  },
  twoStageRightTurn: {
    ja: '交差点を上から見た図。自転車の矢印が、左端を向こう側の角まで直進してから右へ向かう。',
    en: 'A crossroads from above. The bicycle’s arrow runs along the left edge to the far corner, then turns right.',
  },
  carFromLeft: {
    ja: '同じ道幅の交差点を上から見た図。自転車から見て左の道から、車が近づいている。',
    en: 'A crossroads of equally wide roads from above. A car approaches from the cyclist’s left.',
  },
  widerRoad: {
    ja: '上から見た図。自転車が狭い道から広い道へ出ようとし、右から車が近づいている。',
    en: 'A crossroads from above. A bicycle on a narrow street meets a wide road, where a car approaches from the right.',
  },
};
