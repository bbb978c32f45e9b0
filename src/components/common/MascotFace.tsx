import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { mascotColors } from '@/theme/mascotColors';
import { colors } from '@/theme/tokens';

export type MascotPose = 'waving' | 'cheering' | 'thinking' | 'worried' | 'mechanic' | 'asleep';

type Expression = { closedEyes?: string; brows?: string; mouth: string; isMouthOpen?: boolean };

const SMILE = 'M71 97c3 8 15 8 18 0';

const EXPRESSIONS: Record<MascotPose, Expression> = {
  waving: { mouth: SMILE },
  mechanic: { mouth: SMILE },
  cheering: {
    closedEyes: 'M55 88q7-10 14 0M91 88q7-10 14 0',
    mouth: 'M71 96h18c0 13-18 13-18 0z',
    isMouthOpen: true,
  },
  thinking: { brows: 'M92 74q6-4 12 0', mouth: 'M74 102l12-2' },
  worried: { brows: 'M54 77l12-5M106 77l-12-5', mouth: 'M72 104c3-7 13-7 16 0' },
  asleep: { closedEyes: 'M55 86q7 8 14 0M91 86q7 8 14 0', mouth: 'M77 102q3 2 6 0' },
};

type Props = { pose: MascotPose };

export function MascotFace({ pose }: Props): ReactElement {
  const { closedEyes, brows, mouth, isMouthOpen } = EXPRESSIONS[pose];
  return (
    <G>
      <Ellipse cx={48} cy={99} rx={7} ry={4.5} fill={mascotColors.cheek} />
      <Ellipse cx={112} cy={99} rx={7} ry={4.5} fill={mascotColors.cheek} />
      {!closedEyes &&
        [62, 98].map((x) => (
          <G key={x}>
            <Ellipse cx={x} cy={86} rx={5.5} ry={7} fill={mascotColors.outline} />
            <Circle cx={x + 2} cy={83} r={2} fill={colors.white} />
          </G>
        ))}
      <G
        fill="none"
        stroke={mascotColors.outline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {closedEyes && <Path d={closedEyes} />}
        {brows && <Path d={brows} strokeWidth={3} />}
        <Path d={mouth} fill={isMouthOpen ? mascotColors.outline : 'none'} />
      </G>
    </G>
  );
}
