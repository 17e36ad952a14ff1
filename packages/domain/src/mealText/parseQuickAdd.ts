import { MAX_FOOD_NAME_LENGTH, type Nutrients } from '../foods';
import { parseDecimal } from '../units';
import { normalizeMealText } from './words';

export interface QuickAdd {
  /** The remaining words: "Lunch out" of "Lunch out 450 kcal". */
  name: string | undefined;
  /** A macro that was not typed is 0. */
  nutrients: Nutrients;
}

const KJ_PER_KCAL = 4.184;
const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const ENERGY_UNIT = '(?:k?cals?|(?:kilo)?calories?|kj)';
const MACRO_LABEL = '(?:p|prot|proteins?|f|fats?|c|carbs?|carbohydrates?)';
const ENERGY_PATTERNS = [
  new RegExp(String.raw`(?:^-)?${NUMBER}\s*${ENERGY_UNIT}\b`, 'i'),
  new RegExp(String.raw`\b${ENERGY_UNIT}\s*[:=]?\s*${NUMBER}`, 'i'),
];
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
    .replace(/^(?:[ ,;:/|()+-]|(?:and|with|of)\b)+|(?:[ ,;:/|()+-]|\b(?:and|with))+$/gi, '');
  return name.slice(0, MAX_FOOD_NAME_LENGTH) || undefined;
}

/** Parses "450 kcal" or "Lunch 450 cal 30p 12f 40c". Returns `null` without a positive energy. */
export function parseQuickAdd(text: string, locale = 'en-US'): QuickAdd | null {
  const normalizedText = normalizeMealText(text);
  const energyText = ENERGY_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.[0]).find(
    Boolean,
  );
  const energy = energyText ? parseNumberIn(energyText, locale) : null;
  if (!energyText || energy === null || energy <= 0) return null;

  const kcal = /kj/i.test(energyText) ? Math.round(energy / KJ_PER_KCAL) : energy;
  const nutrients: Nutrients = { kcal, protein: 0, fat: 0, carbs: 0 };
  let remainingText = normalizedText.replace(energyText, ' ');
  for (const macroText of findMacroTexts(remainingText)) {
    const label = macroText.toLowerCase().replace(/\bof\b/, '');
    const initial = /[pfc]/.exec(label)?.[0] as keyof typeof MACROS_BY_INITIAL;
    const grams = parseNumberIn(macroText, locale);
    if (grams === null) return null;
    nutrients[MACROS_BY_INITIAL[initial]] = grams;
    remainingText = remainingText.replace(macroText, ' ');
  }
  return { name: formatName(remainingText), nutrients };
}
