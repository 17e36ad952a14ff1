import {
  convertFromMl,
  convertToMl,
  DEFAULT_WATER_ENTRY_ML,
  type VolumeUnit,
  WATER_ENTRY_ML_LIMITS,
  waterEntrySchema,
} from '@sorrel/domain';

/** In the member's unit. */
export const QUICK_WATER_AMOUNTS: Record<VolumeUnit, number> = {
  ml: DEFAULT_WATER_ENTRY_ML,
  fl_oz: 8,
};
export const PRESET_WATER_AMOUNTS: Record<VolumeUnit, readonly number[]> = {
  ml: [150, 330, 500, 750],
  fl_oz: [4, 12, 16, 24],
};

export function isValidWaterVolume(volume: number | null, unit: VolumeUnit): volume is number {
  return volume !== null && waterEntrySchema.shape.ml.safeParse(convertToMl(volume, unit)).success;
}

export function getWaterLimits(unit: VolumeUnit): { min: number; max: number } {
  return {
    min: convertFromMl(WATER_ENTRY_ML_LIMITS.min, unit),
    max: convertFromMl(WATER_ENTRY_ML_LIMITS.max, unit),
  };
}
