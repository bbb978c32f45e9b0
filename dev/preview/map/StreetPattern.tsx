import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { type Camera, getWorldSize, type Size } from './projection';

const TILE_UNITS = 512;
const COLORS = { park: '#212B25', river: '#22343F', lane: '#2A2628', road: '#393436' };

// Each path leaves the tile where it enters the opposite side, so that the tiles join.
const RIVER = 'M400 0C400 90 450 150 450 256S400 420 400 512';
const ROADS =
  'M0 120L200 104L512 120M0 372L300 392L512 372M96 0L112 280L96 512M300 0L280 220L300 512';
const LANES =
  'M0 40H512M0 200L260 188L512 200M0 284H512M0 452H512M28 0V512M196 0L188 250L196 512M356 0V512M104 156H284M240 284V452M148 0V108';

type Props = { camera: Camera; size: Size };

/** Fictional streets that move and scale with the camera. They repeat at each whole zoom level. */
export function StreetPattern({ camera, size }: Props): ReactElement {
  const scale = 2 ** (camera.zoom % 1);
  const tileSize = TILE_UNITS * scale;
  const worldSize = getWorldSize(camera);

  function listTileOffsets(center: number, length: number): number[] {
    const firstOffset = ((length / 2 - center * worldSize) % tileSize) - tileSize;
    const tileCount = Math.ceil((length - firstOffset) / tileSize);
    return Array.from({ length: tileCount }, (_, index) => firstOffset + index * tileSize);
  }

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      {listTileOffsets(camera.y, size.height).flatMap((y, row) =>
        listTileOffsets(camera.x, size.width).map((x, column) => (
          <G
            key={`${row}/${column}`}
            fill="none"
            transform={`translate(${x} ${y}) scale(${scale})`}
          >
            <Rect x={120} y={294} width={62} height={74} rx={8} fill={COLORS.park} />
            <Rect x={206} y={48} width={74} height={48} rx={8} fill={COLORS.park} />
            <Path d={LANES} stroke={COLORS.lane} strokeWidth={2} />
            <Path d={RIVER} stroke={COLORS.river} strokeWidth={22} />
            <Path d={ROADS} stroke={COLORS.road} strokeWidth={6} />
          </G>
        )),
      )}
    </Svg>
  );
}
