import { readFileSync, statSync } from 'node:fs';

import type { Fix } from '@/logic/geo';

import { parseCsvTrack } from './csvTrack';
import { parseGpxTrack } from './gpxTrack';

const MAX_FILE_MB = 50;

/** Returns the fixes of a CSV or GPX file, in file order. Throws if the file is unusable. */
export function readTrackFile(filePath: string): [Fix, ...Fix[]] {
  if (statSync(filePath).size > MAX_FILE_MB * 1024 * 1024)
    throw new Error(`file exceeds ${MAX_FILE_MB} MB`);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  const [firstFix, ...otherFixes] = text.trimStart().startsWith('<')
    ? parseGpxTrack(text)
    : parseCsvTrack(text);
  if (!firstFix) throw new Error('file has no track points');
  return [firstFix, ...otherFixes];
}
