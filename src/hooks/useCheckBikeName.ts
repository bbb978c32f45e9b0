import { useStore } from 'zustand';

import type { CheckSession } from '@/logic/check';

import { useStores } from './appContext';

/** Returns the bike's current nickname, or the one saved with `check` once the bike is deleted. */
export function useCheckBikeName(check: CheckSession): string | undefined {
  const bike = useStore(useStores().bikes, ({ records }) =>
    records.find(({ id }) => id === check.bike?.id),
  );
  return (bike ?? check.bike)?.nickname;
}
