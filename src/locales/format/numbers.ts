import { parseDecimal, roundToDigits } from '@sorrel/domain';

import { numberLocale } from '../deviceLocale';

// Constructing an Intl formatter crosses into native code on Hermes, so instances are reused.
const numberFormats = new Map<number, Intl.NumberFormat>();
const inputFormat = new Intl.NumberFormat(numberLocale, {
  maximumFractionDigits: 2,
  useGrouping: false,
});

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const numberFormat =
    numberFormats.get(maximumFractionDigits) ??
    new Intl.NumberFormat(numberLocale, { maximumFractionDigits });
  numberFormats.set(maximumFractionDigits, numberFormat);
  // Hermes on iOS rounds halves to even: 12.5 to 12. Adding 0 turns -0 into 0.
  return numberFormat.format(roundToDigits(value, maximumFractionDigits) + 0);
}

/** Returns the text of a number field; empty for `undefined`, `null` and `NaN`. */
export function formatNumberInput(value: number | null | undefined): string {
  return typeof value === 'number' && !Number.isNaN(value) ? inputFormat.format(value) : '';
}

/** Returns `null` for blank text and `NaN` for text that is not a number. */
export function parseNumberInput(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text, numberLocale) ?? NaN);
}
