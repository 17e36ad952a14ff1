import type { LocalDate } from '../dates';
import { KCAL_PER_KG } from '../profile';
import { calculateMean, clampNumber } from '../statistics';
import { removeWeightOutliers, type WeightReading } from '../weightTrend';
import { selectCompleteDays, type LoggedIntake } from './completeDays';
import {
  type EnergyBalanceModel,
  type FilterDay,
  filterEnergyBalance,
  type NormalDistribution,
  type WaterModel,
} from './filterEnergyBalance';

/** `loggedKcal` and `loggedSlotCount` are 0 on an unlogged day. */
export interface EnergyBalanceDay extends LoggedIntake {
  date: LocalDate;
  weightKg?: number;
}

export interface ExpenditureEstimate {
  kcal: number;
  /** One standard deviation of `kcal`. */
  uncertaintyKcal: number;
  /** Mean over the complete days; absent when there is none. */
  averageIntakeKcal?: number;
  completeDayCount: number;
  /** Logged days whose total was not used. */
  partialDayCount: number;
  weighInCount: number;
  outlierCount: number;
}

// Standard deviations. Fractions are of expenditure or of the average intake.
const FORMULA_ERROR_FRACTION = 0.13;
const EXPENDITURE_DRIFT_KCAL = 5;
const SCALE_ERROR_KG = 0.15;
const LOGGING_ERROR_FRACTION = 0.07;
const DAILY_INTAKE_VARIATION_FRACTION = 0.18;
/** Days that go unlogged can differ systematically from logged ones: parties, travel, illness. */
const IMPUTATION_ERROR_FRACTION = 0.08;

/** Members differ in how far and how long their water weight swings. Their weights decide. */
const WATER_MODELS: (WaterModel & { priorProbability: number })[] = [
  { deviationFraction: 0.005, retention: 0.5, priorProbability: 0.8 },
  { deviationFraction: 0.0075, retention: 0.7, priorProbability: 0.1 },
  { deviationFraction: 0.011, retention: 0.85, priorProbability: 0.1 },
];

/**
 * A change of diet shifts glycogen and gut contents by a kilogram or two, which says nothing about
 * expenditure. Logs that begin after `MIN_BREAK_DAYS` unlogged days are taken as such a change.
 */
const MIN_BREAK_DAYS = 4;
const DIET_CHANGE_DAYS = 7;
const DIET_CHANGE_FRACTION_PER_DAY = 0.004;

const MIN_FRACTION_OF_FORMULA = 0.55;
const MAX_FRACTION_OF_FORMULA = 1.7;

export function listWeightReadings(
  days: readonly Pick<EnergyBalanceDay, 'date' | 'weightKg'>[],
): WeightReading[] {
  return days.flatMap(({ date, weightKg }) => (weightKg ? [{ date, kg: weightKg }] : []));
}

function listDietChangeDates(days: readonly EnergyBalanceDay[]): LocalDate[] {
  const startIndex = days.findIndex((day) => day.loggedSlotCount > 0);
  if (startIndex < MIN_BREAK_DAYS) return [];
  return days.slice(startIndex, startIndex + DIET_CHANGE_DAYS).map(({ date }) => date);
}

/** Runs the filter with each water model, and weights the results by how well each model fits. */
function averageOverWaterModels(
  days: readonly FilterDay[],
  model: Omit<EnergyBalanceModel, 'water'>,
): NormalDistribution {
  const results = WATER_MODELS.map((water) => {
    const { logLikelihood, ...posterior } = filterEnergyBalance(days, { ...model, water });
    return { ...posterior, logWeight: logLikelihood + Math.log(water.priorProbability) };
  });
  const maxLogWeight = Math.max(...results.map(({ logWeight }) => logWeight));
  const sumWeighted = (getValue: (result: NormalDistribution) => number): number =>
    results.reduce(
      (sum, result) => sum + Math.exp(result.logWeight - maxLogWeight) * getValue(result),
      0,
    );
  const totalWeight = sumWeighted(() => 1);
  const mean = sumWeighted((result) => result.mean) / totalWeight;
  const variance =
    sumWeighted((result) => result.deviation ** 2 + (result.mean - mean) ** 2) / totalWeight;
  return { mean, deviation: Math.sqrt(variance) };
}

/**
 * Estimates daily energy expenditure from the energy balance, with `formulaKcal` as the prior.
 * `days` must be consecutive dates, oldest first.
 */
export function estimateExpenditure(
  days: readonly EnergyBalanceDay[],
  formulaKcal: number,
): ExpenditureEstimate {
  const completeDays = selectCompleteDays(days, formulaKcal);
  const readings = listWeightReadings(days);
  const validReadings = removeWeightOutliers(readings);
  const averageIntakeKcal = calculateMean(completeDays.map((day) => day.loggedKcal));
  const summary = {
    averageIntakeKcal,
    completeDayCount: completeDays.length,
    partialDayCount: days.filter((day) => day.loggedSlotCount > 0).length - completeDays.length,
    weighInCount: validReadings.length,
    outlierCount: readings.length - validReadings.length,
  };
  const formulaErrorKcal = formulaKcal * FORMULA_ERROR_FRACTION;
  const [firstReading] = validReadings;
  if (!firstReading || averageIntakeKcal === undefined) {
    return { ...summary, kcal: Math.round(formulaKcal), uncertaintyKcal: formulaErrorKcal };
  }

  const intakeByDate = new Map(completeDays.map((day) => [day.date, day.loggedKcal]));
  const weightByDate = new Map(validReadings.map(({ date, kg }) => [date, kg]));
  const dietChangeDates = listDietChangeDates(days);
  const dietChangeKcal = firstReading.kg * DIET_CHANGE_FRACTION_PER_DAY * KCAL_PER_KG;
  const filterDays = days.map(({ date }): FilterDay => {
    const isIntakeImputed = !intakeByDate.has(date);
    const errorFraction = isIntakeImputed
      ? DAILY_INTAKE_VARIATION_FRACTION
      : LOGGING_ERROR_FRACTION;
    const deviation = Math.hypot(
      averageIntakeKcal * errorFraction,
      dietChangeDates.includes(date) ? dietChangeKcal : 0,
    );
    return {
      weightKg: weightByDate.get(date),
      intakeKcal: { mean: intakeByDate.get(date) ?? averageIntakeKcal, deviation },
      isIntakeImputed,
    };
  });
  const imputationErrorFraction = Math.hypot(
    IMPUTATION_ERROR_FRACTION,
    DAILY_INTAKE_VARIATION_FRACTION / Math.sqrt(completeDays.length),
  );
  const { mean, deviation } = averageOverWaterModels(filterDays, {
    weightKg: firstReading.kg,
    expenditureKcal: { mean: formulaKcal, deviation: formulaErrorKcal },
    driftKcal: EXPENDITURE_DRIFT_KCAL,
    scaleErrorKg: SCALE_ERROR_KG,
    imputationErrorKcal: averageIntakeKcal * imputationErrorFraction,
  });

  const kcal = clampNumber(
    mean,
    formulaKcal * MIN_FRACTION_OF_FORMULA,
    formulaKcal * MAX_FRACTION_OF_FORMULA,
  );
  return { ...summary, kcal: Math.round(kcal), uncertaintyKcal: deviation };
}
