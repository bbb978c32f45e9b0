import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/keepAwake';

// Android rejects both calls when the activity is gone; no screen is left to keep awake then.
function ignoreMissingActivity(): void {}

export function createDeviceKeepAwake(): KeepAwake {
  return {
    activate: (tag) => void activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
    deactivate: (tag) => void deactivateKeepAwake(tag).catch(ignoreMissingActivity),
  };
}
