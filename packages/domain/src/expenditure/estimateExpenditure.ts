import type { LocalDate } from '../dates';
import { KCAL_PER_KG } from '../profile';
import { calculateMean, clampNumber } from '../statistics';
import { removeWeightOutliers, type WeightReading } from '../weightTrend';
import { selectCompleteDays, type LoggedIntake } from './completeDays';
import {
  createDiagonalMatrix,
  predictState,
  updateState,
  type GaussianState,
} from './kalmanFilter';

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

const KG_PER_KCAL = 1 / KCAL_PER_KG;

// Standard deviations of the model. Fractions are of expenditure, intake or body weight.
const FORMULA_ERROR_FRACTION = 0.13;
const EXPENDITURE_DRIFT_KCAL = 5;
const LOGGING_ERROR_FRACTION = 0.07;
const DAILY_INTAKE_VARIATION_FRACTION = 0.18;
const WATER_FRACTION = 0.005;
const SCALE_ERROR_KG = 0.15;
const UNKNOWN_WEIGHT_KG = 50;
/** The fraction of a day's water weight that remains on the next day. */
const WATER_RETENTION = 0.5;

/**
 * A change of diet shifts glycogen and gut contents by a kilogram or two, which says nothing about
 * expenditure. Logs that begin after `MIN_BREAK_DAYS` unlogged days are taken as such a change.
 */
const MIN_BREAK_DAYS = 4;
const DIET_CHANGE_DAYS = 7;
const DIET_CHANGE_FRACTION_PER_DAY = 0.004;

const MIN_FRACTION_OF_FORMULA = 0.55;
const MAX_FRACTION_OF_FORMULA = 1.7;

// The state vector is [tissue kg, water kg, expenditure kcal, usual intake kcal].
const EXPENDITURE_INDEX = 2;
const SCALE_COEFFICIENTS = [1, 1, 0, 0];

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

/** `intakeKcal` is absent on an unlogged or partial day, which counts as a usual day. */
function advanceOneDay(
  state: GaussianState,
  intakeKcal: number | undefined,
  usualIntakeKcal: number,
  variances: { water: number; dietChange: number },
): GaussianState {
  const isKnown = intakeKcal !== undefined;
  const intakeErrorKcal =
    usualIntakeKcal * (isKnown ? LOGGING_ERROR_FRACTION : DAILY_INTAKE_VARIATION_FRACTION);
  return predictState(
    state,
    [
      [1, 0, -KG_PER_KCAL, isKnown ? 0 : KG_PER_KCAL],
      [0, WATER_RETENTION, 0, 0],
      [0, 0, 1, 0],
      [0, 0, 0, 1],
    ],
    [(intakeKcal ?? 0) * KG_PER_KCAL, 0, 0, 0],
    [
      (intakeErrorKcal * KG_PER_KCAL) ** 2 + variances.dietChange,
      variances.water * (1 - WATER_RETENTION ** 2),
      EXPENDITURE_DRIFT_KCAL ** 2,
      0,
    ],
  );
}

/**
 * Estimates daily energy expenditure with a Kalman filter over the energy balance: tissue changes
 * by (intake − expenditure) / 7,700 kg a day, and the scale reads tissue plus water. `formulaKcal`
 * is the prior. `days` must be consecutive dates, oldest first.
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
  const waterVariance = (firstReading.kg * WATER_FRACTION) ** 2;
  const dietChangeVariance = (firstReading.kg * DIET_CHANGE_FRACTION_PER_DAY) ** 2;
  const dietChangeDates = listDietChangeDates(days);
  let state: GaussianState = {
    mean: [firstReading.kg, 0, formulaKcal, averageIntakeKcal],
    covariance: createDiagonalMatrix([
      UNKNOWN_WEIGHT_KG ** 2,
      waterVariance,
      formulaErrorKcal ** 2,
      (averageIntakeKcal * DAILY_INTAKE_VARIATION_FRACTION) ** 2 / completeDays.length,
    ]),
  };
  for (const { date } of days) {
    const weightKg = weightByDate.get(date);
    // A weigh-in is taken to precede that day's meals.
    if (weightKg) state = updateState(state, SCALE_COEFFICIENTS, weightKg, SCALE_ERROR_KG ** 2);
    state = advanceOneDay(state, intakeByDate.get(date), averageIntakeKcal, {
      water: waterVariance,
      dietChange: dietChangeDates.includes(date) ? dietChangeVariance : 0,
    });
  }

  const kcal = clampNumber(
    state.mean[EXPENDITURE_INDEX] ?? formulaKcal,
    formulaKcal * MIN_FRACTION_OF_FORMULA,
    formulaKcal * MAX_FRACTION_OF_FORMULA,
  );
  const variance = state.covariance[EXPENDITURE_INDEX]?.[EXPENDITURE_INDEX] ?? 0;
  return { ...summary, kcal: Math.round(kcal), uncertaintyKcal: Math.sqrt(variance) };
}
