import {
  MAX_PORTION_COUNT,
  parseDecimal,
  type Portion,
  portionSchema,
  roundToDigits,
} from '@sorrel/domain';

import type { Measure } from '../sources/sourceTypes';

const SERVING_LABEL = 'serving';
const MEASURE_PATTERN = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) ([a-z].*)$/i;
/** Weights are entered directly, and the rest are survey aids that nobody measures at home. */
const OMITTED_LABEL_PATTERN = /^(g|ml|oz|lb|ounces?|for)\b|\b(cubic|surface) inch|yield/;
const ABBREVIATIONS: [pattern: RegExp, replacement: string][] = [
  [/\bonz\b/g, 'oz'],
  [/\boza\b/g, 'fl oz'],
  [/\bgrm\b/g, 'g'],
  [/\bmlt\b/g, 'ml'],
  [/\bpcs\b/g, 'piece'],
  [/\btablespoons?\b/g, 'tbsp'],
  [/\bteaspoons?\b/g, 'tsp'],
  [/,? \(?nfs\)?|, ns as to .*|, any size|\bnlea /g, ''],
];

function formatDescription(description: string): string {
  return ABBREVIATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    description.toLowerCase(),
  );
}

function singularizeLabel(label: string): string {
  return label
    .replace(/(patt|cand|gumm|berr|cherr|pastr|fr)ies$/, '$1y')
    .replace(/(ch|sh|to)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

/** Returns the portion of one unit: "3 cookies" of 34 g is a "cookie" of 11.3 g. */
function parseMeasure({ description, grams }: Measure): Portion[] {
  const [, countText = '', label = ''] = MEASURE_PATTERN.exec(formatDescription(description)) ?? [];
  const count = parseDecimal(countText, 'en-US');
  if (!count || OMITTED_LABEL_PATTERN.test(label)) return [];
  return [{ label: count > 1 ? singularizeLabel(label) : label, grams: roundGrams(grams / count) }];
}

export function roundGrams(grams: number): number {
  return roundToDigits(grams, 1);
}

function createServingPortion({ description, grams }: Measure): Portion {
  const text = formatDescription(description);
  return { label: text ? `${SERVING_LABEL} (${text})` : SERVING_LABEL, grams: roundGrams(grams) };
}

/** Returns household portions with the default first: `serving`, or else the first measure. */
export function createPortions(serving: Measure | undefined, measures: Measure[]): Portion[] {
  const portions = (serving ? [serving, ...measures] : measures).flatMap(parseMeasure);
  const defaultMeasure = serving ?? measures[0];
  if (defaultMeasure && (serving || portions.length === 0)) {
    const grams = roundGrams(defaultMeasure.grams);
    portions.unshift(
      portions.find((portion) => portion.grams === grams) ?? createServingPortion(defaultMeasure),
    );
  }
  return portions
    .filter((portion) => portionSchema.safeParse(portion).success)
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index)
    .slice(0, MAX_PORTION_COUNT);
}
