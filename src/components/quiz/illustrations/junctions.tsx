import type { ReactElement, ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import type { JunctionId } from '@/logic/quizQuestion';
import { roadColors } from '@/theme/roadColors';

import { Car, Cyclist, DirectionArrow, RouteArrow } from './roadUsers';

const CENTER = { x: 160, y: 62 };
const ROAD_WIDTH = 76;
const VERGE_WIDTH = 9;

type Props = { approachWidth?: number; crossingWidth?: number; children: ReactNode };

/** A crossroads without signals or priority markings. The cyclist approaches from the bottom. */
function Crossroads({
  approachWidth = ROAD_WIDTH,
  crossingWidth = ROAD_WIDTH,
  children,
}: Props): ReactElement {
  const left = CENTER.x - approachWidth / 2;
  const top = CENTER.y - crossingWidth / 2;
  return (
    <G>
      <Rect width={320} height={160} fill={roadColors.land} />
      <G fill={roadColors.pavement}>
        <Rect x={left - VERGE_WIDTH} width={approachWidth + 2 * VERGE_WIDTH} height={160} />
        <Rect y={top - VERGE_WIDTH} width={320} height={crossingWidth + 2 * VERGE_WIDTH} />
      </G>
      <G fill={roadColors.asphalt}>
        <Rect x={left} width={approachWidth} height={160} />
        <Rect y={top} width={320} height={crossingWidth} />
      </G>
      {children}
    </G>
  );
}

// Traffic keeps left: rightward traffic uses the upper half of the crossing road.
export const JUNCTIONS: Record<JunctionId, ReactElement> = {
  diagonalRightTurn: (
    <Crossroads>
      <Cyclist x={135} y={136} />
      <RouteArrow path="M135 112C140 74 180 38 250 37" tip={{ x: 250, y: 37, heading: 90 }} />
    </Crossroads>
  ),
  twoStageRightTurn: (
    <Crossroads>
      <Cyclist x={135} y={136} />
      <RouteArrow path="M135 112V36h115" tip={{ x: 250, y: 36, heading: 90 }} />
    </Crossroads>
  ),
  carFromLeft: (
    <Crossroads>
      <Cyclist x={135} y={136} />
      <DirectionArrow x={135} y={111} />
      <Car x={62} y={44} heading={90} />
      <DirectionArrow x={98} y={44} heading={90} />
    </Crossroads>
  ),
  widerRoad: (
    <Crossroads approachWidth={40} crossingWidth={96}>
      <Cyclist x={152} y={137} />
      <DirectionArrow x={152} y={112} />
      <Car x={258} y={86} heading={-90} />
      <DirectionArrow x={222} y={86} heading={-90} />
    </Crossroads>
  ),
};
