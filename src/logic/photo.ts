import { z } from 'zod';

import { createId } from './record';

/** A JPEG file name, relative to the app's photo directory. It holds no path separator. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

export function createPhotoName(): string {
  return `${createId()}.jpg`;
}
