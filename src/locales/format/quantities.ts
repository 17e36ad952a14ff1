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

export function formatQuantity(
  value: number,
  unit: keyof typeof common.units,
  maximumFractionDigits = 0,
): string {
  return `${formatNumber(value, maximumFractionDigits)} ${i18n.t(`units.${unit}`)}`;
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
  return formatQuantity(convertFromMl(volumeMl, unit), unit, unit === 'ml' ? 0 : 1);
}

export function formatHeight(heightCm: number, unit: HeightUnit): string {
  if (unit === 'cm') return formatQuantity(heightCm, 'cm', 1);
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${formatQuantity(feet, 'ft')} ${formatQuantity(inches, 'in', 1)}`;
}

/** Returns "150 g", "2 servings", "1 slice" or "2 × slice". Portion labels have no plural form. */
export function formatFoodAmount(amount: FoodAmount, basis?: Food['basis']): string {
  const quantity = formatNumber(amount.quantity, 2);
  switch (amount.unit) {
    case 'g':
      return formatQuantity(amount.quantity, basis ?? 'g', 1);
    case 'oz':
      return formatQuantity(amount.quantity, 'oz', 2);
    case 'serving':
      return i18n.t('amounts.servings', { count: amount.quantity, quantity });
    case 'portion':
      return amount.quantity === 1
        ? `${quantity} ${amount.portion.label}`
        : i18n.t('amounts.portions', { quantity, label: amount.portion.label });
  }
}

/** Kilograms need two digits, because rates are set in steps of 0.25 kg. */
export function formatWeeklyRate(rateKg: number, unit: WeightUnit): string {
  return formatWeight(rateKg, unit, unit === 'kg' ? 2 : 1);
}
