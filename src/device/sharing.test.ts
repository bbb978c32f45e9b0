import { shareAsync } from 'expo-sharing';

import { createDeviceSharing } from './sharing';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return { uri, write: (text) => mockWrite(uri, text) };
  }),
}));

const TEXT_FILE = {
  fileName: 'ride.gpx',
  mimeType: 'application/gpx+xml',
  uti: 'com.topografix.gpx',
  text: '<gpx/>',
};

afterEach(() => jest.clearAllMocks());

test('writes the text to the cache directory', async () => {
  await createDeviceSharing().shareTextFile(TEXT_FILE);

  expect(mockWrite).toHaveBeenCalledWith('file:///cache/ride.gpx', '<gpx/>');
});

test('shares the file URL with its type for both platforms', async () => {
  await createDeviceSharing().shareTextFile(TEXT_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/ride.gpx', {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

test('rejects without opening the share sheet when the write fails', async () => {
  mockWrite.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(createDeviceSharing().shareTextFile(TEXT_FILE)).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
});
