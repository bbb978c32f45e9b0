import { z } from 'zod';

import { LANGUAGES } from './language';

export type NumberRange = { min: number; max: number };

export const REFERENCE_SPEED_RANGE_KMH: NumberRange = { min: 5, max: 40 };
export const WEIGHT_RANGE_KG: NumberRange = { min: 30, max: 200 };

export const settingsSchema = z.object({
  refSpeedKmh: z.number().min(REFERENCE_SPEED_RANGE_KMH.min).max(REFERENCE_SPEED_RANGE_KMH.max),
  weightKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max),
  soundOn: z.boolean(),
  vibrateOn: z.boolean(),
  noticeAccepted: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  refSpeedKmh: 20,
  weightKg: 60,
  soundOn: true,
  vibrateOn: true,
  noticeAccepted: false,
  language: 'system',
};
