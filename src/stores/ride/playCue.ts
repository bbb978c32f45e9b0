import type { Settings } from '@/logic/settings';
import type { Services } from '@/services';
import type { Cue } from '@/services/audio';

/** Plays `cue` as `settings` allow. Resolves to false if the sound failed; vibration still runs. */
export async function playCue(services: Services, settings: Settings, cue: Cue): Promise<boolean> {
  if (settings.vibrateOn) services.vibration.playCue(cue);
  try {
    if (settings.soundOn) await services.audio.playCue(cue);
    return true;
  } catch {
    return false;
  }
}
