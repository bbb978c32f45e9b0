import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDevicePdf } from './pdf';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/uuid.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: mockMove })),
}));

const sharePdf = () => createDevicePdf().share({ fileName: 'report.pdf', html: '<p>Report</p>' });

beforeEach(() => jest.clearAllMocks());

test('renders A4 pages with margins', async () => {
  await sharePdf();
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('replaces an earlier file of the same name', async () => {
  await sharePdf();
  expect(mockMove).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///cache/report.pdf' }),
    { overwrite: true },
  );
});

test('shares the named file as a PDF', async () => {
  await sharePdf();
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
