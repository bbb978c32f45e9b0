import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readTrackFile } from './trackFile';

const CSV = 'timestamp_ms,latitude,longitude,accuracy_m,speed_mps\n1767225600000,35.5,139.5,5,\n';
const GPX =
  '<?xml version="1.0"?>\n<gpx version="1.1"><trk><trkseg>\n<trkpt lat="35.5" lon="139.5"><time>2026-01-01T00:00:00Z</time></trkpt>\n</trkseg></trk></gpx>';
const EXPECTED_FIX = {
  timestampMs: 1767225600000,
  lat: 35.5,
  lon: 139.5,
  accuracyM: 5,
  speedMps: null,
};

const directory = mkdtempSync(path.join(tmpdir(), 'chirin-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTrack(text) {
  const filePath = path.join(directory, 'track');
  writeFileSync(filePath, text);
  return filePath;
}

function runReplay(text) {
  return spawnSync(
    'npm',
    ['run', '--silent', 'replay', '--', '--reference-speed', '２５', writeTrack(text)],
    { encoding: 'utf8' },
  );
}

it.each([
  ['CSV', CSV],
  ['CSV with a BOM and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['CSV with semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['CSV with a title and an upper-case header', `My ride\n\n${CSV.toUpperCase()}`],
  ['GPX', GPX],
  ['GPX with a BOM and CRLF', `\uFEFF${GPX.replaceAll('\n', '\r\n')}`],
  ['GPX with a time offset', GPX.replace('T00:00:00Z', 'T09:00:00+09:00')],
  ['GPX without a time offset', GPX.replace('00Z', '00')],
])('reads %s', (_, text) => {
  expect(readTrackFile(writeTrack(text))).toEqual([EXPECTED_FIX]);
});

it.each([
  ['an empty file', '', 'CSV header lacks timestamp_ms'],
  [
    'a latitude out of range',
    CSV.replace('35.5', '95'),
    'line 2: latitude must be a number from -90 to 90',
  ],
  ['a GPX route without times', GPX.replace(/<time>.*<\/time>/, ''), 'track point 1 has no <time>'],
  ['a truncated GPX', GPX.slice(0, -20), 'malformed XML'],
])('names the fault in %s', (_, text, message) => {
  expect(() => readTrackFile(writeTrack(text))).toThrow(message);
});

it('prints the saved ride as JSON', () => {
  expect(JSON.parse(runReplay(CSV).stdout)).toMatchObject({
    startedAt: '2026-01-01T00:00:00.000Z',
    refSpeedKmh: 25,
    status: 'finished',
  });
});

it('exits non-zero with one line for an unusable file', () => {
  expect(runReplay('not a track')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^.+\n$/),
  });
});
