import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './appContext';

/** Keeps the display on while the calling screen is focused. Each screen uses its own `tag`. */
export function useKeepAwake(tag: string): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }, [keepAwake, tag]),
  );
}
