import { calculateWeeklyActivity } from './workouts';

test('sums the minutes from Monday to Sunday', () => {
  const workouts = ['2027-01-10', '2027-01-11', '2027-01-11', '2027-01-17', '2027-01-18'].map(
    (date) => ({ date, workoutType: 'yoga' as const, durationMinutes: 30 }),
  );
  const { totalMinutes, days } = calculateWeeklyActivity(workouts, '2027-01-14');
  expect(totalMinutes).toBe(90);
  expect(days.map((day) => day.minutes)).toEqual([60, 0, 0, 0, 0, 0, 30]);
});
