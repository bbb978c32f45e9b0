import { Platform } from 'react-native';

import { phone, resetPhone } from '../../tests/support/expoAudioMock';
import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => jest.requireActual('../../tests/support/expoAudioMock'));
jest.mock('@assets/sounds/siren.wav', () => 'siren.wav');
jest.mock('@assets/sounds/overspeed.wav', () => 'overspeed.wav');
jest.mock('@assets/sounds/gps-lost.wav', () => 'gps-lost.wav');

const BACKGROUND_MODE = { playsInSilentMode: true, shouldPlayInBackground: true };

async function startSiren() {
  const audio = createDeviceAudio();
  const options = { title: 'Alarm', onStatus: jest.fn() };
  await audio.playSiren(options);
  return { audio, options, player: phone.players[0] };
}

beforeEach(resetPhone);

describe('cue', () => {
  it.each([
    ['overspeed', 'overspeed.wav'],
    ['gpsLost', 'gps-lost.wav'],
  ])('%s plays %s once', async (cue, source) => {
    await createDeviceAudio().playCue(cue);

    expect(phone.players).toMatchObject([{ source, playing: true, loop: false }]);
  });

  it('ducks other audio, in silent mode and in the background', async () => {
    await createDeviceAudio().playCue('overspeed');

    expect(phone.mode).toEqual({ ...BACKGROUND_MODE, interruptionMode: 'duckOthers' });
  });

  it('rewinds its player and resets its volume before playing again', async () => {
    const audio = createDeviceAudio();
    await audio.playCue('overspeed');
    Object.assign(phone.players[0], { playing: false, currentTime: 0.75, volume: 0.5 });

    await audio.playCue('overspeed');

    expect(phone.players).toMatchObject([{ playing: true, currentTime: 0, volume: 1 }]);
  });

  it('rejects when the player throws', async () => {
    const audio = createDeviceAudio();
    await audio.playCue('overspeed');
    phone.players[0].play = () => {
      throw new Error('Session activation failed');
    };

    await expect(audio.playCue('overspeed')).rejects.toThrow('Session activation failed');
  });

  it('leaves the siren playing in its own mode', async () => {
    const { audio, player } = await startSiren();

    await audio.playCue('overspeed');

    expect(player.playing).toBe(true);
    expect(phone.mode.interruptionMode).toBe('doNotMix');
  });

  it('ducks again after the siren has stopped', async () => {
    const { audio } = await startSiren();
    audio.stopSiren();

    await audio.playCue('overspeed');

    expect(phone.mode.interruptionMode).toBe('duckOthers');
  });
});

describe('siren', () => {
  it('loops', async () => {
    const { player } = await startSiren();

    expect(player).toMatchObject({ source: 'siren.wav', playing: true, loop: true });
  });

  it('interrupts other audio, in silent mode and in the background', async () => {
    await startSiren();

    expect(phone.mode).toEqual({ ...BACKGROUND_MODE, interruptionMode: 'doNotMix' });
  });

  it('activates the lock-screen controls once on Android, and never on iOS', async () => {
    const { audio, options, player } = await startSiren();

    await audio.playSiren(options);

    expect(player.setActiveForLockScreen.mock.calls).toEqual(
      Platform.OS === 'android' ? [[true, { title: 'Alarm' }, { isLiveStream: true }]] : [],
    );
  });

  it('reports an interruption', async () => {
    const { options, player } = await startSiren();

    player.emitStatus({ playing: false });

    expect(options.onStatus.mock.calls).toEqual([['playing'], ['paused']]);
  });

  it('restores its mode when it resumes', async () => {
    const { audio, options } = await startSiren();
    phone.mode = { ...phone.mode, interruptionMode: 'mixWithOthers' };

    await audio.playSiren(options);

    expect(phone.mode.interruptionMode).toBe('doNotMix');
  });

  it('reports a player error', async () => {
    const { options, player } = await startSiren();

    player.emitStatus({ playing: false, error: 'Decoder failed' });

    expect(options.onStatus).toHaveBeenLastCalledWith('failed');
  });

  it('replaces a failed player', async () => {
    const { audio, options, player } = await startSiren();
    player.emitStatus({ playing: false, error: 'Decoder failed' });

    await audio.playSiren(options);

    expect(phone.players).toMatchObject([{ playing: false }, { playing: true }]);
  });

  it('releases its player and the lock-screen controls when stopped', async () => {
    const { audio, player } = await startSiren();

    audio.stopSiren();

    expect(player.playing).toBe(false);
    expect(player.clearLockScreenControls).toHaveBeenCalled();
    expect(player.remove).toHaveBeenCalled();
    expect(player.release).toHaveBeenCalled();
  });

  it('does not report being stopped as an interruption', async () => {
    const { audio, options } = await startSiren();

    audio.stopSiren();

    expect(options.onStatus).not.toHaveBeenCalledWith('paused');
  });

  it('stays silent when stopped before it has started', async () => {
    const audio = createDeviceAudio();
    const pendingStart = audio.playSiren({ title: 'Alarm', onStatus: jest.fn() });

    audio.stopSiren();
    await pendingStart;

    expect(phone.isAudible()).toBe(false);
  });
});
