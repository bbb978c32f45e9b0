import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { StreetId } from '@/logic/quizQuestion';
import { roadColors } from '@/theme/roadColors';

import { Lettering } from './pictograms';
import { Car, Cyclist, DirectionArrow, Pedestrian } from './roadUsers';

const { land, pavement, asphalt, marking, building } = roadColors;

const CROSSING_STRIPE_XS = [86, 108, 130, 152, 174, 196, 218];

type Props = { children: ReactNode };

/** A two-way road from x = 80 to 240. Traffic keeps left, so its left half runs upwards. */
function TwoWayRoad({ children }: Props): ReactElement {
  return (
    <G>
      <Rect width={320} height={160} fill={land} />
      <Rect x={44} width={232} height={160} fill={pavement} />
      <Rect x={80} width={160} height={160} fill={asphalt} />
      <Path d="M160 4v160" stroke={marking} strokeWidth={3} strokeDasharray="20 13" />
      {children}
    </G>
  );
}

function ZebraCrossing({ children }: Props): ReactElement {
  return (
    <TwoWayRoad>
      <Rect x={80} width={160} height={72} fill={asphalt} />
      {CROSSING_STRIPE_XS.map((x) => (
        <Rect key={x} x={x + 2} y={14} width={12} height={42} fill={marking} />
      ))}
      <Path d="M82 70h79" stroke={marking} strokeWidth={4} />
      {children}
    </TwoWayRoad>
  );
}

export const STREETS: Record<StreetId, ReactElement> = {
  rightSideRiding: (
    <TwoWayRoad>
      <Cyclist x={224} y={108} />
      <DirectionArrow x={224} y={78} />
    </TwoWayRoad>
  ),
  bicycleLane: (
    <TwoWayRoad>
      <Rect x={80} width={32} height={160} fill={roadColors.bicycleLane} />
      <Path d="M113 0v160" stroke={marking} strokeWidth={3} />
      {[...'自転車専用'].map((character, index) => (
        <Lettering
          key={character}
          text={character}
          x={96}
          y={36 + 26 * index}
          size={22}
          color={marking}
        />
      ))}
      <Car x={137} y={70} />
    </TwoWayRoad>
  ),
  waitingPedestrian: (
    <ZebraCrossing>
      <Pedestrian x={64} y={35} heading={90} />
      <Cyclist x={95} y={132} />
      <DirectionArrow x={95} y={105} />
    </ZebraCrossing>
  ),
  carAtCrossing: (
    <ZebraCrossing>
      <Car x={136} y={105} />
      <Cyclist x={95} y={136} />
      <DirectionArrow x={95} y={109} />
    </ZebraCrossing>
  ),
  passingCar: (
    <G>
      <Rect width={320} height={160} fill={land} />
      <Rect x={112} width={96} height={160} fill={asphalt} />
      <Path d="M117 0v160M203 0v160" stroke={marking} strokeWidth={2} />
      <Cyclist x={140} y={58} />
      <Car x={172} y={122} />
      <DirectionArrow x={172} y={84} />
    </G>
  ),
  pavement: (
    <G>
      <Rect width={320} height={160} fill={pavement} />
      <Path d="M0 0h72v48H0zM0 54h72v56H0zM0 116h72v44H0z" fill={building} />
      <Path d="M22 0v48M22 54v56M22 116v44" stroke={pavement} strokeWidth={1.5} />
      <Rect x={184} width={136} height={160} fill={asphalt} />
      <Path d="M182 0v160" stroke={roadColors.pole} strokeWidth={5} />
      <Path d="M268 4v160" stroke={marking} strokeWidth={3} strokeDasharray="20 13" />
      <Pedestrian x={126} y={32} heading={180} />
      <Car x={228} y={84} />
      <Lettering text="?" x={127} y={126} size={44} color={roadColors.helmet} />
    </G>
  ),
};
