import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import { removeWeightOutliers, type WeightReading } from './weightOutliers';

export interface WeightTrend {
  /** The smoothed weight on the date of each reading that is not an outlier. */
  points: WeightReading[];
  /** Negative when losing. Absent until the recent readings span a week. */
  weeklyChangeKg?: number;
}

interface Sample {
  dayOffset: number;
  kg: number;
}

const TREND_BANDWIDTH_DAYS = 6;
const RATE_BANDWIDTH_DAYS = 14;
const KERNEL_CUTOFF_BANDWIDTHS = 3;
const MIN_READINGS_FOR_RATE = 3;
const MAX_RATE_AGE_DAYS = 14;
/** Ridge penalty in days², so that two adjacent readings do not imply a steep slope. */
const SLOPE_PENALTY = 12;

function selectNeighbors(samples: Sample[], center: Sample, bandwidthDays: number): Sample[] {
  const maxDistance = bandwidthDays * KERNEL_CUTOFF_BANDWIDTHS;
  return samples.filter(({ dayOffset }) => Math.abs(dayOffset - center.dayOffset) <= maxDistance);
}

/** Gaussian-weighted linear regression. Unlike a moving average, it does not lag the readings. */
function fitLocalLine(
  samples: Sample[],
  center: Sample,
  bandwidthDays: number,
): { kg: number; kgPerDay: number } {
  let sumWeights = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (const { dayOffset, kg } of selectNeighbors(samples, center, bandwidthDays)) {
    const x = dayOffset - center.dayOffset;
    const weight = Math.exp(-0.5 * (x / bandwidthDays) ** 2);
    sumWeights += weight;
    sumX += weight * x;
    sumY += weight * kg;
    sumXX += weight * x * x;
    sumXY += weight * x * kg;
  }
  const kgPerDay =
    (sumXY - (sumX * sumY) / sumWeights) / (sumXX - (sumX * sumX) / sumWeights + SLOPE_PENALTY);
  return { kg: (sumY - kgPerDay * sumX) / sumWeights, kgPerDay };
}

function calculateWeeklyChange(samples: Sample[]): number | undefined {
  const latestSample = samples.at(-1);
  if (!latestSample) return undefined;
  const recentSamples = selectNeighbors(samples, latestSample, RATE_BANDWIDTH_DAYS);
  const spanDays = latestSample.dayOffset - (recentSamples[0] ?? latestSample).dayOffset;
  if (recentSamples.length < MIN_READINGS_FOR_RATE || spanDays < DAYS_PER_WEEK) return undefined;
  return fitLocalLine(recentSamples, latestSample, RATE_BANDWIDTH_DAYS).kgPerDay * DAYS_PER_WEEK;
}

/** `readings` must be in date order, with at most one for each date. */
export function calculateWeightTrend(readings: readonly WeightReading[]): WeightTrend {
  const [firstReading] = readings;
  if (!firstReading) return { points: [] };
  const samples = removeWeightOutliers(readings).map(({ date, kg }) => ({
    date,
    kg,
    dayOffset: countDaysBetween(firstReading.date, date),
  }));
  // A date has at most one reading, so a neighbour is at most this many indexes away.
  const radius = TREND_BANDWIDTH_DAYS * KERNEL_CUTOFF_BANDWIDTHS;
  return {
    points: samples.map((sample, index) => {
      const nearbySamples = samples.slice(Math.max(0, index - radius), index + radius + 1);
      return {
        date: sample.date,
        kg: fitLocalLine(nearbySamples, sample, TREND_BANDWIDTH_DAYS).kg,
      };
    }),
    weeklyChangeKg: calculateWeeklyChange(samples),
  };
}

/** Returns the weekly change, unless the last reading is too old to describe `currentDate`. */
export function getCurrentWeeklyChange(
  trend: WeightTrend,
  currentDate: LocalDate,
): number | undefined {
  const latestPoint = trend.points.at(-1);
  const isCurrent =
    latestPoint && countDaysBetween(latestPoint.date, currentDate) <= MAX_RATE_AGE_DAYS;
  return isCurrent ? trend.weeklyChangeKg : undefined;
}
