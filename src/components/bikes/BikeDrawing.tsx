import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { findBikeColour } from '@/logic/bikeColour';
import { frameColors } from '@/theme/bikeColors';
import { colors } from '@/theme/tokens';

type Props = { colour: string; width: number };

const FRAME_PATH = 'M24 52 44 24 55 52ZM55 52 84 27M44 24 82 21M80 15 96 52';
const WHEEL_CENTERS = [24, 96];

/** A bicycle for a light background. Its frame takes the rider's `colour` if that is a common one. */
export function BikeDrawing({ colour, width }: Props): ReactElement {
  const commonColour = findBikeColour(colour);
  const frameColor = commonColour ? frameColors[commonColour] : colors.primary;
  return (
    <Svg aria-hidden width={width} height={(width * 76) / 120} viewBox="0 0 120 76">
      <G fill="none" stroke={colors.pastelText} strokeLinecap="round" strokeLinejoin="round">
        {WHEEL_CENTERS.map((centerX) => (
          <G key={centerX}>
            <Circle cx={centerX} cy={52} r={20} strokeWidth={4} />
            <Circle cx={centerX} cy={52} r={16.5} strokeWidth={2} stroke={colors.white} />
          </G>
        ))}
        <Path d="M44 24 41 15M80 15 78 8H69" strokeWidth={3.5} />
        <Path d="M34 14H48" strokeWidth={5} />
        <Path d={FRAME_PATH} strokeWidth={6} />
        <Path d={FRAME_PATH} strokeWidth={4} stroke={frameColor} />
        <Circle cx={55} cy={52} r={5} strokeWidth={2} fill={colors.white} />
        <Path d="M55 52 60 62M57 62H65" strokeWidth={2.5} />
      </G>
    </Svg>
  );
}
