import { launchStores } from '../../tests/support/launchStores';

let services;
let stores;

async function tapAfter(delayMs = 0) {
  services.clock.advance(delayMs);
  stores.alarm.toggle();
  await jest.advanceTimersByTimeAsync(0);
}

async function emitSirenStatus(status) {
  services.audio.emitSirenStatus(status);
  await jest.advanceTimersByTimeAsync(0);
}

function getStatus() {
  return stores.alarm.getState().status;
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, stores } = await launchStores());
});

afterEach(() => jest.clearAllTimers());

describe('taps', () => {
  it('start the siren and the vibration whatever the settings say', async () => {
    await stores.settings.update({ soundOn: false, vibrateOn: false });

    await tapAfter();

    expect(services.audio.isSirenPlaying).toBe(true);
    expect(services.vibration.isAlarmVibrating).toBe(true);
  });

  it('stop both when 500 ms apart', async () => {
    await tapAfter();

    await tapAfter(500);

    expect(services.audio.isSirenPlaying).toBe(false);
    expect(services.vibration.isAlarmVibrating).toBe(false);
  });

  it('do not stop the alarm when 499 ms apart', async () => {
    await tapAfter();

    await tapAfter(499);

    expect(getStatus()).toBe('sounding');
  });

  it('do not restart the alarm when Stop is tapped twice', async () => {
    await tapAfter();
    await tapAfter(1000);

    await tapAfter(200);

    expect(getStatus()).toBe('off');
  });

  it.each([2, 3, 4, 5, 10])('leave the alarm on after a burst of %i', async (tapCount) => {
    for (let index = 0; index < tapCount; index += 1) await tapAfter(300);

    expect(getStatus()).toBe('sounding');
  });

  it('restart the alarm when a burst has stopped it', async () => {
    await tapAfter();
    await tapAfter(1000);

    await tapAfter(300);
    await tapAfter(300);

    expect(getStatus()).toBe('sounding');
  });
});

describe('volume', () => {
  it('is at the maximum while the alarm is on', async () => {
    await tapAfter();

    expect(services.volume.level).toBe(1);
  });

  it.each([0, 0.4, 1])('returns to %d afterwards', async (level) => {
    services.volume.level = level;
    await tapAfter();

    await tapAfter(1000);

    expect(services.volume.level).toBe(level);
  });

  it('is restored when the alarm stops before it has been raised', async () => {
    stores.alarm.toggle();

    stores.alarm.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(services.volume.level).toBe(0.5);
  });

  it('is raised again when the output changes to a muted speaker', async () => {
    await tapAfter();
    services.volume.level = 0;

    await emitSirenStatus('playing');

    expect(services.volume.level).toBe(1);
  });

  it('does not prevent the siren when it cannot be set', async () => {
    services.volume.isFailing = true;

    await tapAfter();

    expect(services.audio.isSirenPlaying).toBe(true);
  });
});

describe('recovery', () => {
  it('restarts an interrupted siren without waiting for a timer', async () => {
    await tapAfter();

    await emitSirenStatus('paused');

    expect(services.audio.isSirenPlaying).toBe(true);
  });

  it('restarts the siren after a call that held the audio session', async () => {
    await tapAfter();
    services.audio.isFailing = true;
    await emitSirenStatus('paused');
    await jest.advanceTimersByTimeAsync(60_000);

    services.audio.isFailing = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStatus()).toBe('sounding');
  });

  it('reissues a vibration that the OS has ended', async () => {
    await tapAfter();
    services.vibration.isAlarmVibrating = false;

    await emitSirenStatus('playing');

    expect(services.vibration.isAlarmVibrating).toBe(true);
  });

  it('reports a refused start at once and keeps vibrating', async () => {
    services.audio.isFailing = true;

    await tapAfter();

    expect(getStatus()).toBe('vibrationOnly');
    expect(services.vibration.isAlarmVibrating).toBe(true);
  });

  it('reports a siren that stays silent without an error', async () => {
    services.audio.playSiren = async () => {};
    await tapAfter();

    await jest.advanceTimersByTimeAsync(1000);

    expect(getStatus()).toBe('vibrationOnly');
  });

  it('ends when the alarm is stopped', async () => {
    services.audio.isFailing = true;
    await tapAfter();
    await tapAfter(1000);

    services.audio.isFailing = false;
    await jest.advanceTimersByTimeAsync(5000);

    expect(services.audio.isSirenPlaying).toBe(false);
  });

  it('ignores a failure that arrives after the alarm is stopped', async () => {
    services.audio.isFailing = true;
    stores.alarm.toggle();

    stores.alarm.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('off');
  });
});
