import type { Municipality, MunicipalityEntry, PrefectureEntry, SearchKeys } from './municipality';
import { toSearchKey } from './searchKey';

export const MAX_RESULT_COUNT = 30;

/** Words that follow a name without being part of its key, as in "Kobe City". */
const GENERIC_WORDS = new Set(
  'city town village ward prefecture japan shi ku cho machi mura ken'.split(' ').map(toSearchKey),
);

/** How a term matches a municipality. A lower value is listed first. */
const MATCH_RANKS = { namePrefix: 0, address: 1, ward: 2, prefecture: 3, nameInfix: 4, none: 5 };

type Term = { key: string; script: keyof SearchKeys };

type Match = {
  entry: MunicipalityEntry;
  prefecture: PrefectureEntry;
  rank: number;
  length: number;
};

function detectScript(key: string): keyof SearchKeys {
  if (/^[a-z]+$/.test(key)) return 'romaji';
  return /^[ぁ-ゖ]+$/.test(key) ? 'kana' : 'kanji';
}

function parseTerms(query: string): Term[] {
  const keys = query
    .normalize('NFKC')
    .split(/[\s,、()]+/)
    .map(toSearchKey)
    .filter((key, index) => key !== '' && (index === 0 || !GENERIC_WORDS.has(key)));
  return [...new Set(keys)].map((key) => ({ key, script: detectScript(key) }));
}

function rankTerm(
  { key, script }: Term,
  entry: MunicipalityEntry,
  prefecture: PrefectureEntry,
): number {
  const nameKey = entry.keys[script];
  const qualifiedKey = prefecture.keys[script] + nameKey;

  if (nameKey.startsWith(key)) return MATCH_RANKS.namePrefix;
  // A street address starts with the name. In kana or romaji, so do unrelated longer names.
  if (script === 'kanji' && (key.startsWith(nameKey) || key.startsWith(qualifiedKey))) {
    return MATCH_RANKS.address;
  }
  if (entry.wardKeys?.some((keys) => keys[script].startsWith(key))) return MATCH_RANKS.ward;
  if (qualifiedKey.startsWith(key)) return MATCH_RANKS.prefecture;
  return nameKey.includes(key) ? MATCH_RANKS.nameInfix : MATCH_RANKS.none;
}

/** Returns the municipalities that match every word of `query`, best match first. */
export function searchMunicipalities(
  prefectures: readonly PrefectureEntry[],
  query: string,
): Municipality[] {
  const [firstTerm, ...otherTerms] = parseTerms(query);
  if (!firstTerm) return [];

  const matches: Match[] = [];
  for (const prefecture of prefectures) {
    for (const entry of prefecture.municipalities) {
      const rank = rankTerm(firstTerm, entry, prefecture);
      if (rank === MATCH_RANKS.none) continue;
      if (otherTerms.some((term) => rankTerm(term, entry, prefecture) === MATCH_RANKS.none))
        continue;
      // The shortest name is the most complete match. Other ranks keep the order of the codes.
      const length = rank === MATCH_RANKS.namePrefix ? entry.keys[firstTerm.script].length : 0;
      matches.push({ entry, prefecture, rank, length });
    }
  }

  return matches
    .sort((first, second) => first.rank - second.rank || first.length - second.length)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry: { code, name, lat, lon }, prefecture }) => ({
      code,
      name,
      prefectureName: prefecture.name,
      lat,
      lon,
    }));
}
