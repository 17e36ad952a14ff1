import { MAX_FOOD_NAME_LENGTH, type FoodNutrients, scaleNutrients } from '../foods';
import { parseDecimal } from '../units';
import { normalizeMealText } from './words';

export interface QuickAdd {
  /** The remaining words: "Lunch out" of "Lunch out 450 kcal". */
  name: string | undefined;
  nutrients: FoodNutrients;
}

const KJ_PER_KCAL = 4.184;
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const ENERGY_UNIT = '(?:k?cals?|(?:kilo)?calories?|kj)';
const MACRO_LABEL = '(?:p|prot|proteins?|f|fats?|c|carbs?|carbohydrates?)';
const ENERGY_PATTERNS = [
  new RegExp(String.raw`(?:^-)?${NUMBER}\s*${ENERGY_UNIT}\b`, 'gi'),
  new RegExp(String.raw`\b${ENERGY_UNIT}\s*[:=]?\s*${NUMBER}`, 'gi'),
];
/** "100 calorie pack" is the name of a product. */
const PRODUCT_NAME_PATTERN = /\d[ -]?(?:cal|calorie) (?:\w+ )?(?:pack|packet|bag|bar)s?\b/i;
/** What remains of "2 x 100 kcal". */
const COUNT_PATTERN = /^([\d.,]+) ?x$/i;
/** What remains of "200-300 kcal" or "1 200 kcal", whose energy is not the last number. */
const STRAY_NUMBER_PATTERN = /^[\d.,]+ ?(?:to|or)?$/i;
/** "30 g protein" and "protein 30 g". One text uses one order. */
const MACRO_PATTERNS = [
  new RegExp(String.raw`${NUMBER}\s*(?:(?:g|grams?)\s*(?:of\s+)?)?${MACRO_LABEL}\b`, 'gi'),
  new RegExp(String.raw`\b${MACRO_LABEL}\s*[:=]?\s*${NUMBER}(?:\s*(?:g|grams?)\b)?`, 'gi'),
];
const MACROS_BY_INITIAL = { p: 'protein', f: 'fat', c: 'carbs' } as const;

function parseNumberIn(text: string, locale: string): number | null {
  return parseDecimal(new RegExp(`-?${NUMBER}`).exec(text)?.[0] ?? '', locale);
}

function findMacroTexts(text: string): string[] {
  const [numberFirst = [], labelFirst = []] = MACRO_PATTERNS.map((pattern) => [
    ...(text.match(pattern) ?? []),
  ]);
  return labelFirst.length > numberFirst.length ? labelFirst : numberFirst;
}

function formatName(text: string): string | undefined {
  const name = text
    .replace(/\s+/g, ' ')
    .replace(/ ,/g, ',')
    .replace(/^(?:[ ,;:/|()+-]|(?:and|with|of)\b)+|(?:[ ,;:/|()+-]|\b(?:and|with))+$/gi, '');
  return name.slice(0, MAX_FOOD_NAME_LENGTH) || undefined;
}

function parseKcal(energyText: string, locale: string): number {
  const energy = parseNumberIn(energyText, locale) ?? NaN;
  return /kj/i.test(energyText) ? Math.round(energy / KJ_PER_KCAL) : energy;
}

/** Adds up "eggs 140 kcal, toast 80 kcal". A label's kilojoules only repeat its calories. */
function sumKcal(energyTexts: readonly string[], locale: string): number {
  const kcalTexts = energyTexts.filter((text) => !/kj/i.test(text));
  const countedTexts = kcalTexts.length > 0 ? kcalTexts : energyTexts;
  return countedTexts.reduce((total, text) => total + parseKcal(text, locale), 0);
}

/** Parses "450 kcal" or "Lunch 450 cal 30p 12f 40c". Returns `null` without a positive energy. */
export function parseQuickAdd(text: string, locale = 'en-US'): QuickAdd | null {
  const normalizedText = normalizeMealText(text);
  const energyPattern = ENERGY_PATTERNS.find((pattern) => normalizedText.match(pattern));
  if (!energyPattern || PRODUCT_NAME_PATTERN.test(normalizedText)) return null;
  const kcal = sumKcal(normalizedText.match(energyPattern) ?? [], locale);
  if (Number.isNaN(kcal) || kcal <= 0) return null;

  const nutrients: FoodNutrients = { kcal };
  let remainingText = normalizedText.replace(energyPattern, ' ');
  for (const macroText of findMacroTexts(remainingText)) {
    const label = macroText.toLowerCase().replace(/\bof\b/, '');
    const initial = /[pfc]/.exec(label)?.[0] as keyof typeof MACROS_BY_INITIAL;
    const grams = parseNumberIn(macroText, locale);
    if (grams === null) return null;
    const macro = MACROS_BY_INITIAL[initial];
    nutrients[macro] = (nutrients[macro] ?? 0) + grams;
    remainingText = remainingText.replace(macroText, ' ');
  }
  const name = formatName(remainingText);
  const count = parseDecimal(COUNT_PATTERN.exec(name ?? '')?.[1] ?? '', locale);
  if (count) return { name: undefined, nutrients: scaleNutrients(nutrients, count) };
  return STRAY_NUMBER_PATTERN.test(name ?? '') ? null : { name, nutrients };
}
