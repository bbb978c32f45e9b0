import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { roadColors } from '@/theme/roadColors';

/** A position in a plan view. `heading` is in degrees clockwise from the top of the drawing. */
type Placement = { x: number; y: number; heading?: number };

function toTransform({ x, y, heading = 0 }: Placement): string {
  return `translate(${x} ${y}) rotate(${heading})`;
}

export function Cyclist(placement: Placement): ReactElement {
  return (
    <G transform={toTransform(placement)} strokeLinecap="round">
      <Path d="M0-19v38M-8-10H8" stroke={roadColors.marking} strokeWidth={6} />
      <Path d="M0-19v38M-8-10H8" stroke={roadColors.outline} strokeWidth={3.5} />
      <Path d="M-7-9l-1 11M7-9l1 11" stroke={roadColors.rider} strokeWidth={4} />
      <Ellipse cy={3} rx={10} ry={7} fill={roadColors.rider} />
      <Ellipse cy={-1} rx={5.5} ry={6.5} fill={roadColors.helmet} />
    </G>
  );
}

export function Car(placement: Placement): ReactElement {
  return (
    <G transform={toTransform(placement)}>
      <Rect x={-15} y={-29} width={30} height={58} rx={9} fill={roadColors.car} />
      <Path d="M-12-13q12-6 24 0l-2 10h-20zM-10 15h20l1 7q-11 3-22 0z" fill={roadColors.carGlass} />
      <Path d="M-12-26h7M5-26h7" stroke={roadColors.headlamp} strokeWidth={3} />
      <Path d="M-12 27h6M6 27h6" stroke={roadColors.lampRed} strokeWidth={3} />
    </G>
  );
}

export function Pedestrian(placement: Placement): ReactElement {
  return (
    <G transform={toTransform(placement)}>
      <Path
        d="M-4 0v-11M4 0v9"
        stroke={roadColors.carGlass}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Ellipse rx={13} ry={6.5} fill={roadColors.pedestrian} />
      <Circle cy={-2} r={5.5} fill={roadColors.skin} />
      <Circle r={5.5} fill={roadColors.outline} />
    </G>
  );
}

/** A line along `path`, with its arrowhead at `tip`. */
export function RouteArrow({ path, tip }: { path: string; tip: Placement }): ReactElement {
  return (
    <G>
      <Path d={path} fill="none" stroke={roadColors.route} strokeWidth={4} strokeLinejoin="round" />
      <Path d="M0-10l8 12H-8z" transform={toTransform(tip)} fill={roadColors.route} />
    </G>
  );
}

/** A short arrow from (`x`, `y`) that shows a road user's direction of travel. */
export function DirectionArrow(placement: Placement): ReactElement {
  return (
    <G transform={toTransform(placement)}>
      <RouteArrow path="M0 0v-14" tip={{ x: 0, y: -14 }} />
    </G>
  );
}
