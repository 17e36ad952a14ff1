import { z } from 'zod';

import { addLocalDays, DAYS_PER_WEEK, localDateSchema, type LocalDate } from '../dates';
import {
  calculateGoalTargets,
  calculateMacroTargets,
  explainDailyTargets,
  MIN_KCAL_TARGET,
  type DailyTargets,
  type ProfileFields,
  type TargetInputs,
  WEIGHT_KG_LIMITS,
} from '../profile';
import { clampNumber } from '../statistics';
import { roundToDigits } from '../units';
import { calculateWeightTrend, getCurrentWeeklyChange, hasReachedGoalWeight } from '../weightTrend';
import {
  estimateExpenditure,
  listWeightReadings,
  type EnergyBalanceDay,
  type ExpenditureEstimate,
} from './estimateExpenditure';

export const CHECK_IN_WINDOW_DAYS = 42;
export const MAX_TARGET_STEP_KCAL = 200;
export const MIN_COMPLETE_DAY_COUNT = 7;
export const MIN_WEIGH_IN_COUNT = 3;
const MIN_TARGET_STEP_KCAL = 25;
/** Within this distance, the weight to keep is the goal that the member chose, not the trend. */
const NEAR_GOAL_KG = 1.5;

/** The member's answer to a check-in. */
export const checkInFieldsSchema = z.object({
  date: localDateSchema,
  outcome: z.enum(['unchanged', 'adjust', 'goal_reached']),
  decision: z.enum(['accepted', 'declined']),
  expenditureKcal: z.number().int().min(0).max(20_000),
});
type CheckInFields = z.infer<typeof checkInFieldsSchema>;

export interface TargetProposal {
  targets: DailyTargets;
  /** The trend weight that the macros were calculated from. */
  weightKg: number;
  changeKcal: number;
  isStepLimited: boolean;
  isFloorApplied: boolean;
  effectiveWeeklyRateKg: number;
}

interface CheckInAnalysis {
  estimate: ExpenditureEstimate;
  formulaKcal: number;
  weeklyChangeKg?: number;
  hasEnoughMeals: boolean;
  hasEnoughWeights: boolean;
}

export type CheckIn = CheckInAnalysis &
  (
    | { outcome: 'insufficient_data' }
    /** With `goal_reached`, `proposal` is the first step towards the `keep` target. */
    | { outcome: 'unchanged' | 'adjust' | 'goal_reached'; proposal: TargetProposal }
  );

type CheckInProfile = TargetInputs & Pick<ProfileFields, 'targetWeightKg'>;

function proposeTargets(
  expenditureKcal: number,
  profile: CheckInProfile,
  currentKcalTarget: number,
): TargetProposal {
  const goalTargets = calculateGoalTargets(expenditureKcal, profile);
  const requestedChangeKcal = goalTargets.targets.kcalTarget - currentKcalTarget;
  const changeKcal = clampNumber(requestedChangeKcal, -MAX_TARGET_STEP_KCAL, MAX_TARGET_STEP_KCAL);
  const kcalTarget = currentKcalTarget + changeKcal;
  return {
    targets: calculateMacroTargets(kcalTarget, profile.weightKg),
    weightKg: profile.weightKg,
    changeKcal,
    isStepLimited: changeKcal !== requestedChangeKcal,
    isFloorApplied: goalTargets.isFloorApplied && kcalTarget === MIN_KCAL_TARGET,
    effectiveWeeklyRateKg: goalTargets.effectiveWeeklyRateKg,
  };
}

/** `days` are consecutive and end on `currentDate`, whose unfinished intake is ignored. */
export function createCheckIn(
  days: readonly EnergyBalanceDay[],
  profile: CheckInProfile,
  currentKcalTarget: number,
  currentDate: LocalDate,
): CheckIn {
  const readings = listWeightReadings(days);
  const trend = calculateWeightTrend(readings);
  const currentProfile = { ...profile, weightKg: trend.points.at(-1)?.kg ?? profile.weightKg };
  const formulaKcal = Math.round(explainDailyTargets(currentProfile, currentDate).expenditureKcal);
  const estimate = estimateExpenditure(
    days.map((day) =>
      day.date < currentDate ? day : { ...day, loggedKcal: 0, loggedSlotCount: 0 },
    ),
    formulaKcal,
  );
  const weeklyChangeKg = getCurrentWeeklyChange(trend, currentDate);
  const analysis: CheckInAnalysis = {
    estimate,
    formulaKcal,
    weeklyChangeKg,
    hasEnoughMeals: estimate.completeDayCount >= MIN_COMPLETE_DAY_COUNT,
    hasEnoughWeights: estimate.weighInCount >= MIN_WEIGH_IN_COUNT && weeklyChangeKg !== undefined,
  };

  if (hasReachedGoalWeight(profile, readings)) {
    const keepProfile = { ...currentProfile, goal: 'keep' as const };
    const proposal = proposeTargets(estimate.kcal, keepProfile, currentKcalTarget);
    return { ...analysis, outcome: 'goal_reached', proposal };
  }
  if (!analysis.hasEnoughMeals || !analysis.hasEnoughWeights) {
    return { ...analysis, outcome: 'insufficient_data' };
  }
  const proposal = proposeTargets(estimate.kcal, currentProfile, currentKcalTarget);
  const isUnchanged = Math.abs(proposal.changeKcal) < MIN_TARGET_STEP_KCAL;
  return { ...analysis, outcome: isUnchanged ? 'unchanged' : 'adjust', proposal };
}

/**
 * Returns the profile that goes with an accepted proposal. A `keep` goal is left as it is, because
 * a goal weight that followed the trend would hide a slow drift.
 */
export function applyProposalToProfile<Profile extends CheckInProfile>(
  profile: Profile,
  outcome: 'adjust' | 'goal_reached',
  trendWeightKg: number,
): Profile {
  if (profile.goal === 'keep') return profile;
  const { min, max } = WEIGHT_KG_LIMITS;
  const roundedKg = clampNumber(roundToDigits(trendWeightKg, 1), min, max);
  if (outcome === 'adjust') return { ...profile, weightKg: roundedKg };

  const isNearGoal = Math.abs(roundedKg - profile.targetWeightKg) <= NEAR_GOAL_KG;
  const weightKg = isNearGoal ? profile.targetWeightKg : roundedKg;
  return { ...profile, goal: 'keep', weightKg, targetWeightKg: weightKg };
}

/**
 * Returns the date of the next check-in, or `undefined` when one is due. Answers are a week apart,
 * except that arriving at the goal weight is offered at once.
 */
export function findNextCheckInDate(
  lastAnswer: CheckInFields | undefined,
  outcome: CheckIn['outcome'],
  currentDate: LocalDate,
): LocalDate | undefined {
  if (!lastAnswer) return undefined;
  if (outcome === 'goal_reached' && lastAnswer.outcome !== 'goal_reached') return undefined;
  const nextDate = addLocalDays(lastAnswer.date, DAYS_PER_WEEK);
  return nextDate > currentDate ? nextDate : undefined;
}
