// The framing of a backup file. docs/storage.md has the byte layout.
import CRC32 from 'crc-32';

import { assertBackupSize, BackupError } from '@/logic/backup';
import type { BackupReader, BackupWriter } from '@/services/backupFiles';

const BACKUP_FORMAT_VERSION = 1;
/** Bounds memory use, and keeps a restored value within what Android can read back. */
const MAX_ENTRY_BYTES = 2_000_000;

const HEADER_SIGNATURE = 'CHIRINBK';
const TRAILER_SIGNATURE = 'CHIRINOK';
const SIGNATURE_BYTES = 8;
const UINT32_BYTES = 4;
/** The header and the trailer are each a signature and one number. */
const MARKER_BYTES = SIGNATURE_BYTES + UINT32_BYTES;
/** The length and the CRC-32 of an entry's body. */
const ENTRY_HEADER_BYTES = 2 * UINT32_BYTES;

export type Entry = { name: string; data: Uint8Array };
export type StoredEntry = Entry & { offset: number; endOffset: number };

const encoder = new TextEncoder();
const decoder = new TextDecoder();

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function computeChecksum(bytes: Uint8Array): number {
  return CRC32.buf(bytes) >>> 0;
}

function encodeMarker(signature: string, value: number): Uint8Array {
  const bytes = new Uint8Array(MARKER_BYTES);
  bytes.set(encoder.encode(signature));
  createView(bytes).setUint32(SIGNATURE_BYTES, value);
  return bytes;
}

function decodeSignature(marker: Uint8Array): string {
  return String.fromCharCode(...marker.subarray(0, SIGNATURE_BYTES));
}

function encodeEntry({ name, data }: Entry): Uint8Array {
  const nameBytes = encoder.encode(name);
  const bodyLength = 1 + nameBytes.length + data.length;
  if (bodyLength > MAX_ENTRY_BYTES)
    throw new Error(`Entry ${name} has ${bodyLength} bytes; the limit is ${MAX_ENTRY_BYTES}`);

  const bytes = new Uint8Array(ENTRY_HEADER_BYTES + bodyLength);
  const body = bytes.subarray(ENTRY_HEADER_BYTES);
  body.set([nameBytes.length, ...nameBytes]);
  body.set(data, 1 + nameBytes.length);
  createView(bytes).setUint32(0, bodyLength);
  createView(bytes).setUint32(UINT32_BYTES, computeChecksum(body));
  return bytes;
}

export type ContainerWriter = {
  addEntry(entry: Entry): Promise<void>;
  /** Writes the trailer, and resolves to the size of the file. */
  finish(): Promise<number>;
};

/** Enforces the limits of reading, so that it cannot write a file that a restore would refuse. */
export async function startContainer(writer: BackupWriter): Promise<ContainerWriter> {
  let byteCount = 0;
  let entryCount = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    byteCount += bytes.length;
    assertBackupSize(byteCount);
    await writer.append(bytes);
  }

  await appendBytes(encodeMarker(HEADER_SIGNATURE, BACKUP_FORMAT_VERSION));
  return {
    async addEntry(entry) {
      await appendBytes(encodeEntry(entry));
      entryCount += 1;
    },
    async finish() {
      await appendBytes(encodeMarker(TRAILER_SIGNATURE, entryCount));
      return byteCount;
    },
  };
}

/** Checks the size, the header and the trailer, in constant time. Returns the entry count. */
async function readMarkers(reader: BackupReader): Promise<number> {
  assertBackupSize(reader.byteCount);
  const header = await reader.read(0, MARKER_BYTES);
  if (!HEADER_SIGNATURE.startsWith(decodeSignature(header)))
    throw new BackupError('foreign', `The file does not start with ${HEADER_SIGNATURE}`);
  if (reader.byteCount < 2 * MARKER_BYTES)
    throw new BackupError('truncated', `The file has only ${reader.byteCount} bytes`);

  const version = createView(header).getUint32(SIGNATURE_BYTES);
  if (version !== BACKUP_FORMAT_VERSION) {
    const defect = version > BACKUP_FORMAT_VERSION ? 'newer' : 'damaged';
    throw new BackupError(defect, `Format version ${version} is not ${BACKUP_FORMAT_VERSION}`);
  }

  const trailer = await reader.read(reader.byteCount - MARKER_BYTES, MARKER_BYTES);
  if (decodeSignature(trailer) !== TRAILER_SIGNATURE)
    throw new BackupError('truncated', `The file does not end with ${TRAILER_SIGNATURE}`);
  return createView(trailer).getUint32(SIGNATURE_BYTES);
}

/** Reads the entry at `offset` and verifies its checksum. */
export async function readEntry(reader: BackupReader, offset: number): Promise<StoredEntry> {
  const header = createView(await reader.read(offset, ENTRY_HEADER_BYTES));
  const bodyLength = header.getUint32(0);
  const endOffset = offset + ENTRY_HEADER_BYTES + bodyLength;
  if (bodyLength > MAX_ENTRY_BYTES || endOffset > reader.byteCount - MARKER_BYTES)
    throw new BackupError('damaged', `The entry at offset ${offset} has length ${bodyLength}`);

  const body = await reader.read(offset + ENTRY_HEADER_BYTES, bodyLength);
  if (computeChecksum(body) !== header.getUint32(UINT32_BYTES))
    throw new BackupError('damaged', `The entry at offset ${offset} fails its checksum`);

  const dataOffset = 1 + (body[0] ?? 0);
  const name = decoder.decode(body.subarray(1, dataOffset));
  // A copy, so that no native module has to honour the byte offset of a view.
  return { name, data: body.slice(dataOffset), offset, endOffset };
}

/** Calls `onEntry` for each entry in turn, with one entry in memory at a time. */
export async function readEntries(
  reader: BackupReader,
  onEntry: (entry: StoredEntry) => Promise<void>,
): Promise<void> {
  const expectedCount = await readMarkers(reader);
  let entryCount = 0;
  for (let offset = MARKER_BYTES; offset < reader.byteCount - MARKER_BYTES; entryCount += 1) {
    const entry = await readEntry(reader, offset);
    await onEntry(entry);
    offset = entry.endOffset;
  }
  if (entryCount !== expectedCount)
    throw new BackupError('damaged', `The file has ${entryCount} of ${expectedCount} entries`);
}
