import type { Vibration } from '@/services/vibration';

export function createDeviceVibration(): Vibration {
  return { playCue: () => undefined };
}
