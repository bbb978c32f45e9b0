import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SignalId } from '@/logic/quizQuestion';
import { roadColors } from '@/theme/roadColors';

import { Lettering } from './pictograms';

const { sky, pole, signalHousing, lampOff, lampRed, lampGreen, outline } = roadColors;

/** A horizontal Japanese signal has green on the left, red on the right and arrows underneath. */
function RightArrowSignal(): ReactElement {
  return (
    <G>
      <Rect width={320} height={160} fill={sky} />
      <Path d="M30 160V14M30 52h50" stroke={pole} strokeWidth={8} />
      <G fill={signalHousing} stroke={pole} strokeWidth={2}>
        <Rect x={76} y={20} width={176} height={62} rx={31} />
        <Rect x={190} y={84} width={58} height={58} rx={20} />
      </G>
      <Circle cx={109} cy={51} r={22} fill={lampOff} />
      <Circle cx={164} cy={51} r={22} fill={lampOff} />
      <Circle cx={219} cy={51} r={22} fill={lampRed} />
      <Circle cx={219} cy={113} r={22} fill={outline} />
      <Path d="M204 113h27M221 101l12 12-12 12" fill="none" stroke={lampGreen} strokeWidth={5} />
    </G>
  );
}

function PedestrianBicycleSignal(): ReactElement {
  return (
    <G>
      <Rect width={320} height={160} fill={sky} />
      <Path d="M70 160V0M70 44h120M70 116h120" stroke={pole} strokeWidth={7} />
      <Rect
        x={96}
        y={14}
        width={70}
        height={132}
        rx={10}
        fill={signalHousing}
        stroke={pole}
        strokeWidth={2}
      />
      <Rect x={104} y={22} width={54} height={54} rx={6} fill={outline} />
      <Rect x={104} y={84} width={54} height={54} rx={6} fill={lampOff} />
      <Circle cx={131} cy={32} r={5} fill={lampRed} />
      <Path d="M121 39h20v18h-4v15h-5V58h-2v14h-5V57h-4z" fill={lampRed} />
      <Rect
        x={178}
        y={34}
        width={84}
        height={92}
        rx={6}
        fill={roadColors.signWhite}
        stroke={pole}
        strokeWidth={2}
      />
      {['歩行者', '自転車', '専　用'].map((text, index) => (
        <Lettering
          key={text}
          text={text}
          x={220}
          y={62 + 26 * index}
          size={22}
          color={roadColors.signBlue}
        />
      ))}
    </G>
  );
}

/** A rider from behind, on the left of the road. (`handX`, `handY`) is the end of the right arm. */
function HandSignal({ handX, handY }: { handX: number; handY: number }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Rect width={320} height={160} fill={sky} />
      <Rect y={104} width={320} height={56} fill={roadColors.land} />
      <Path d="M70 160l80-56h70l100 34v22z" fill={roadColors.asphalt} />
      <Path
        d="M188 107l8 7M208 124l11 9M234 145l16 13"
        stroke={roadColors.marking}
        strokeWidth={3}
      />
      <Path d="M116 80h58M145 116v36" stroke={outline} strokeWidth={6} />
      <Path
        d="M135 92l-4 22 2 22M155 92l4 16-2 16"
        fill="none"
        stroke={roadColors.carGlass}
        strokeWidth={11}
      />
      <Path
        d={`M132 52l-13 14 1 12M158 52L${handX} ${handY}`}
        fill="none"
        stroke={roadColors.helmet}
        strokeWidth={10}
      />
      <Circle cx={handX} cy={handY} r={6.5} fill={roadColors.skin} />
      <Rect x={128} y={45} width={34} height={50} rx={11} fill={roadColors.helmet} />
      <Rect x={140} y={104} width={10} height={8} rx={2} fill={lampRed} />
      <Circle cx={145} cy={32} r={12} fill={outline} />
      <Path
        d="M130 32c0-25 30-25 30 0z"
        fill={roadColors.signWhite}
        stroke={outline}
        strokeWidth={2}
      />
    </G>
  );
}

export const SIGNALS: Record<SignalId, ReactElement> = {
  rightArrowSignal: <RightArrowSignal />,
  pedestrianBicycleSignal: <PedestrianBicycleSignal />,
  armLevelSignal: <HandSignal handX={210} handY={52} />,
  armDownSignal: <HandSignal handX={195} handY={89} />,
};
