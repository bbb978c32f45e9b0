import { z } from 'zod';

import { bikeDetailsSchema, bikePhotosSchema } from './bike';
import { countCharacters } from './characterCount';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';
import { calendarDateSchema, idSchema } from './record';

export const MAX_LENGTHS = {
  nickname: 40,
  maker: 40,
  model: 40,
  colour: 40,
  frameNo: 30,
  antiTheftRegNo: 30,
  insurer: 40,
  policyNo: 30,
  claimsPhone: 30,
} as const;

export type BikeTextField = keyof typeof MAX_LENGTHS;

/** The messages of the schema's issues, which are keys of `bikes.form.errors`. */
export type BikeFormError =
  'nicknameRequired' | 'tooLong' | 'notAlphanumeric' | 'invalidPhone' | 'futureDate';

/** The form's input, before validation. */
const bikeFormValuesSchema = z.object({
  ...bikeDetailsSchema.shape,
  ...bikePhotosSchema.shape,
  nickname: z.string(),
});

export type BikeFormValues = z.infer<typeof bikeFormValuesSchema>;

/** Unsaved input. `id` is the edited bike's ID, or `NEW_BIKE_ID`. */
export const bikeDraftSchema = z.object({ id: idSchema, values: bikeFormValuesSchema });

export type BikeDraft = z.infer<typeof bikeDraftSchema>;

export const NEW_BIKE_ID = 'new';

export const EMPTY_BIKE_FORM: BikeFormValues = {
  nickname: '',
  maker: '',
  model: '',
  colour: '',
  frameNo: '',
  antiTheftRegNo: '',
  purchaseDate: null,
  insurance: { insurer: '', policyNo: '', validUntil: null, claimsPhone: '' },
  photoNames: [],
  slipPhotoNames: [],
};

export function getBikeFormValues(bike: BikeFormValues): BikeFormValues {
  return bikeFormValuesSchema.parse(bike);
}

/** Hyphens, dashes, the minus sign, and the long-vowel mark that a Japanese keyboard types. */
const DASH_PATTERN = /[\u2010-\u2015\u2212]|ー(?=[\dA-Z])/g;

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function normalizeIdentifier(text: string): string {
  return normalizeSpaces(text.normalize('NFKC')).toUpperCase().replace(DASH_PATTERN, '-');
}

function normalizeFrameNo(text: string): string {
  return normalizeIdentifier(text).replace(/[ ー-]/g, '');
}

function createTextSchema(field: BikeTextField, normalizeText = normalizeSpaces): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCharacters(text) <= MAX_LENGTHS[field], 'tooLong');
}

/** Returns the schema that normalises and validates the form. `today` is a YYYY-MM-DD day. */
export function createBikeFormSchema(today: string): z.ZodType<BikeFormValues, BikeFormValues> {
  return z.object({
    nickname: createTextSchema('nickname').min(1, 'nicknameRequired'),
    maker: createTextSchema('maker'),
    model: createTextSchema('model'),
    colour: createTextSchema('colour'),
    frameNo: createTextSchema('frameNo', normalizeFrameNo).regex(/^[A-Z\d]*$/, 'notAlphanumeric'),
    antiTheftRegNo: createTextSchema('antiTheftRegNo', normalizeIdentifier),
    purchaseDate: calendarDateSchema.refine((date) => date <= today, 'futureDate').nullable(),
    insurance: z.object({
      insurer: createTextSchema('insurer'),
      policyNo: createTextSchema('policyNo', normalizeIdentifier),
      validUntil: calendarDateSchema.nullable(),
      claimsPhone: createTextSchema('claimsPhone', (text) => formatPhoneNumber(text.trim())).refine(
        (text) => text === '' || normalizePhoneNumber(text) !== null,
        'invalidPhone',
      ),
    }),
    ...bikePhotosSchema.shape,
  });
}
