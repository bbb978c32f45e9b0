import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createDevicePhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('./downscalePhoto', () => ({ downscalePhoto: async () => 'AQID' }));

const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/original.heic' }] };
const CAMERA_REQUEST = { source: 'camera', maxCount: 3, fieldId: 'bike/1/photoNames' };

const photos = createDevicePhotos();

beforeEach(async () => {
  jest.clearAllMocks();
  await photos.remove((await photos.list()).map((file) => file.name));
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKED);
});

test('a picked photo is stored downscaled', async () => {
  const { names } = await photos.pick(CAMERA_REQUEST);
  expect(await photos.readBase64(names[0])).toBe('AQID');
});

test('a name is relative to the document directory', async () => {
  const { names } = await photos.pick(CAMERA_REQUEST);
  const directory = new Directory(Paths.document, 'photos');
  expect(directory.list().map((file) => file.name)).toEqual(names);
});

test('the camera does not open when its permission is refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photos.pick(CAMERA_REQUEST)).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the library limits the selection to maxCount', async () => {
  await photos.pick({ ...CAMERA_REQUEST, source: 'library' });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a cancelled picker returns no names', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick(CAMERA_REQUEST)).toEqual({ status: 'completed', names: [] });
});

test('the requesting field recovers the pending result in a new process', async () => {
  await photos.pick(CAMERA_REQUEST);
  expect(await createDevicePhotos().recoverPendingResult('bike/1/photoNames')).toHaveLength(1);
});

test('another field leaves the pending result unread', async () => {
  await photos.pick(CAMERA_REQUEST);
  await photos.recoverPendingResult('bike/1/slipPhotoNames');
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});

test('list reports the size of written bytes', async () => {
  await photos.writeBytes('restored.jpg', Uint8Array.of(1, 2, 3));
  expect(await photos.list()).toEqual([{ name: 'restored.jpg', byteCount: 3 }]);
});

test('a failed write leaves no partial photo', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially(bytes) {
    write.call(this, bytes.slice(0, 1));
    throw new Error('Disk full');
  });

  await expect(photos.writeBytes('restored.jpg', Uint8Array.of(1, 2, 3))).rejects.toThrow();

  expect(await photos.list()).toEqual([]);
});

test('a name with a path is rejected', async () => {
  await expect(photos.writeBytes('../outside.jpg', Uint8Array.of(1))).rejects.toThrow();
});

test('removing a missing photo succeeds', async () => {
  await expect(photos.remove(['missing.jpg'])).resolves.toBeUndefined();
});
