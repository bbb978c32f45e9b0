import { type CheckResult, getBikePart } from '@/logic/check';

import type { PartHighlights } from './BicycleDrawing';

/** Colours each answered part of the drawing by its status. */
export function toPartHighlights(results: readonly CheckResult[]): PartHighlights {
  const highlights: PartHighlights = {};
  for (const { itemId, status } of results) {
    if (status !== 'unchecked') highlights[getBikePart(itemId)] = status;
  }
  return highlights;
}
