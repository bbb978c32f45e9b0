import { ThermalStateModule } from '@modules/thermal-state';

import { createDeviceThermal } from './thermal';

jest.mock('@modules/thermal-state', () => ({ ThermalStateModule: { getThermalState: jest.fn() } }));

it('reads the native state on every call', () => {
  ThermalStateModule.getThermalState.mockReturnValueOnce('fair').mockReturnValueOnce('critical');
  const thermal = createDeviceThermal();

  expect([thermal.getState(), thermal.getState()]).toEqual(['fair', 'critical']);
});
