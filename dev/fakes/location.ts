import type { Fix } from '@/logic/geo';
import type { Clock } from '@/services/clock';
import type { Location, LocationAccess } from '@/services/location';

export type FakeLocation = Location & {
  access: LocationAccess;
  /** The rider's answer to the system prompt. */
  promptResult: LocationAccess;
  /** What `getCurrentFix` reports; null simulates a timeout. */
  position: Omit<Fix, 'timestampMs'> | null;
  isTracking: boolean;
  /** While true, `startTracking` rejects. */
  isStartFailing: boolean;
};

/** Starts with access granted, in Setagaya, Tokyo. */
export function createFakeLocation(clock: Clock): FakeLocation {
  const location: FakeLocation = {
    access: 'granted',
    promptResult: 'granted',
    position: { lat: 35.6464, lon: 139.6532, accuracyM: 8, speedMps: 0 },
    isTracking: false,
    isStartFailing: false,
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') location.access = location.promptResult;
      return location.access;
    },
    async getCurrentFix() {
      const hasAccess = location.access === 'granted' || location.access === 'approximate';
      return hasAccess && location.position
        ? { ...location.position, timestampMs: clock.now() }
        : null;
    },
    async startTracking() {
      if (location.isStartFailing) throw new Error('The location service failed to start');
      location.isTracking = true;
    },
    stopTracking: async () => void (location.isTracking = false),
  };
  return location;
}
