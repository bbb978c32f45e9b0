import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const TARGET_BYTE_COUNT = 300 * 1024;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const INITIAL_JPEG_QUALITY = 0.7;
const LOWER_JPEG_QUALITIES = [0.5, 0.3];

/** Returns the image at `uri` as a base64 JPEG of about 300 KB, without its EXIF metadata. */
export async function downscalePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image has its EXIF rotation applied, so its edges are the displayed ones.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_EDGE_PIXELS) {
    const longEdge = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longEdge]: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();

  async function encodeJpeg(quality: number): Promise<string> {
    const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
    const { base64 } = await image.saveAsync(options);
    if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
    return base64;
  }

  try {
    let base64 = await encodeJpeg(INITIAL_JPEG_QUALITY);
    for (const quality of LOWER_JPEG_QUALITIES) {
      if (base64.length * BYTES_PER_BASE64_CHARACTER <= TARGET_BYTE_COUNT) break;
      base64 = await encodeJpeg(quality);
    }
    return base64;
  } finally {
    // A full-size bitmap holds about 48 MB, which garbage collection would free too late.
    for (const nativeObject of [original, image, context]) nativeObject.release();
  }
}
