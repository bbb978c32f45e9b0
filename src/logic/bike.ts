import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema } from './record';

export const insuranceSchema = z.object({
  insurer: z.string(),
  policyNo: z.string(),
  validUntil: calendarDateSchema.nullable(),
  claimsPhone: z.string(),
});

export const bikeSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  nickname: z.string().min(1),
  maker: z.string(),
  model: z.string(),
  colour: z.string(),
  frameNo: z.string(),
  antiTheftRegNo: z.string(),
  purchaseDate: calendarDateSchema.nullable(),
  insurance: insuranceSchema,
});

export type Insurance = z.infer<typeof insuranceSchema>;
export type Bike = z.infer<typeof bikeSchema>;
