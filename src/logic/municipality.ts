import { z } from 'zod';

const localizedTextSchema = z.object({ ja: z.string(), en: z.string() });

/** A city, town, village or special ward of Tokyo, with the coordinates of its centre. */
export const municipalitySchema = z.object({
  /** The six-digit local government code. */
  code: z.string(),
  name: localizedTextSchema,
  prefectureName: localizedTextSchema,
  lat: z.number(),
  lon: z.number(),
});

export type Municipality = z.infer<typeof municipalitySchema>;

/** One name in each script, normalised by `toSearchKey`. */
export type SearchKeys = { kanji: string; kana: string; romaji: string };

export type MunicipalityEntry = Omit<Municipality, 'prefectureName'> & {
  keys: SearchKeys;
  /** Present for designated cities, whose wards have no entry of their own. */
  wardKeys?: SearchKeys[];
};

export type PrefectureEntry = {
  name: Municipality['prefectureName'];
  keys: SearchKeys;
  municipalities: MunicipalityEntry[];
};
