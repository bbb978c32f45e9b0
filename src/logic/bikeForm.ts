import { z } from 'zod';

import { type Bike, bikeDetailsSchema, bikePhotosSchema } from './bike';
import { countCharacters } from './characterCount';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumber';
import { calendarDateSchema, idSchema } from './record';

/** The most characters that each text field accepts. */
export const MAX_LENGTHS = {
  nickname: 40,
  maker: 40,
  model: 40,
  colour: 40,
  frameNo: 30,
  antiTheftRegNo: 30,
  'insurance.insurer': 40,
  'insurance.policyNo': 30,
  'insurance.claimsPhone': 30,
} as const;

export type BikeTextFieldName = keyof typeof MAX_LENGTHS;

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

/** Unsaved input. `id` is the ID that the bike has, or will have once it is saved. */
export const bikeDraftSchema = z.object({ id: idSchema, values: bikeFormValuesSchema });

export type BikeDraft = z.infer<typeof bikeDraftSchema>;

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

/** Returns the draft of a bike that is not among the saved `bikes`, if any. */
export function findNewBikeDraft(
  drafts: readonly BikeDraft[],
  bikes: readonly Bike[],
): BikeDraft | undefined {
  return drafts.find((draft) => !bikes.some((bike) => bike.id === draft.id));
}

/** Dashes, and the long-vowel mark that a Japanese keyboard types for one, unless it follows kana. */
const DASH_PATTERN = /[\u2010-\u2015\u2212]|(?<![ぁ-ヺ])ー/g;

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function normalizeIdentifier(text: string): string {
  return normalizeSpaces(text.normalize('NFKC')).toUpperCase().replace(DASH_PATTERN, '-');
}

function normalizeFrameNo(text: string): string {
  return normalizeIdentifier(text).replace(/[ -]/g, '');
}

function createTextSchema(field: BikeTextFieldName, normalizeText = normalizeSpaces): z.ZodString {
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
      insurer: createTextSchema('insurance.insurer'),
      policyNo: createTextSchema('insurance.policyNo', normalizeIdentifier),
      validUntil: calendarDateSchema.nullable(),
      claimsPhone: createTextSchema('insurance.claimsPhone', (text) =>
        formatPhoneNumber(text.trim()),
      ).refine((text) => text === '' || normalizePhoneNumber(text) !== null, 'invalidPhone'),
    }),
    ...bikePhotosSchema.shape,
  });
}
