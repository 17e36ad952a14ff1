import { KCAL_PER_KG } from '../profile';
import {
  createIndependentState,
  type GaussianState,
  predictState,
  updateState,
} from './kalmanFilter';

export interface NormalDistribution {
  mean: number;
  deviation: number;
}

export interface WaterModel {
  /** The standard deviation of water weight, as a fraction of body weight. */
  deviationFraction: number;
  /** The fraction of a day's water weight that remains on the next day. */
  retention: number;
}

export interface FilterDay {
  /** Taken to precede the day's meals. */
  weightKg?: number;
  /** The deviation is independent from day to day. */
  intakeKcal: NormalDistribution;
  /** True when `intakeKcal` is a guess, which shares its bias with every other guess. */
  isIntakeImputed: boolean;
}

export interface EnergyBalanceModel {
  weightKg: number;
  expenditureKcal: NormalDistribution;
  /** The standard deviation of a day's change in expenditure. */
  driftKcal: number;
  /** The standard deviation of the bias of the imputed intakes. */
  imputationErrorKcal: number;
  /** The standard deviation of a reading, apart from water. */
  scaleErrorKg: number;
  water: WaterModel;
}

interface ExpenditurePosterior extends NormalDistribution {
  /** Of the weights; comparable between models of the same days. */
  logLikelihood: number;
}

const KG_PER_KCAL = 1 / KCAL_PER_KG;
const UNKNOWN_WEIGHT_KG = 50;

// The state vector is [tissue kg, water kg, expenditure kcal, imputation bias kcal].
const EXPENDITURE_INDEX = 2;
const SCALE_COEFFICIENTS = [1, 1, 0, 0];

function calculateWaterVariance({ weightKg, water }: EnergyBalanceModel): number {
  return (weightKg * water.deviationFraction) ** 2;
}

function advanceOneDay(
  state: GaussianState,
  { intakeKcal, isIntakeImputed }: FilterDay,
  model: EnergyBalanceModel,
): GaussianState {
  const { retention } = model.water;
  return predictState(
    state,
    [
      [1, 0, -KG_PER_KCAL, isIntakeImputed ? KG_PER_KCAL : 0],
      [0, retention, 0, 0],
      [0, 0, 1, 0],
      [0, 0, 0, 1],
    ],
    [intakeKcal.mean * KG_PER_KCAL, 0, 0, 0],
    [
      (intakeKcal.deviation * KG_PER_KCAL) ** 2,
      calculateWaterVariance(model) * (1 - retention ** 2),
      model.driftKcal ** 2,
      0,
    ],
  );
}

/**
 * Runs a Kalman filter over consecutive `days`: tissue changes by (intake − expenditure) / 7,700 kg
 * a day, and the scale reads tissue plus water. Returns the expenditure after the last day.
 */
export function filterEnergyBalance(
  days: readonly FilterDay[],
  model: EnergyBalanceModel,
): ExpenditurePosterior {
  let state = createIndependentState(
    [model.weightKg, 0, model.expenditureKcal.mean, 0],
    [
      UNKNOWN_WEIGHT_KG ** 2,
      calculateWaterVariance(model),
      model.expenditureKcal.deviation ** 2,
      model.imputationErrorKcal ** 2,
    ],
  );
  for (const day of days) {
    if (day.weightKg) {
      state = updateState(state, SCALE_COEFFICIENTS, day.weightKg, model.scaleErrorKg ** 2);
    }
    state = advanceOneDay(state, day, model);
  }
  return {
    mean: state.mean[EXPENDITURE_INDEX]!,
    deviation: Math.sqrt(state.covariance[EXPENDITURE_INDEX]![EXPENDITURE_INDEX]!),
    logLikelihood: state.logLikelihood,
  };
}
