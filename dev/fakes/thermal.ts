import type { Thermal, ThermalState } from '@/services/thermal';

export type FakeThermal = Thermal & { state: ThermalState };

export function createFakeThermal(): FakeThermal {
  const thermal: FakeThermal = { state: 'nominal', getState: () => thermal.state };
  return thermal;
}
