// Usage: npm run generate:sounds
import { readFileSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 44_100;
const FULL_SCALE = 32_767;

// One sweep holds a whole number of samples (11,025) and of cycles (750), so the loop is seamless.
const SIREN = { durationSec: 4, centerHz: 3000, deviationHz: 1000, sweepRateHz: 4 };

/** Each tone fades in and out, because an abrupt edge clicks. */
const FADE_DURATION_SEC = 0.005;

type Tone = { startSec: number; durationSec: number; frequencyHz: number };

/** `getAmplitude` may use any scale: the samples are normalized to `peakDbfs`. */
type Sound = { durationSec: number; peakDbfs: number; getAmplitude(timeSec: number): number };

function getSirenAmplitude(timeSec: number): number {
  const { centerHz, deviationHz, sweepRateHz } = SIREN;
  const phase =
    2 * Math.PI * centerHz * timeSec -
    (deviationHz / sweepRateHz) * Math.sin(2 * Math.PI * sweepRateHz * timeSec);
  // The third harmonic flattens the crests, which raises the RMS level at the same peak.
  return Math.sin(phase) + Math.sin(3 * phase) / 6;
}

function createToneSequence(peakDbfs: number, tones: Tone[]): Sound {
  return {
    peakDbfs,
    durationSec: Math.max(...tones.map((tone) => tone.startSec + tone.durationSec)),
    getAmplitude(timeSec) {
      const tone = tones.findLast(({ startSec }) => startSec <= timeSec);
      if (!tone) return 0;
      const elapsedSec = timeSec - tone.startSec;
      const edgeDistanceSec = Math.min(elapsedSec, tone.durationSec - elapsedSec);
      const gain = Math.max(0, Math.min(1, edgeDistanceSec / FADE_DURATION_SEC));
      return gain * Math.sin(2 * Math.PI * tone.frequencyHz * elapsedSec);
    },
  };
}

const SOUNDS: Record<string, Sound> = {
  siren: { durationSec: SIREN.durationSec, peakDbfs: -0.3, getAmplitude: getSirenAmplitude },
  overspeed: createToneSequence(-1, [
    { startSec: 0.05, durationSec: 0.14, frequencyHz: 2600 },
    { startSec: 0.25, durationSec: 0.14, frequencyHz: 2600 },
    { startSec: 0.45, durationSec: 0.3, frequencyHz: 2600 },
  ]),
  'gps-lost': createToneSequence(-9, [
    { startSec: 0.05, durationSec: 0.2, frequencyHz: 1175 },
    { startSec: 0.28, durationSec: 0.32, frequencyHz: 880 },
  ]),
};

function getPeak(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getRms(samples: number[]): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Returns how far the sweep across the loop point differs from one in the middle of the file. */
function getSeamError(samples: number[]): number {
  const sweepLength = SAMPLE_RATE_HZ / SIREN.sweepRateHz;
  const halfLength = Math.floor(sweepLength / 2);
  const seamSweep = [...samples.slice(-halfLength), ...samples.slice(0, halfLength)];
  const innerSweep = samples.slice(sweepLength - halfLength, sweepLength + halfLength);
  return getPeak(seamSweep.map((sample, index) => sample - (innerSweep[index] ?? NaN)));
}

function formatDbfs(level: number): string {
  return `${(20 * Math.log10(level / FULL_SCALE)).toFixed(1)} dBFS`;
}

function writeSound(filePath: string, { durationSec, peakDbfs, getAmplitude }: Sound): void {
  const amplitudes = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    getAmplitude(index / SAMPLE_RATE_HZ),
  );
  const gain = (FULL_SCALE * 10 ** (peakDbfs / 20)) / getPeak(amplitudes);
  const samples = amplitudes.map((amplitude) => Math.round(amplitude * gain));
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(filePath, file.toBuffer());
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  const filePath = `assets/sounds/${name}.wav`;
  writeSound(filePath, sound);

  const samples = Array.from(new WaveFile(readFileSync(filePath)).getSamples());
  const figures = [
    `${(samples.length / SAMPLE_RATE_HZ).toFixed(2)} s`,
    `peak ${formatDbfs(getPeak(samples))}`,
    `RMS ${formatDbfs(getRms(samples))}`,
  ];
  if (name === 'siren') figures.push(`loop seam error ${getSeamError(samples)} of ${FULL_SCALE}`);
  console.log(`${filePath}: ${figures.join(', ')}`);
}
