export type ThermalState = 'nominal' | 'fair' | 'serious' | 'critical';

export type Thermal = {
  getState(): ThermalState;
};
