import { countDaysBetween, type LocalDate } from '../dates';
import { clampNumber } from '../statistics';

export interface WeightReading {
  date: LocalDate;
  kg: number;
}

/** Water, salt and clothing move a reading by up to about this fraction of body weight. */
const MAX_FLUCTUATION_FRACTION = 0.03;
const MAX_CHANGE_KG_PER_DAY = 0.15;
const MEDIAN_WINDOW_SIZE = 7;
const MIN_READINGS_FOR_MEDIAN = 3;

/** Whether the difference between two readings exceeds what the days between them explain. */
export function isImplausibleWeightChange(
  referenceReading: WeightReading,
  reading: WeightReading,
): boolean {
  const differenceKg = Math.abs(reading.kg - referenceReading.kg);
  const fluctuationKg = referenceReading.kg * MAX_FLUCTUATION_FRACTION;
  if (differenceKg <= fluctuationKg) return false;
  const dayCount = Math.abs(countDaysBetween(referenceReading.date, reading.date));
  return differenceKg > fluctuationKg + dayCount * MAX_CHANGE_KG_PER_DAY;
}

/**
 * Drops the readings that are implausible against the median of their neighbours.
 * `readings` must be in date order.
 */
export function removeWeightOutliers(readings: readonly WeightReading[]): WeightReading[] {
  if (readings.length < MIN_READINGS_FOR_MEDIAN) return [...readings];
  const maxStartIndex = Math.max(0, readings.length - MEDIAN_WINDOW_SIZE);
  return readings.filter((reading, index) => {
    const startIndex = clampNumber(index - (MEDIAN_WINDOW_SIZE - 1) / 2, 0, maxStartIndex);
    const neighbors = readings
      .slice(startIndex, startIndex + MEDIAN_WINDOW_SIZE)
      .sort((first, second) => first.kg - second.kg);
    const medianReading = neighbors[Math.floor(neighbors.length / 2)] ?? reading;
    return !isImplausibleWeightChange(medianReading, reading);
  });
}

/**
 * Returns the earlier or later reading that makes `reading` an implausible jump, if any.
 * The reference is the nearest reading on another date that is not an outlier itself.
 */
export function findConflictingWeight(
  readings: readonly WeightReading[],
  reading: WeightReading,
): WeightReading | undefined {
  const [nearest] = removeWeightOutliers(readings.filter(({ date }) => date !== reading.date))
    .map((candidate) => ({
      candidate,
      dayCount: Math.abs(countDaysBetween(candidate.date, reading.date)),
    }))
    .sort((first, second) => first.dayCount - second.dayCount);
  return nearest && isImplausibleWeightChange(nearest.candidate, reading)
    ? nearest.candidate
    : undefined;
}
