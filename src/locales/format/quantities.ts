import {
  convertFromKg,
  convertFromMl,
  convertToFeetAndInches,
  type Food,
  type FoodAmount,
  type HeightUnit,
  type VolumeUnit,
  type WeightUnit,
} from '@sorrel/domain';

import type { common } from '../en';
import { i18n } from '../i18n';
import { formatNumber } from './numbers';
import { getMeasureName, inflectPortionLabel } from './portionLabels';

/** Keeps a number on the same line as its unit. */
const NO_BREAK_SPACE = '\u00a0';
/** A 16.9 fl oz bottle needs its fraction digit; a daily total does not. */
const MAX_FRACTIONAL_FLUID_OUNCES = 20;

export function joinQuantity(numberText: string, unitText: string): string {
  return numberText + NO_BREAK_SPACE + unitText;
}

export function formatQuantity(
  value: number,
  unit: keyof typeof common.units,
  maximumFractionDigits = 0,
): string {
  const unitText = i18n.t(`units.${unit}`).replace(' ', NO_BREAK_SPACE);
  return joinQuantity(formatNumber(value, maximumFractionDigits), unitText);
}

export function formatKcal(kcal: number): string {
  return formatQuantity(kcal, 'kcal');
}

/** Shows one fraction digit below 10 g. */
export function formatGrams(grams: number): string {
  return formatQuantity(grams, 'g', grams < 10 ? 1 : 0);
}

export function formatWeight(
  weightKg: number,
  unit: WeightUnit,
  maximumFractionDigits = 1,
): string {
  return formatQuantity(convertFromKg(weightKg, unit), unit, maximumFractionDigits);
}

export function formatVolume(volumeMl: number, unit: VolumeUnit): string {
  const volume = convertFromMl(volumeMl, unit);
  const hasFraction = unit === 'fl_oz' && volume < MAX_FRACTIONAL_FLUID_OUNCES;
  return formatQuantity(volume, unit, hasFraction ? 1 : 0);
}

export function formatHeight(heightCm: number, unit: HeightUnit): string {
  if (unit === 'cm') return formatQuantity(heightCm, 'cm', 1);
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${formatQuantity(feet, 'ft')} ${formatQuantity(inches, 'in', 1)}`;
}

function formatPortions(quantity: number, label: string): string {
  const unitText = inflectPortionLabel(label, quantity) ?? i18n.t('amounts.multiple', { label });
  return joinQuantity(formatNumber(quantity, 2), unitText);
}

/** Returns "150 g", "2 servings", "2 slices" or, without a plural form, "2 × can or bottle". */
export function formatFoodAmount(amount: FoodAmount, basis?: Food['basis']): string {
  switch (amount.unit) {
    case 'g':
      return formatQuantity(amount.quantity, basis ?? 'g', 1);
    case 'oz':
      return formatQuantity(amount.quantity, 'oz', amount.quantity < 10 ? 2 : 1);
    case 'serving':
      return formatPortions(amount.quantity, i18n.t('amounts.serving'));
    case 'portion':
      return formatPortions(amount.quantity, amount.portion.label);
  }
}

/** Leaves out a portion's qualifier, to fit a chip: "1 serving" for "1 serving (1/2 cup)". */
export function formatShortAmount(amount: FoodAmount, basis?: Food['basis']): string {
  return amount.unit === 'portion'
    ? formatPortions(amount.quantity, getMeasureName(amount.portion.label))
    : formatFoodAmount(amount, basis);
}

/** Kilograms need two digits, because rates are set in steps of 0.25 kg. */
export function formatWeeklyRate(rateKg: number, unit: WeightUnit): string {
  return formatWeight(rateKg, unit, unit === 'kg' ? 2 : 1);
}
