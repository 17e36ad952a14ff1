import pluralize from 'pluralize';

/** The words before a qualifier: "slice" in "slice with sauce", "cup" in "cup, chopped". */
const MEASURE_PATTERN = /^.*?(?=,| ?\(| (?:of|with|without|in) |$)/;
/** Adjectives and unit symbols, which are the same for any quantity: "2 medium", "2 tbsp". */
const INVARIANT_WORDS = new Set([
  ...['mini', 'miniature', 'small', 'medium', 'regular', 'large', 'jumbo', 'colossal'],
  ...['thin', 'thick', 'whole', 'individual', 'each', 'size', 'cooked'],
  ...['tsp', 'tbsp', 'oz', 'lb', 'g', 'kg', 'ml', 'l'],
]);
/** Alternatives and dimensions have no regular plural: "can or bottle", "whole 14-inch". */
const IRREGULAR_PATTERN = /[^\p{L}' -]| or /u;

/** Returns a `Portion.label` without its qualifier. */
export function getMeasureName(label: string): string {
  return MEASURE_PATTERN.exec(label)?.[0] || label;
}

/**
 * Returns the English `label` of a portion as it reads after `quantity`, or `undefined` when it has
 * no plural form. A fraction of one takes the singular: "0.5 cup".
 */
export function inflectPortionLabel(label: string, quantity: number): string | undefined {
  const name = getMeasureName(label);
  const lastWord = name.split(/[ -]/).at(-1) ?? name;
  if (quantity <= 1 || INVARIANT_WORDS.has(lastWord)) return label;
  if (IRREGULAR_PATTERN.test(name)) return undefined;
  return pluralize.plural(name) + label.slice(name.length);
}

/** Returns the unit that follows `quantity` in an amount field: "cups" for "cup, chopped". */
export function formatMeasureName(label: string, quantity: number | null): string {
  const name = getMeasureName(label);
  return inflectPortionLabel(name, quantity || 1) ?? name;
}
