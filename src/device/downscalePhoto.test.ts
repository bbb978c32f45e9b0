import { ImageManipulator } from 'expo-image-manipulator';

import { downscalePhoto } from './downscalePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks an image whose JPEG has `byteCount` bytes at full quality, and fewer in proportion. */
function mockImage({ width = 4000, height = 3000, byteCount = 300_000 }) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ compress }) => ({
      base64: Buffer.alloc(byteCount * compress).toString('base64'),
    })),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a photo of %i × %i is resized to %j', async (width, height, expectedSize) => {
  const { context } = mockImage({ width, height });
  await downscalePhoto('file:///photo.heic');
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const { context } = mockImage({ width: 800, height: 600 });
  await downscalePhoto('file:///photo.png');
  expect(context.resize).not.toHaveBeenCalled();
});

test('the quality drops only until the JPEG fits in 300 KB', async () => {
  mockImage({ byteCount: 600_000 });
  const base64 = await downscalePhoto('file:///photo.heic');
  expect(Buffer.byteLength(base64, 'base64')).toBe(300_000);
});

test('the bitmap is released when encoding fails', async () => {
  const { image } = mockImage({});
  image.saveAsync.mockRejectedValue(new Error('No space left'));
  await expect(downscalePhoto('file:///photo.heic')).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
});
