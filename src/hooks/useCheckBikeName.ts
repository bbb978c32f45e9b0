import type { CheckSession } from '@/logic/check';

import { useBike } from './useBike';

/** Returns the bike's current nickname, or the one saved with `check` once the bike is deleted. */
export function useCheckBikeName(check: CheckSession): string | undefined {
  const bike = useBike(check.bike?.id);
  return (bike ?? check.bike)?.nickname;
}
