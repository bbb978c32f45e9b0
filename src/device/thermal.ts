import { ThermalStateModule } from '@modules/thermal-state';

import type { Thermal } from '@/services/thermal';

export function createDeviceThermal(): Thermal {
  return { getState: () => ThermalStateModule.getThermalState() };
}
