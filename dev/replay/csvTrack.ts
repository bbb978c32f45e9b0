import Papa from 'papaparse';

import type { Fix } from '@/logic/geo';

import { FIELD_RANGES, type FieldName, parseField, parseOptionalField } from './fields';

const COLUMNS = Object.keys(FIELD_RANGES) as FieldName[];

function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

export function parseCsvTrack(text: string): Fix[] {
  // The header row's delimiter applies to the file; title rows above the header are skipped.
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex((line) => normalizeHeader(line).includes('timestamp_ms'));
  const { delimiter } = Papa.parse(lines[headerIndex] ?? '').meta;
  const [headerRow = [], ...rows] = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), {
    delimiter,
  }).data;

  const header = headerRow.map(normalizeHeader);
  const missingColumns = COLUMNS.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) throw new Error(`CSV header lacks ${missingColumns.join(', ')}`);

  return rows.flatMap((row, rowIndex) => {
    if (row.every((cell) => cell.trim() === '')) return [];
    const source = `line ${headerIndex + rowIndex + 2}`;
    if (row.slice(header.length).some((cell) => cell.trim() !== ''))
      throw new Error(`${source}: expected ${header.length} columns, got ${row.length}`);
    const getCell = (name: FieldName): string | undefined => row[header.indexOf(name)];
    return {
      timestampMs: parseField('timestamp_ms', getCell('timestamp_ms'), source),
      lat: parseField('latitude', getCell('latitude'), source),
      lon: parseField('longitude', getCell('longitude'), source),
      accuracyM: parseOptionalField('accuracy_m', getCell('accuracy_m'), source),
      speedMps: parseOptionalField('speed_mps', getCell('speed_mps'), source),
    };
  });
}
