import fc from 'fast-check';

import { MAX_BACKUP_BYTES } from '@/logic/backup';
import { DEFAULT_SETTINGS } from '@/logic/settings';

import { createPickedFile } from '../../../dev/fakes/backupFiles';
import { createSampleBikes } from '../../../dev/samples/bikes';
import { startContainer } from './container';
import { createJsonEntry } from './entries';
import { readBackup } from './readBackup';

const [BIKE] = createSampleBikes(0);
const TRACK = { startMs: 0, deltas: 'AAAAAA' };
const MANIFEST_ENTRY = createJsonEntry('manifest', {
  createdAt: '2027-01-11T00:00:00.000Z',
  settings: DEFAULT_SETTINGS,
});
const PHOTO_ENTRY = { name: 'photos/bike.jpg', data: Uint8Array.of(1, 2, 3) };
const VERSION_BYTE_OFFSET = 11;

async function createChunks(entries) {
  const chunks = [];
  const container = await startContainer({ append: async (bytes) => chunks.push(bytes) });
  for (const entry of entries) await container.addEntry(entry);
  await container.finish();
  return chunks;
}

const createFile = async (entries = [MANIFEST_ENTRY, PHOTO_ENTRY]) =>
  Buffer.concat(await createChunks(entries));

const readFile = async (bytes) => readBackup(await createPickedFile(bytes).open(), async () => {});

async function expectDefect(bytes, defect) {
  await expect(readFile(bytes)).rejects.toMatchObject({ defect });
}

it('reports truncation at every length', async () => {
  const bytes = await createFile();
  for (let length = 0; length < bytes.length; length += 1)
    await expectDefect(bytes.subarray(0, length), 'truncated');
});

it('refuses a file with any one byte changed', async () => {
  const bytes = await createFile();
  for (const [offset, byte] of bytes.entries())
    await expectDefect(
      Uint8Array.from(bytes).fill(byte ^ 1, offset, offset + 1),
      expect.any(String),
    );
});

it('refuses a file that lacks a whole entry', async () => {
  const [header, manifest, , trailer] = await createChunks([MANIFEST_ENTRY, PHOTO_ENTRY]);
  await expectDefect(Buffer.concat([header, manifest, trailer]), 'damaged');
});

it.each(['{"rides":[]}', '<?xml version="1.0"?><gpx></gpx>', 'PK\u0003\u0004'])(
  'reports %j as foreign',
  (text) => expectDefect(Buffer.from(text), 'foreign'),
);

it('reports a higher format version as newer', async () => {
  const bytes = await createFile();
  bytes[VERSION_BYTE_OFFSET] += 1;
  await expectDefect(bytes, 'newer');
});

it('refuses an oversized file without reading it', async () => {
  const reader = { byteCount: MAX_BACKUP_BYTES + 1 };
  await expect(readBackup(reader)).rejects.toMatchObject({ defect: 'oversized' });
});

it.each([
  ['a photo name with a parent directory', { ...PHOTO_ENTRY, name: 'photos/../bike.jpg' }],
  ['an absolute photo name', { ...PHOTO_ENTRY, name: 'photos//tmp/bike.jpg' }],
  ['a track ID with a separator', createJsonEntry('tracks/a/b', TRACK)],
  ['an invalid track', createJsonEntry('tracks/a', { ...TRACK, deltas: '?' })],
  ['an invalid record', createJsonEntry(`bikes/${BIKE.id}`, { ...BIKE, nickname: 7 })],
  ['a record under another ID', createJsonEntry('bikes/other', BIKE)],
  ['an unknown kind of entry', createJsonEntry('formatVersion', 9)],
  ['a duplicate entry', MANIFEST_ENTRY],
])('reports %s as damaged', async (_description, entry) => {
  await expectDefect(await createFile([MANIFEST_ENTRY, entry]), 'damaged');
});

it('reports a missing manifest as damaged', async () => {
  await expectDefect(await createFile([PHOTO_ENTRY]), 'damaged');
});

it('returns any photo bytes unchanged', async () => {
  const property = fc.asyncProperty(fc.uint8Array({ maxLength: 500 }), async (data) => {
    const backup = await readFile(await createFile([MANIFEST_ENTRY, { ...PHOTO_ENTRY, data }]));
    expect([...(await backup.readPhoto('bike.jpg'))]).toEqual([...data]);
  });
  await fc.assert(property, { seed: 1 });
});
