import { z } from 'zod';

import { photoNameSchema } from './photo';
import { calendarDateSchema, idSchema, timestampSchema } from './record';

const insuranceSchema = z.object({
  insurer: z.string(),
  policyNo: z.string(),
  validUntil: calendarDateSchema.nullable(),
  claimsPhone: z.string(),
});

/** What identifies a bike to the police. An unknown text value is an empty string. */
export const bikeDetailsSchema = z.object({
  nickname: z.string().min(1),
  maker: z.string(),
  model: z.string(),
  colour: z.string(),
  frameNo: z.string(),
  antiTheftRegNo: z.string(),
  purchaseDate: calendarDateSchema.nullable(),
  insurance: insuranceSchema,
});

export const bikePhotosSchema = z.object({
  photoNames: z.array(photoNameSchema),
  /** Photos of the anti-theft registration slip. */
  slipPhotoNames: z.array(photoNameSchema),
});

export const bikeSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  ...bikeDetailsSchema.shape,
  ...bikePhotosSchema.shape,
});

export type Insurance = z.infer<typeof insuranceSchema>;
export type BikeDetails = z.infer<typeof bikeDetailsSchema>;
export type BikePhotos = z.infer<typeof bikePhotosSchema>;
export type Bike = z.infer<typeof bikeSchema>;

export function getBikePhotoNames({ photoNames, slipPhotoNames }: BikePhotos): string[] {
  return [...photoNames, ...slipPhotoNames];
}

export function formatMakerAndModel({ maker, model }: BikeDetails): string {
  return `${maker} ${model}`.trim();
}
