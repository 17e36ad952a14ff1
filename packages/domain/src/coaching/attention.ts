import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../dates';
import { calculateMean } from '../statistics';
import { calculateWeightTrend } from '../weightTrend';
import { countRemainingDays, isTermEnding, type SubscriptionTerm } from './subscription';

const DAYS_WITHOUT_LOGS_THRESHOLD = 3;
const LOW_INTAKE_KCAL = 1000;
const LOW_INTAKE_MIN_DAY_COUNT = 3;
/** The fastest rate that the app offers is 1 kg a week; the margin absorbs water weight. */
const RAPID_LOSS_KG_PER_WEEK = 1.25;
const WEIGHT_WINDOW_DAYS = 21;

export type AttentionReason =
  | { type: 'lowIntake'; averageKcal: number }
  | { type: 'rapidLoss'; kgPerWeek: number }
  | { type: 'unread'; messageCount: number }
  | { type: 'noLogs'; dayCount: number }
  | { type: 'planEnding'; dayCount: number };

/** Each weight exceeds the sum of those below it, so the most urgent reason decides the order. */
const REASON_WEIGHTS: Record<AttentionReason['type'], number> = {
  lowIntake: 16,
  rapidLoss: 8,
  unread: 4,
  noLogs: 2,
  planEnding: 1,
};

export interface ClientActivity {
  lastLoggedDate: LocalDate | null;
  /** The most recent days with a food entry, oldest first. */
  recentDays: readonly { date: LocalDate; kcal: number }[];
  /** The most recent weigh-ins, oldest first. */
  recentWeights: readonly { date: LocalDate; kg: number }[];
}

export interface AttentionInput {
  term: SubscriptionTerm;
  startDate: LocalDate;
  unreadCount: number;
  /** Absent unless the member shares their diary: a reason would disclose its content. */
  activity?: ClientActivity;
}

function findLowIntake(activity: ClientActivity, today: LocalDate): AttentionReason | undefined {
  // Today is left out because it is incomplete.
  const dailyKcal = activity.recentDays
    .filter(({ date }) => date < today && countDaysBetween(date, today) <= DAYS_PER_WEEK)
    .map(({ kcal }) => kcal);
  if (dailyKcal.length < LOW_INTAKE_MIN_DAY_COUNT) return undefined;
  const averageKcal = Math.round(calculateMean(dailyKcal) ?? 0);
  return averageKcal < LOW_INTAKE_KCAL ? { type: 'lowIntake', averageKcal } : undefined;
}

function findRapidLoss(activity: ClientActivity, today: LocalDate): AttentionReason | undefined {
  const weights = activity.recentWeights.filter(
    ({ date }) => countDaysBetween(date, today) <= WEIGHT_WINDOW_DAYS,
  );
  const kgPerWeek = -(calculateWeightTrend(weights).weeklyChangeKg ?? 0);
  return kgPerWeek > RAPID_LOSS_KG_PER_WEEK ? { type: 'rapidLoss', kgPerWeek } : undefined;
}

function findMissingLogs(
  activity: ClientActivity,
  startDate: LocalDate,
  today: LocalDate,
): AttentionReason | undefined {
  const dayCount = countDaysBetween(activity.lastLoggedDate ?? startDate, today);
  return dayCount >= DAYS_WITHOUT_LOGS_THRESHOLD ? { type: 'noLogs', dayCount } : undefined;
}

/** Returns why a client needs their coach, most urgent first. */
export function listAttentionReasons(
  { term, startDate, unreadCount, activity }: AttentionInput,
  today: LocalDate,
  now: number,
): AttentionReason[] {
  const reasons: (AttentionReason | undefined)[] = [
    activity && findLowIntake(activity, today),
    activity && findRapidLoss(activity, today),
    unreadCount > 0 ? { type: 'unread', messageCount: unreadCount } : undefined,
    activity && findMissingLogs(activity, startDate, today),
    isTermEnding(term, now)
      ? { type: 'planEnding', dayCount: countRemainingDays(term, now) }
      : undefined,
  ];
  return reasons.filter((reason) => reason !== undefined);
}

export function calculateAttentionScore(reasons: readonly AttentionReason[]): number {
  return reasons.reduce((score, { type }) => score + REASON_WEIGHTS[type], 0);
}
