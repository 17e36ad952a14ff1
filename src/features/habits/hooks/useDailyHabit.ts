import {
  addLocalDays,
  chooseHabit,
  HABIT_HISTORY_DAYS,
  HABIT_RECORD_IDS,
  type HabitContext,
  type HabitFields,
  listEligibleHabits,
  type LocalDate,
} from '@sorrel/domain';
import { useEffect, useMemo } from 'react';

import { i18n } from '@/locales/i18n';
import { useHasSynced, useRecordActions, useRecordsInRange } from '@/store';

import { useHabitInputs } from './useHabitInputs';

/** Keeps the record small; it is more than the number of habits that one member is offered. */
const MAX_SWAP_HISTORY = 80;

export interface DailyHabit {
  habit: HabitFields;
  setDone: (done: boolean) => Promise<unknown>;
  swapHabit: () => Promise<unknown>;
}

function createHabit(context: HabitContext, swappedTemplateIds: string[] = []): HabitFields {
  const choice = chooseHabit(context, swappedTemplateIds);
  const text = i18n.t(`habits:templates.${choice.templateId}`);
  return { ...choice, date: context.date, text, done: false, swappedTemplateIds };
}

/** Returns the habit of `date`, choosing one if it is the current date and has none. */
export function useDailyHabit(date: LocalDate, currentDate: LocalDate): DailyHabit | undefined {
  const { saveRecord } = useRecordActions();
  // A new phone waits for the history, which decides what must not be repeated.
  const hasSynced = useHasSynced();
  const inputs = useHabitInputs(date);
  const { records, isLoading } = useRecordsInRange(
    'habit',
    addLocalDays(date, -HABIT_HISTORY_DAYS),
    date,
  );

  const context = useMemo((): HabitContext | undefined => {
    if (!inputs || isLoading) return undefined;
    const isAnswered = (habit: HabitFields): boolean =>
      records.some(
        ({ id, data }) =>
          id === HABIT_RECORD_IDS.response &&
          data.date === habit.date &&
          data.templateId === habit.templateId,
      );
    const history = records
      .filter(
        ({ id, data }) =>
          data.date < date && (id === HABIT_RECORD_IDS.response || !isAnswered(data)),
      )
      .map(({ data }) => data);
    return { ...inputs, date, history };
  }, [inputs, isLoading, records, date]);

  // A stored habit is replaced when the member's diet no longer allows it.
  const eligibleIds: string[] = context ? listEligibleHabits(context.diet).map(({ id }) => id) : [];
  const storedHabit = [HABIT_RECORD_IDS.response, HABIT_RECORD_IDS.suggestion]
    .map((recordId) => records.find(({ id, data }) => id === recordId && data.date === date)?.data)
    .find(
      (habit) =>
        habit && (habit.done || date < currentDate || eligibleIds.includes(habit.templateId)),
    );

  const needsHabit = date === currentDate && hasSynced && !storedHabit;
  const suggestion = useMemo(
    () => (needsHabit && context ? createHabit(context) : undefined),
    [needsHabit, context],
  );
  useEffect(() => {
    if (suggestion) void saveRecord('habit', suggestion, HABIT_RECORD_IDS.suggestion);
  }, [suggestion, saveRecord]);

  const habit = storedHabit ?? suggestion;
  if (!habit || !context) return undefined;
  return {
    habit,
    setDone: (done) => saveRecord('habit', { ...habit, done }, HABIT_RECORD_IDS.response),
    swapHabit() {
      const swappedIds = [...habit.swappedTemplateIds, habit.templateId].slice(-MAX_SWAP_HISTORY);
      return saveRecord('habit', createHabit(context, swappedIds), HABIT_RECORD_IDS.response);
    },
  };
}
