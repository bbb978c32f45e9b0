import { parseArgs } from 'node:util';

import { parseNumberInRange } from '@/logic/numberInput';
import {
  DEFAULT_SETTINGS,
  type NumberRange,
  REFERENCE_SPEED_RANGE_KMH,
  WEIGHT_RANGE_KG,
} from '@/logic/settings';

import { parseIsoTime } from './fields';
import { replayFixes } from './replayFixes';
import { readTrackFile } from './trackFile';

const USAGE =
  'usage: npm run replay -- [--start ISO_TIME] [--reference-speed KMH] [--weight KG] FILE...';

function parseOption(name: string, text: string, range: NumberRange): number {
  const value = parseNumberInRange(text, range);
  if (value === null)
    throw new Error(`--${name} must be a number from ${range.min} to ${range.max}, got "${text}"`);
  return value;
}

function reportError(source: string, error: unknown): void {
  console.error(`${source}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      start: { type: 'string' },
      'reference-speed': { type: 'string', default: String(DEFAULT_SETTINGS.refSpeedKmh) },
      weight: { type: 'string', default: String(DEFAULT_SETTINGS.weightKg) },
    },
  });
  if (filePaths.length === 0) throw new Error(USAGE);
  const startMs = values.start === undefined ? null : parseIsoTime(values.start, '--start');
  const settings = {
    refSpeedKmh: parseOption(
      'reference-speed',
      values['reference-speed'],
      REFERENCE_SPEED_RANGE_KMH,
    ),
    weightKg: parseOption('weight', values.weight, WEIGHT_RANGE_KG),
  };

  for (const filePath of filePaths) {
    try {
      const fixes = readTrackFile(filePath);
      console.log(
        JSON.stringify(await replayFixes(fixes, startMs ?? fixes[0].timestampMs, settings)),
      );
    } catch (error) {
      reportError(filePath, error);
    }
  }
}

main().catch((error: unknown) => reportError('replay', error));
