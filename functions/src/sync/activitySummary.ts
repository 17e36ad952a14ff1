import {
  addLocalDays,
  calculateEntryNutrients,
  type LocalDate,
  localDateSchema,
  parseRecordData,
  type RecordEnvelope,
  weightEntrySchema,
} from '@sorrel/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { RecordChange } from './mergePushedRecords';

const RECENT_DAY_COUNT = 35;
/** Bounds the summary when a device with a wrong calendar logs far ahead. */
const MAX_FUTURE_DAY_COUNT = 31;

const activitySummarySchema = z.object({
  lastLoggedDate: localDateSchema.nullable(),
  recentDays: z.array(z.object({ date: localDateSchema, kcal: z.number(), entryCount: z.int() })),
  recentWeights: z.array(weightEntrySchema),
});

/**
 * The `activity` field of `users/{uid}`, which lets a coach's client list cost one read a client.
 * The lists are in ascending order of date and cover 35 days before the member's last push.
 */
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

export function parseActivitySummary(userDocument: DocumentData | undefined): ActivitySummary {
  const { data } = activitySummarySchema.safeParse(userDocument?.activity);
  return data ?? { lastLoggedDate: null, recentDays: [], recentWeights: [] };
}

/** Rounded, so that adding and later subtracting an entry leaves no remainder. */
function getEntryKcal(record: RecordEnvelope | undefined): number {
  const { data } = parseRecordData('foodEntry', record?.data);
  return data ? Math.round(calculateEntryNutrients(data).kcal) : 0;
}

/** Applies the difference of each change, so that a push needs no further read. */
export function updateActivitySummary(
  summary: ActivitySummary,
  changes: readonly RecordChange[],
  currentDate: LocalDate,
): ActivitySummary {
  const days = new Map(summary.recentDays.map((day) => [day.date, day]));
  const weights = new Map(summary.recentWeights.map((weight) => [weight.date, weight]));
  const startDate = addLocalDays(currentDate, -RECENT_DAY_COUNT);
  const endDate = addLocalDays(currentDate, MAX_FUTURE_DAY_COUNT);

  for (const { previous, next } of changes) {
    const { type, date } = next;
    if (date === undefined || date > endDate) continue;
    if (type === 'foodEntry') {
      const { kcal = 0, entryCount = 0 } = days.get(date) ?? {};
      days.set(date, {
        date,
        kcal: kcal + getEntryKcal(next) - getEntryKcal(previous),
        entryCount: entryCount + (next.data ? 1 : 0) - (previous?.data ? 1 : 0),
      });
    } else if (type === 'weightEntry') {
      if (next.data) weights.set(date, weightEntrySchema.parse(next.data));
      else weights.delete(date);
    }
  }

  const listRecent = <Item extends { date: LocalDate }>(items: Iterable<Item>): Item[] =>
    [...items]
      .filter(({ date }) => date >= startDate)
      .sort((left, right) => left.date.localeCompare(right.date));
  const loggedDays = [...days.values()].filter(({ entryCount }) => entryCount > 0);
  const loggedDates = loggedDays.map(({ date }) => date);
  if (summary.lastLoggedDate && summary.lastLoggedDate < startDate) {
    loggedDates.push(summary.lastLoggedDate);
  }
  return {
    lastLoggedDate: loggedDates.sort().at(-1) ?? null,
    recentDays: listRecent(loggedDays),
    recentWeights: listRecent(weights.values()),
  };
}
