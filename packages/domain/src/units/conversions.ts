import { z } from 'zod';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const heightUnitSchema = z.enum(['cm', 'ft_in']);
export type HeightUnit = z.infer<typeof heightUnitSchema>;

export const volumeUnitSchema = z.enum(['ml', 'fl_oz']);
export type VolumeUnit = z.infer<typeof volumeUnitSchema>;

/** Display units only. Records always store unrounded kilograms, centimetres and millilitres. */
export const unitPreferencesSchema = z.object({
  weight: weightUnitSchema,
  height: heightUnitSchema,
  volume: volumeUnitSchema,
});
export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;

export const METRIC_UNITS: UnitPreferences = { weight: 'kg', height: 'cm', volume: 'ml' };
export const US_UNITS: UnitPreferences = { weight: 'lb', height: 'ft_in', volume: 'fl_oz' };

export interface FeetAndInches {
  feet: number;
  inches: number;
}

export const ML_PER_FLUID_OUNCE = 29.5735295625;
const KG_PER_WEIGHT_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const ML_PER_VOLUME_UNIT: Record<VolumeUnit, number> = { ml: 1, fl_oz: ML_PER_FLUID_OUNCE };
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function roundToDigits(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function convertToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_WEIGHT_UNIT[unit];
}

/** Rounds to 2 digits, which returns any typed value unchanged after `convertToKg`. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return roundToDigits(weightKg / KG_PER_WEIGHT_UNIT[unit], 2);
}

/** Rounds to an integer, as water records require. */
export function convertToMl(volume: number, unit: VolumeUnit): number {
  return Math.round(volume * ML_PER_VOLUME_UNIT[unit]);
}

/** Rounds to 1 digit, which absorbs the error of at most 0.5 ml that `convertToMl` adds. */
export function convertFromMl(volumeMl: number, unit: VolumeUnit): number {
  return roundToDigits(volumeMl / ML_PER_VOLUME_UNIT[unit], 1);
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Rounds before splitting, so that `inches` is never 12. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = roundToDigits(heightCm / CM_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToDigits(totalInches % INCHES_PER_FOOT, 1),
  };
}
