import { z } from 'zod';

import { addLocalDays, countDaysBetween, localDateSchema, type LocalDate } from '../dates';
import {
  analyzeHabitDays,
  calculateHabitPriority,
  habitReasonSchema,
  type HabitDay,
  type HabitGoals,
  type HabitReason,
} from './habitReasons';
import {
  HABIT_KINDS,
  listEligibleHabits,
  type HabitKind,
  type HabitTemplate,
  type HabitTemplateId,
} from './habitTemplates';

export const HABIT_LOG_DAYS = 7;
export const HABIT_HISTORY_DAYS = 28;
const NO_REPEAT_DAYS = 7;

/**
 * The app's suggestion and the member's response are separate records, so that the suggestion of a
 * phone that was offline cannot overwrite a tick from another phone.
 */
export const HABIT_RECORD_IDS = { suggestion: 'suggestion', response: 'response' } as const;

const BASE_PRIORITY = 0.2;
const SAME_KIND_FACTOR = 0.5;
const ROTATION_FACTOR_PER_DAY = 0.2;
const MAX_ROTATION_DAYS = 14;
const CUISINE_FACTOR = 1.15;
const VARIETY_RANGE = 0.4;

/** A string rather than an enum, so that an older app accepts the habits of a newer one. */
const templateIdSchema = z.string().min(1).max(40);

export const habitFieldsSchema = z.object({
  date: localDateSchema,
  templateId: templateIdSchema,
  kind: z.enum(HABIT_KINDS),
  /** The wording that the member saw. */
  text: z.string().min(1).max(200),
  reason: habitReasonSchema,
  done: z.boolean(),
  /** The habits that the member swapped away on this date. */
  swappedTemplateIds: z.array(templateIdSchema).max(100),
});
export type HabitFields = z.infer<typeof habitFieldsSchema>;

type PastHabit = Pick<HabitFields, 'date' | 'templateId' | 'kind' | 'done'>;

export interface HabitContext {
  date: LocalDate;
  /** The `HABIT_LOG_DAYS` days before `date`. */
  days: readonly HabitDay[];
  goals: HabitGoals;
  diet: Parameters<typeof listEligibleHabits>[0];
  /** The habits of the `HABIT_HISTORY_DAYS` days before `date`. */
  history: readonly PastHabit[];
}

export interface HabitChoice {
  templateId: HabitTemplateId;
  kind: HabitKind;
  reason: HabitReason;
}

/** FNV-1a, scaled to 0–1. Two phones with the same logs therefore choose the same habit. */
function hashToFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  return (hash >>> 0) / 2 ** 32;
}

/** Laplace-smoothed, so that an untried kind starts at one half. */
function calculateCompletionRate(history: readonly PastHabit[], kind: HabitKind): number {
  const habits = history.filter((habit) => habit.kind === kind);
  return (habits.filter((habit) => habit.done).length + 1) / (habits.length + 2);
}

/** Rises with the days since a kind was offered, so that kinds without a gap also get their turn. */
function calculateRotationFactor({ date, history }: HabitContext, kind: HabitKind): number {
  const dayCounts = history
    .filter((habit) => habit.kind === kind)
    .map((habit) => countDaysBetween(habit.date, date));
  return 1 + ROTATION_FACTOR_PER_DAY * Math.min(MAX_ROTATION_DAYS, ...dayCounts);
}

function listCandidates(context: HabitContext, swappedIds: readonly string[]): HabitTemplate[] {
  const firstRecentDate = addLocalDays(context.date, -NO_REPEAT_DAYS);
  const recentIds = context.history
    .filter((habit) => habit.date >= firstRecentDate)
    .map((habit) => habit.templateId);
  const candidates = listEligibleHabits(context.diet).filter(({ id }) => !recentIds.includes(id));
  const unseenCandidates = candidates.filter(({ id }) => !swappedIds.includes(id));
  if (unseenCandidates.length > 0) return unseenCandidates;
  // Every habit has been swapped away, so the one that was seen longest ago returns.
  return listCandidates(context, swappedIds.slice(1));
}

/** `swappedIds` are the habits already swapped away on this date, oldest first. */
export function chooseHabit(
  context: HabitContext,
  swappedIds: readonly string[] = [],
): HabitChoice {
  const reasons = analyzeHabitDays(context.days, context.goals);
  const previousDate = addLocalDays(context.date, -1);
  const previousKind =
    listEligibleHabits(context.diet).find(({ id }) => id === swappedIds.at(-1))?.kind ??
    context.history.find((habit) => habit.date === previousDate)?.kind;

  const kindScores = new Map(
    HABIT_KINDS.map((kind) => [
      kind,
      (BASE_PRIORITY + calculateHabitPriority(reasons[kind])) *
        (0.5 + calculateCompletionRate(context.history, kind)) *
        calculateRotationFactor(context, kind) *
        (kind === previousKind ? SAME_KIND_FACTOR : 1),
    ]),
  );
  const calculateScore = ({ id, kind, cuisines }: HabitTemplate): number =>
    (kindScores.get(kind) ?? 0) *
    (cuisines ? CUISINE_FACTOR : 1) *
    (1 + VARIETY_RANGE * hashToFraction(`${context.date}:${id}`));

  const { id, kind } = listCandidates(context, swappedIds).reduce((best, candidate) =>
    calculateScore(candidate) > calculateScore(best) ? candidate : best,
  );
  return { templateId: id, kind, reason: reasons[kind] };
}
