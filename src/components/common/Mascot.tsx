import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { mascotColors } from '@/theme/mascotColors';
import { colors } from '@/theme/tokens';

import { MascotFace, type MascotPose } from './MascotFace';

const ARMS = {
  leftDown: { path: 'M31 104c-7 2-11 6-13 12', handX: 17, handY: 120 },
  leftUp: { path: 'M32 102c-9-3-14-10-15-19', handX: 16, handY: 78 },
  rightDown: { path: 'M129 104c7 2 11 6 13 12', handX: 143, handY: 120 },
  rightUp: { path: 'M128 102c9-3 14-10 15-19', handX: 144, handY: 78 },
} as const;

type Figure = {
  arms: (keyof typeof ARMS)[];
  /** A stroked detail behind the body: ring lines, a question mark, a tool. */
  accessory: { path: string; color: string; width: number };
};

const RING_LINES = 'M139 50l8-6M132 36l5-9M144 62l9-1';

const FIGURES: Record<MascotPose, Figure> = {
  waving: {
    arms: ['leftDown', 'rightUp'],
    accessory: { path: RING_LINES, color: mascotColors.body, width: 4 },
  },
  cheering: {
    arms: ['leftUp', 'rightUp'],
    accessory: {
      path: `${RING_LINES}M21 50l-8-6M28 36l-5-9M16 62l-9-1`,
      color: mascotColors.body,
      width: 4,
    },
  },
  thinking: {
    arms: ['leftDown', 'rightDown'],
    accessory: {
      path: 'M134 24c0-12 17-12 17-1 0 7-8 6-8 14M143 46v.5',
      color: colors.accent,
      width: 4.5,
    },
  },
  worried: {
    arms: ['leftDown', 'rightDown'],
    accessory: {
      path: 'M142 50c-6 9-4 13 0 13s6-4 0-13zM142 57v3',
      color: mascotColors.sweat,
      width: 4,
    },
  },
  mechanic: {
    arms: ['leftDown', 'rightUp'],
    accessory: {
      path: 'M143 92l3-38M139 38c-4 19 16 21 16 2',
      color: mascotColors.steel,
      width: 7,
    },
  },
  asleep: {
    arms: ['leftDown', 'rightDown'],
    accessory: { path: 'M128 30h9l-9 11h9M142 10h12l-12 15h12', color: colors.accent, width: 3.5 },
  },
};

type Props = { pose?: MascotPose; size?: number };

/** Chirin, the bicycle bell in a helmet. Decorative. */
export const Mascot = memo(function Mascot({ pose = 'waving', size = 120 }: Props): ReactElement {
  const { arms, accessory } = FIGURES[pose];
  return (
    <View aria-hidden testID="mascot">
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Ellipse cx={80} cy={151} rx={42} ry={5} fill={colors.black} opacity={0.22} />
        <G
          stroke={mascotColors.outline}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={accessory.path}
            fill="none"
            stroke={accessory.color}
            strokeWidth={accessory.width}
          />
          <Path d="M64 126v17M96 126v17" stroke={mascotColors.limb} strokeWidth={7} />
          <Path
            d="M50 148c0-7 7-9 13-8 4 0 6 3 6 8zM110 148c0-7-7-9-13-8-4 0-6 3-6 8z"
            fill={mascotColors.shoe}
          />
          {arms.map((arm) => (
            <G key={arm}>
              <Path d={ARMS[arm].path} fill="none" stroke={mascotColors.limb} strokeWidth={7} />
              <Circle cx={ARMS[arm].handX} cy={ARMS[arm].handY} r={8} fill={mascotColors.glove} />
            </G>
          ))}
          <Path d="M30 116V92c0-32 22-52 50-52s50 20 50 52v24z" fill={mascotColors.body} />
          <Rect x={24} y={113} width={112} height={15} rx={7.5} fill={mascotColors.rim} />
          <Path
            d="M27 72c0-32 24-52 53-52s53 20 53 52c-16-7-33-10-53-10s-37 3-53 10z"
            fill={mascotColors.helmet}
          />
          <Path d="M80 31v19M58 37l-4 16M102 37l4 16" stroke={mascotColors.vent} strokeWidth={6} />
        </G>
        <MascotFace pose={pose} />
      </Svg>
    </View>
  );
});
