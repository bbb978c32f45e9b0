import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDeviceBackupFiles } from './backupFiles';

const mockCalls = [];
const mockHandle = { offset: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function MockPath(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    const path = { uri, exists: true };
    for (const method of ['create', 'delete', 'copy', 'move', 'open']) {
      path[method] = () => {
        mockCalls.push(`${method} ${uri}`);
        return mockHandle;
      };
    }
    return path;
  }
  return { Paths: { cache: 'cache' }, FileMode: {}, File: MockPath, Directory: MockPath };
});

const files = createDeviceBackupFiles();

function pickFile() {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'picked', size: 9 }] });
  return files.pick();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCalls.length = 0;
});

it('deletes the previous export, and creates the file before opening it', async () => {
  await files.create('a.chirin');
  expect(mockCalls).toEqual([
    'delete cache/backup-export',
    'create cache/backup-export/a.chirin',
    'open cache/backup-export/a.chirin',
  ]);
});

it('shares the created file as binary data', async () => {
  await files.share('a.chirin');
  expect(shareAsync).toHaveBeenCalledWith('cache/backup-export/a.chirin', {
    mimeType: 'application/octet-stream',
    UTI: 'public.data',
  });
});

it('lets the picker copy the file on iOS only', async () => {
  await pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});

it('resolves to null when the rider cancels the picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

it('reads and deletes only its own copy of the picked file', async () => {
  const reader = await (await pickFile()).open();
  reader.close();
  expect(mockCalls).toEqual([
    Platform.OS === 'ios' ? 'move picked' : 'copy picked',
    'open cache/backup-import',
    'delete cache/backup-import',
  ]);
});

it('seeks before it reads', async () => {
  mockHandle.readBytes.mockImplementation((byteCount) => [mockHandle.offset, byteCount]);
  const reader = await (await pickFile()).open();
  expect(await reader.read(4, 2)).toEqual([4, 2]);
});
