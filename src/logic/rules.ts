import { memoize } from 'es-toolkit/function';
import { toHiragana } from 'wanakana';

import { foldText } from './foldText';
import type { LocalizedText } from './language';

type RuleEntry = {
  id: string;
  title: LocalizedText;
  /** Readings and synonyms in both languages. They are searched but never shown. */
  keywords: string;
};

export type Rule = RuleEntry & { detail: LocalizedText };

export type BlueTicket = RuleEntry & {
  /** The name of the offence in the Enforcement Order. */
  officialName: string;
  amountYen: number;
  /** The upper end of the range, for an amount that depends on the circumstances. */
  maxAmountYen?: number;
  source: LocalizedText;
};

export type CriminalOffence = Rule & {
  maxPrisonYears: number;
  maxFineYen: number;
  source: LocalizedText;
};

type SearchableEntry = RuleEntry & Partial<BlueTicket & CriminalOffence>;

/** Keywords that every entry of one kind shares. Riders call both kinds of payment a fine. */
const BLUE_TICKET_KEYWORDS =
  '青切符 あおきっぷ 反則金 はんそくきん 罰金 ばっきん blue tickets fines';
const CRIMINAL_OFFENCE_KEYWORDS = '赤切符 あかきっぷ 罰金 ばっきん criminal red tickets fines';

/** Folds `text` to hiragana, and drops digit separators and currency symbols. */
function normalizeText(text: string): string {
  const folded = foldText(text).replace(/[,¥]/g, '');
  return toHiragana(folded, { passRomaji: true, convertLongVowelMark: false });
}

const getSearchText = memoize((entry: SearchableEntry): string => {
  const { title, detail, officialName, amountYen, maxAmountYen, maxFineYen, keywords } = entry;
  const amounts = [amountYen, maxAmountYen].filter(Boolean).map((amount) => `${amount}円 yen`);
  const texts = [title.ja, title.en, detail?.ja, detail?.en, officialName, keywords, ...amounts];
  if (amountYen) texts.push(BLUE_TICKET_KEYWORDS);
  if (maxFineYen) texts.push(CRIMINAL_OFFENCE_KEYWORDS);
  return normalizeText(texts.join(' '));
});

/** Returns the `entries` that contain every word of `query`, in either language. */
export function searchRules<T extends SearchableEntry>(entries: readonly T[], query: string): T[] {
  const words = normalizeText(query).match(/\S+/g) ?? [];
  return entries.filter((entry) => words.every((word) => getSearchText(entry).includes(word)));
}
