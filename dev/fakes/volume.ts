import type { Volume } from '@/services/volume';

export type FakeVolume = Volume & {
  level: number;
  /** While true, every call rejects. */
  isFailing: boolean;
};

export function createFakeVolume(): FakeVolume {
  function assertAvailable(): void {
    if (volume.isFailing) throw new Error('The system volume is unavailable');
  }

  const volume: FakeVolume = {
    level: 0.5,
    isFailing: false,
    async getLevel() {
      assertAvailable();
      return volume.level;
    },
    async setLevel(level) {
      assertAvailable();
      volume.level = level;
    },
  };
  return volume;
}
