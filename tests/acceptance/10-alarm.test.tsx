import { act } from 'expo-router/testing-library';

import { createDeviceAudio } from '@/device/audio';

import { createFakeServices } from '../../dev/fakes';
import { phone, resetPhone } from '../support/expoAudioMock';
import { advanceTimers, press, renderApp } from '../support/renderApp';

jest.mock('expo-audio', () => jest.requireActual('../support/expoAudioMock'));

const LOCKED_DURATION_MS = 10 * 60_000;

async function setLocked(services, isLocked) {
  phone.isLocked = isLocked;
  await act(async () => services.lifecycle.setForeground(!isLocked));
}

/** Runs the real audio adapter, so the result depends on the audio mode that it sets. */
async function soundAlarmAndLock() {
  resetPhone();
  phone.isSilent = true;
  const services = { ...createFakeServices(), audio: createDeviceAudio() };
  await renderApp({ url: '/alarm', services });
  await press('Sound alarm');
  await setLocked(services, true);
  services.clock.advance(LOCKED_DURATION_MS);
  await advanceTimers(LOCKED_DURATION_MS);
  return services;
}

describe('acceptance check 10: alarm', () => {
  it('keeps sounding in silent mode with the screen locked', async () => {
    await soundAlarmAndLock();

    expect(phone.isAudible()).toBe(true);
  });

  it('sounds again after an interruption with the screen locked', async () => {
    await soundAlarmAndLock();

    await act(async () => phone.players[0].pause());

    expect(phone.isAudible()).toBe(true);
  });

  it('is silent once stopped', async () => {
    const services = await soundAlarmAndLock();
    await setLocked(services, false);

    await press('Stop alarm');

    expect(phone.isAudible()).toBe(false);
  });
});
