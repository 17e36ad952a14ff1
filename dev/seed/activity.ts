import {
  addLocalDays,
  BADGE_STREAK_DAYS,
  getRangeStart,
  type HabitTemplateId,
  HABIT_TEMPLATES,
  listLocalDates,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
  type WorkoutFields,
} from '@sorrel/domain';

import { habits } from '@/locales/en/habits';

import type { ServerContext } from '../../functions/src/context';
import { DIARY_DAY_COUNT, SEED_UPDATED_AT } from './diary';
import { getDayNumber } from './sampleDiary';
import { saveMemberRecords, type SeedRecord } from './sampleMember';
import { TEST_LOGINS } from './testLogins';

const CURRENT_STEPS = 5240;

const WORKOUTS: Omit<WorkoutFields, 'date'>[] = [
  { workoutType: 'yoga', durationMinutes: 40 },
  { workoutType: 'walking', durationMinutes: 35 },
  { workoutType: 'strength', durationMinutes: 45 },
];

const HABIT_IDS: HabitTemplateId[] = [
  'extraDal',
  'morningGlass',
  'walkAfterMeal',
  'wholeFruit',
  'yogurtSnack',
  'screenFreeMeal',
  'packSnack',
  'herbalTea',
];

function createDayRecords(date: LocalDate, isCurrentDate: boolean): SeedRecord[] {
  const dayNumber = getDayNumber(date);
  const steps = isCurrentDate ? CURRENT_STEPS : Math.round(7600 + 2700 * Math.sin(dayNumber * 2.3));
  const records: SeedRecord[] = [
    { type: 'stepDay', id: 'health.seed', data: { date, steps, source: 'health' } },
  ];
  const workout = WORKOUTS[dayNumber % 5];
  if (workout)
    records.push({ type: 'workoutEntry', id: `seed-${date}`, data: { ...workout, date } });
  const templateId = HABIT_IDS[dayNumber % HABIT_IDS.length];
  if (templateId && !isCurrentDate) {
    records.push({
      type: 'habit',
      id: 'response',
      data: {
        date,
        templateId,
        kind: HABIT_TEMPLATES[templateId].kind,
        text: habits.templates[templateId],
        reason: { status: 'no_data', value: 0, goal: 0 },
        done: dayNumber % 3 !== 0,
        swappedTemplateIds: [],
      },
    });
  }
  return records;
}

/** Gives the member steps, workouts, habits and the badges that the sample diary has earned. */
export async function seedActivity(context: ServerContext): Promise<void> {
  const currentDate = toLocalDate(context.services.clock.now());
  const startDate = getRangeStart(currentDate, DIARY_DAY_COUNT);
  const dayRecords = listLocalDates(startDate, DIARY_DAY_COUNT).flatMap((date) =>
    createDayRecords(date, date === currentDate),
  );
  const badges = (['streak_3', 'streak_7'] as const).map((code): SeedRecord => {
    const earnedDate = addLocalDays(startDate, BADGE_STREAK_DAYS[code]);
    return {
      type: 'badge',
      id: code,
      data: { code, earnedAt: parseLocalDate(earnedDate).getTime() },
    };
  });
  await saveMemberRecords(
    context,
    TEST_LOGINS.member.uid,
    [...dayRecords, ...badges],
    SEED_UPDATED_AT,
  );
}
