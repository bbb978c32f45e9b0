import { Platform } from 'react-native';
// On iOS, loading this module selects an audio category that obeys the silent switch. The import
// must stay static, so that it precedes every setAudioModeAsync call.
import { VolumeManager } from 'react-native-volume-manager';

import type { Volume } from '@/services/volume';

export function createDeviceVolume(): Volume {
  return {
    getLevel: async () => (await VolumeManager.getVolume()).volume,
    // On iOS, `showUI: false` hides the system's volume indicator until the app restarts.
    // On Android, `showUI: true` can open a hearing warning over the Stop button.
    setLevel: (level) => VolumeManager.setVolume(level, { showUI: Platform.OS === 'ios' }),
  };
}
