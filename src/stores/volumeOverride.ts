import type { Volume } from '@/services/volume';

import { createSerialQueue } from './serialQueue';

type VolumeOverride = {
  /** Raises the volume to the maximum. The first call saves the level for `restore`. */
  maximize(): void;
  restore(): void;
};

export function createVolumeOverride(volume: Volume): VolumeOverride {
  const enqueue = createSerialQueue();
  let savedLevel: number | null = null;

  async function maximizeLevel(): Promise<void> {
    const level = await volume.getLevel();
    savedLevel ??= level;
    if (level < 1) await volume.setLevel(1);
  }

  async function restoreLevel(): Promise<void> {
    if (savedLevel === null) return;
    const level = savedLevel;
    savedLevel = null;
    await volume.setLevel(level);
  }

  // After a failure the siren still plays, at the phone's current volume.
  return {
    maximize: () => void enqueue(maximizeLevel).catch(() => undefined),
    restore: () => void enqueue(restoreLevel).catch(() => undefined),
  };
}
