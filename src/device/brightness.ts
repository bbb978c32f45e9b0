import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '@/services/brightness';

export function createDeviceBrightness(): Brightness {
  let savedLevel: number | null = null;

  return {
    async maximize() {
      savedLevel ??= await getBrightnessAsync();
      await setBrightnessAsync(1);
    },
    async restore() {
      if (savedLevel === null) return;
      // On Android, writing savedLevel would keep overriding the system setting. On iOS,
      // restoreSystemBrightnessAsync does nothing.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else await setBrightnessAsync(savedLevel);
      savedLevel = null;
    },
  };
}
