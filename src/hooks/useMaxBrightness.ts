import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { createSerialQueue } from '@/stores/serialQueue';

import { useServices } from './appContext';

/** Maximizes the brightness while the calling screen is focused and the app is in the foreground. */
export function useMaxBrightness(): void {
  const { brightness, lifecycle } = useServices();
  const [enqueue] = useState(createSerialQueue);

  useFocusEffect(
    useCallback(() => {
      function setMaximized(isMaximized: boolean): void {
        // Android rejects when the activity is gone; its brightness override is gone with it.
        enqueue(isMaximized ? brightness.maximize : brightness.restore).catch(() => undefined);
      }

      setMaximized(lifecycle.isForeground());
      const unsubscribe = lifecycle.subscribe(setMaximized);
      return () => {
        unsubscribe();
        setMaximized(false);
      };
    }, [brightness, enqueue, lifecycle]),
  );
}
