import { listLocalDates, parseLocalDate, toLocalDate } from '../dates';
import {
  combineDateAndTime,
  MAX_REMINDER_TIMES,
  REMINDER_TOPICS,
  type ReminderFields,
  toTimeOfDay,
} from './reminders';
import { listDueReminders, planReminders, type PlannedReminder } from './reminderSchedule';

const TODAY = '2027-03-10';
const lunch: ReminderFields = { topic: 'lunch', times: ['13:00'], enabled: true };
const water: ReminderFields = { topic: 'water', times: ['12:00', '13:00'], enabled: true };

function getInstant(time: string) {
  return combineDateAndTime(TODAY, time).getTime();
}

function countFirings(plan: PlannedReminder[], date: string) {
  return plan.filter(({ trigger }) => {
    if (trigger.type === 'once') return toLocalDate(trigger.timestamp) === date;
    return trigger.type === 'daily' || trigger.weekday === parseLocalDate(date).getDay() + 1;
  }).length;
}

describe('planReminders', () => {
  test('fires a time picked as 8 pm at 20:00 every day', () => {
    const times = [toTimeOfDay(new Date('2027-03-10 8:00 PM'))];
    expect(planReminders([{ ...water, times }], [], getInstant('09:00'))).toMatchObject([
      { trigger: { type: 'daily', hour: 20, minute: 0 } },
    ]);
  });

  test('plans nothing for a disabled reminder', () => {
    expect(planReminders([{ ...water, enabled: false }], [], getInstant('09:00'))).toEqual([]);
  });

  test('skips a 13:00 reminder when lunch is logged at 12:30', () => {
    expect(countFirings(planReminders([lunch], ['lunch'], getInstant('12:30')), TODAY)).toBe(0);
  });

  test('fires once on each later day after a skip, without being rescheduled', () => {
    const plan = planReminders([lunch], ['lunch'], getInstant('12:30'));
    const firingCounts = listLocalDates('2027-03-11', 34).map((date) => countFirings(plan, date));
    expect(new Set(firingCounts)).toEqual(new Set([1]));
  });

  test('returns to a daily trigger once the skipped time has passed', () => {
    expect(planReminders([lunch], ['lunch'], getInstant('13:01'))).toMatchObject([
      { trigger: { type: 'daily' } },
    ]);
  });

  test('leaves 16 of the 64 iOS slots free in the worst case', () => {
    const times = Array.from({ length: MAX_REMINDER_TIMES.water }, (_, hour) => `${10 + hour}:00`);
    const reminders = REMINDER_TOPICS.map((topic) => ({ topic, times, enabled: true }));
    const plan = planReminders(reminders, ['breakfast', 'lunch', 'dinner'], getInstant('06:00'));
    expect(plan).toHaveLength(48);
  });
});

describe('listDueReminders', () => {
  test('lists the latest due time of a topic', () => {
    expect(listDueReminders([water], [], getInstant('13:10'))).toEqual([
      { topic: 'water', time: '13:00' },
    ]);
  });

  test.each(['12:59', '15:00'])('lists nothing for a 13:00 reminder at %s', (time) => {
    expect(listDueReminders([lunch], [], getInstant(time))).toEqual([]);
  });

  test('omits a logged meal', () => {
    expect(listDueReminders([lunch], ['lunch'], getInstant('13:10'))).toEqual([]);
  });
});
