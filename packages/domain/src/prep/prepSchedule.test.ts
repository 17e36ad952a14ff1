import {
  createTestMeal,
  createTestPlan,
  createTestRecipe,
  TEST_WEEK_START,
} from '../../../../test/support/recipeFixtures';
import { addLocalDays } from '../dates';
import type { Recipe } from '../recipes';
import { calculateBatchServings, createPrepSchedule, listLeftoverPositions } from './prepSchedule';

function createDinnerPlan(fields: Partial<Recipe>, dayIndexes: number[], householdSize = 1) {
  const recipe = createTestRecipe(fields);
  const dates = dayIndexes.map((dayIndex) => addLocalDays(TEST_WEEK_START, dayIndex));
  return createTestPlan(
    dates.map((date) => createTestMeal({ date, recipe })),
    householdSize,
  );
}

test('cooks one batch for the household on the day of the first meal', () => {
  expect(createPrepSchedule(createDinnerPlan({ storage: 'fridge' }, [0, 3], 2))).toMatchObject([
    {
      date: '2027-01-04',
      batches: [{ servings: 4, portions: [{ servings: 2 }, { servings: 2 }] }],
    },
  ]);
});

test('cooks again instead of refrigerating for more than three days', () => {
  const schedule = createPrepSchedule(createDinnerPlan({ storage: 'fridge' }, [0, 1, 4, 5]));
  expect(schedule.map(({ date }) => date)).toEqual(['2027-01-04', '2027-01-08']);
});

test('freezes only the portions that are eaten after the third day', () => {
  const [day] = createPrepSchedule(createDinnerPlan({ storage: 'freezer' }, [0, 3, 4]));
  expect(day?.batches[0]?.portions.map(({ isFrozen }) => isFrozen)).toEqual([false, false, true]);
});

test('does not batch a dish that does not keep', () => {
  expect(createPrepSchedule(createDinnerPlan({}, [0, 1]))).toEqual([]);
});

test('starts an overnight recipe on the day before', () => {
  const schedule = createPrepSchedule(createDinnerPlan({ minutes: 480 }, [0]));
  expect(schedule.map(({ date }) => date)).toEqual(['2027-01-03']);
});

test('marks every meal of a batch but the first as leftovers', () => {
  expect(listLeftoverPositions(createDinnerPlan({ storage: 'fridge' }, [0, 2, 6]))).toEqual([
    { date: '2027-01-06', slot: 'dinner' },
  ]);
});

test.each([
  ['2027-01-05', 4],
  ['2027-01-10', 2],
])('sizes the batch of the dinner on %s as %d household servings', (date, expectedServings) => {
  const plan = createDinnerPlan({ storage: 'fridge' }, [0, 1, 6], 2);
  expect(calculateBatchServings(plan, { date, slot: 'dinner' }, createTestRecipe())).toBe(
    expectedServings,
  );
});
