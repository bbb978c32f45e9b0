// Usage: npm run generate:icons. Requires Chromium.
import type { ReactElement } from 'react';

import { mascotColors } from '@/theme/mascotColors';
import { colors } from '@/theme/tokens';

import { runWithCanvas } from './artwork/canvas';

const OUTPUT_DIRECTORY = 'assets/images';

/** Android masks an adaptive icon to as little as the central circle, 66 of its 108 units. */
const SAFE_ZONE_MASCOT_SIZE = 60;

const HIDE_GROUND_SHADOW = `[fill="${colors.black}"] { display: none }`;
const DARKEN_VENTS = `[stroke="${mascotColors.vent}"] { stroke: ${mascotColors.outline} }`;

/** Turns every pixel white, and takes alpha from the red channel, which only the outline lacks. */
const SILHOUETTE_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  2 0 0 0 -0.6';

type MascotProps = { size: number };

function CenteredMascot({ size }: MascotProps): ReactElement {
  return (
    <>
      <style>{HIDE_GROUND_SHADOW}</style>
      <use href="#mascot-waving" x={-size / 2} y={-size * 0.52} width={size} height={size} />
    </>
  );
}

function Silhouette({ size }: MascotProps): ReactElement {
  return (
    <>
      <style>{DARKEN_VENTS}</style>
      <filter id="silhouette" colorInterpolationFilters="sRGB">
        <feColorMatrix values={SILHOUETTE_MATRIX} />
        <feComposite operator="in" in2="SourceAlpha" />
      </filter>
      <g filter="url(#silhouette)">
        <CenteredMascot size={size} />
      </g>
    </>
  );
}

/** The mascot amid the rings of its own chime. */
function RingingMascot({ size }: MascotProps): ReactElement {
  return (
    <>
      {[0.4, 0.51, 0.62].map((ratio) => (
        <circle key={ratio} r={size * ratio} fill={colors.accent} opacity={0.28} />
      ))}
      <CenteredMascot size={size} />
    </>
  );
}

function StoreIcon(): ReactElement {
  return (
    <>
      <rect x={-54} y={-54} width={108} height={108} fill={colors.tabBar} />
      <RingingMascot size={96} />
    </>
  );
}

/** Each artwork is drawn in a square of 108 units whose origin is its centre. */
const ICONS = [
  { name: 'icon', sizePx: 1024, artwork: <StoreIcon /> },
  { name: 'adaptive-icon', sizePx: 1024, artwork: <RingingMascot size={SAFE_ZONE_MASCOT_SIZE} /> },
  { name: 'monochrome-icon', sizePx: 1024, artwork: <Silhouette size={SAFE_ZONE_MASCOT_SIZE} /> },
  { name: 'notification-icon', sizePx: 96, artwork: <Silhouette size={114} /> },
  { name: 'splash-icon', sizePx: 1024, artwork: <CenteredMascot size={100} /> },
];

void runWithCanvas(async ({ page, draw }) => {
  for (const { name, sizePx, artwork } of ICONS) {
    await draw(<svg viewBox="-54 -54 108 108">{artwork}</svg>, { width: sizePx, height: sizePx });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  console.log(`Wrote ${ICONS.length} icons to ${OUTPUT_DIRECTORY}/`);
});
