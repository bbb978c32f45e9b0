import type { ReactElement } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

type PictogramProps = { color: string; transform?: string };

/** A bicycle from the side, facing left, 64 × 38 around the origin. */
export function BicyclePictogram({ color, transform }: PictogramProps): ReactElement {
  return (
    <G
      transform={transform}
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={-19} cy={6} r={12} />
      <Circle cx={19} cy={6} r={12} />
      <Path d="M-19 6l8-24h7M-13-10H8L19 6H2zM2 6l7-21M5-16h10" />
    </G>
  );
}

/** An adult in a hat holding a child's hand, 46 × 66 around the origin. */
export function PedestriansPictogram({ color, transform }: PictogramProps): ReactElement {
  return (
    <G
      transform={transform}
      fill={color}
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={-9} cy={-26} r={4.5} />
      <Path d="M-16-29h14M-12-32h6" strokeWidth={2.5} />
      <Path d="M-14-17h10V4h-10z" strokeWidth={4} />
      <Path d="M-15-16l-5 12v8M-3-16L4-1" fill="none" strokeWidth={4} />
      <Path d="M-12 4l-3 27M-6 4l2 27" strokeWidth={6} />
      <Circle cx={14} cy={-7} r={4} />
      <Path d="M12 1h4l5 16H7z" strokeWidth={2} />
      <Path d="M12 2L4-1M17 2l6 8M11 17v15M17 17l1 15" strokeWidth={3.5} />
    </G>
  );
}

/** A cyclist from the front, 26 × 70 around the origin. */
export function CyclistPictogram({ color, transform }: PictogramProps): ReactElement {
  return (
    <G
      transform={transform}
      fill={color}
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cy={-29} r={5} />
      <Path d="M-6-19H6L4-4h-8z" strokeWidth={3} />
      <Path d="M-7-19l-5 9 1 8M7-19l5 9-1 8" fill="none" strokeWidth={3.5} />
      <Path d="M-13 0h26M0 0v10" strokeWidth={2.5} />
      <Path d="M-6 4l-1 18M6 4l1 11" strokeWidth={4.5} />
      <Path d="M0 12v22" strokeWidth={4} />
    </G>
  );
}

type LetteringProps = { text: string; x?: number; y: number; size: number; color: string };

/** Text centred on `x`, with its baseline at `y`. It is part of the drawing, so it is not translated. */
export function Lettering({ text, x = 0, y, size, color }: LetteringProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontFamily="sans-serif"
      fontSize={size}
      fontWeight="bold"
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
