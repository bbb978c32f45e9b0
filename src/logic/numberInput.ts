import type { NumberRange } from './settings';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/**
 * Parses a decimal number as people type it, with full-width characters or a decimal comma.
 * Returns null for any other text.
 */
export function parseNumber(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/[,。、]/, '.')
    .replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function parseNumberInRange(text: string, { min, max }: NumberRange): number | null {
  const value = parseNumber(text);
  return value !== null && value >= min && value <= max ? value : null;
}
