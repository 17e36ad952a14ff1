import { normalizeDigits } from './normalizeDigits';

const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of two digits are the Indian format (1,00,000). */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** One separator before exactly three digits can be a decimal or a group separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Converts digits and separators to ASCII, and collapses white space. */
export function normalizeNumberText(text: string): string {
  // Without the space, NFKC turns "1½" into "11⁄2".
  return normalizeDigits(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/[\u061c\u066c\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/\u2044/g, '/')
    .replace(/\u2019/g, "'")
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

function parseUnsigned(text: string, locale: string): number | null {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);

  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  const isDecimal = ambiguousSeparator && ambiguousSeparator === getDecimalSeparator(locale);
  const grouped = isDecimal ? null : GROUPED_PATTERN.exec(text);
  if (grouped?.[1]) return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`);

  return UNGROUPED_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/**
 * Parses typed text: either decimal separator, digit groups, fractions and non-Latin digits.
 * `locale` decides only the ambiguous form: "1,200" is 1200 in en-US and 1.2 in de-DE.
 * Returns `null` when `text` is not a number.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const normalizedText = normalizeNumberText(text);
  const magnitude = parseUnsigned(normalizedText.replace(/^[+-]/, ''), locale);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return normalizedText.startsWith('-') ? -magnitude : magnitude;
}
