import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { sceneryColors } from '@/theme/bicycleColors';

/** The evening town behind the bicycle and the leek in its basket, in the bicycle's view box. */
export const BicycleScenery = memo(function BicycleScenery(): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M8 16h.1M74 8h.1M96 26h.1M168 10h.1M186 44h.1M356 30h.1M370 8h.1M-4 58h.1"
        stroke={sceneryColors.star}
        strokeWidth={2}
      />
      <Path d="M42 14a14 14 0 1 0 13 21 12 12 0 0 1-13-21z" fill={sceneryColors.star} />
      <Path
        d="M20 210c70-26 118-72 148-126l7 2 7-3 7 3 7-2c30 54 78 100 148 126z"
        fill={sceneryColors.mountain}
      />
      <Path
        d="M168 84l7 2 7-3 7 3 7-2q8 15 18 28l-13-5-7 9-11-10-11 10-8-9-14 5q10-13 18-28z"
        fill={sceneryColors.snow}
      />
      <Path
        d="M-18 210v-46h20v18l16-11 16 11v8h14v-18h24v22l18-10 18 10h26v6h92v-12l16-10 16 10h14v-20h22v24l18-11 18 11v-34h22v16h30v36z"
        fill={sceneryColors.town}
      />
      <Path d="M-18 210h400v20h-400z" fill={sceneryColors.road} />
      <Path d="M286 78l24-52" stroke={sceneryColors.leekStalk} strokeWidth={5} />
      <Path d="M310 26l4-22M310 26l15-17" stroke={sceneryColors.leekLeaf} strokeWidth={5} />
    </G>
  );
});
