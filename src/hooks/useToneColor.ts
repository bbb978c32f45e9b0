import { createContext, use } from 'react';

import { type Surface, type Tone, toneColors } from '@/theme/tones';

/** Light cards provide `light`, so that the text, icons and buttons inside keep their contrast. */
export const SurfaceContext = createContext<Surface>('dark');

export function useToneColor(tone: Tone): string {
  return toneColors[use(SurfaceContext)][tone];
}
