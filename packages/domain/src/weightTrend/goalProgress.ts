import type { LocalDate } from '../dates';
import { projectGoalDate, type ProfileFields } from '../profile';
import { removeWeightOutliers, type WeightReading } from './weightOutliers';
import { calculateWeightTrend, getCurrentWeeklyChange } from './weightTrend';

type GoalFields = Pick<ProfileFields, 'goal' | 'targetWeightKg'>;

export type GoalProjection =
  | { status: 'keeping' | 'reached' }
  /** `basis` is `trend` when the measured change leads to the goal, otherwise the chosen rate. */
  | { status: 'projected'; basis: 'trend' | 'plan'; remainingKg: number; date: LocalDate | null };

const MIN_PROJECTED_RATE_KG = 0.1;
/** Absorbs the rounding of a goal and a reading that were typed in different units. */
const GOAL_TOLERANCE_KG = 0.05;

function getGoalSign({ goal }: GoalFields): number {
  return goal === 'lose' ? -1 : 1;
}

/**
 * Either the latest reading or the trend can reach the goal, so that one heavier morning does not
 * take it back. Outliers are left out, so a mistyped weight reaches no goal.
 */
export function hasReachedGoalWeight(
  profile: GoalFields,
  readings: readonly WeightReading[],
): boolean {
  if (profile.goal === 'keep') return false;
  return [removeWeightOutliers(readings), calculateWeightTrend(readings).points]
    .flatMap((points) => points.slice(-1))
    .some(({ kg }) => getGoalSign(profile) * (profile.targetWeightKg - kg) <= GOAL_TOLERANCE_KG);
}

export function projectWeightGoal(
  profile: GoalFields & Pick<ProfileFields, 'weightKg' | 'weeklyRateKg'>,
  readings: readonly WeightReading[],
  currentDate: LocalDate,
): GoalProjection {
  if (profile.goal === 'keep') return { status: 'keeping' };
  const trend = calculateWeightTrend(readings);
  const currentKg = trend.points.at(-1)?.kg ?? profile.weightKg;
  const remainingKg = getGoalSign(profile) * (profile.targetWeightKg - currentKg);
  if (remainingKg <= 0 || hasReachedGoalWeight(profile, readings)) return { status: 'reached' };

  const measuredRateKg = getGoalSign(profile) * (getCurrentWeeklyChange(trend, currentDate) ?? 0);
  const isMeasured = measuredRateKg >= MIN_PROJECTED_RATE_KG;
  const rateKg = isMeasured ? measuredRateKg : profile.weeklyRateKg;
  return {
    status: 'projected',
    basis: isMeasured ? 'trend' : 'plan',
    remainingKg,
    date: projectGoalDate(remainingKg, rateKg, currentDate),
  };
}
