import { setTimeout } from 'node:timers/promises';

import { MEAL_SLOTS, type MealPlan, type PlannerContext } from '@sorrel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
  TEST_WEEK_START,
} from '../../../test/support/recipeFixtures';
import { renderComponent } from '../../../test/support/renderComponent';
import { pressButton, pressByRole } from '../../../test/support/screenActions';
import { SHEET_ANIMATION_MS } from '../overlays/SheetSurface';
import { calculateGridMetrics } from './grid/gridGeometry';
import { MealPlanEditor } from './MealPlanEditor';

const MONDAY_LUNCH_INDEX = 1;
const soup = createTestRecipe({ id: 'soup', title: 'Soup' });
const stew = createTestRecipe();
const curry = createTestRecipe({ id: 'curry', title: 'Curry' });
const steak = createTestRecipe({
  id: 'steak',
  title: 'Steak',
  ingredients: [createTestIngredient('Sirloin', 500, { dietTags: ['beef'] })],
});
const context: PlannerContext = {
  recipes: [soup, stew, curry, steak],
  targets: { kcalTarget: 2000, proteinG: 100 },
  cuisines: [],
  restrictions: ['vegetarian'],
};

function StatefulEditor({
  initialPlan,
  isReadOnly,
}: {
  initialPlan: MealPlan;
  isReadOnly?: boolean;
}) {
  const [plan, setPlan] = useState(initialPlan);
  return (
    <MealPlanEditor
      plan={plan}
      onChange={setPlan}
      context={context}
      currentDate={TEST_WEEK_START}
      isReadOnly={isReadOnly}
    />
  );
}

function renderEditor(isReadOnly?: boolean) {
  const meals = [
    createTestMeal({ slot: 'lunch', recipe: soup }),
    createTestMeal({ date: '2027-01-05', recipe: stew }),
  ];
  renderComponent(<StatefulEditor initialPlan={createTestPlan(meals)} isReadOnly={isReadOnly} />);
}

/** A closing sheet unmounts on a timer, which React reports when it fires between two queries. */
async function pressAndCloseSheet(name: string | RegExp) {
  await pressButton(name);
  await act(() => setTimeout(SHEET_ANIMATION_MS));
}

async function dragMondayLunch(columnCount: number, rowCount: number, endState: State = State.END) {
  const { width, fontScale } = Dimensions.get('window');
  const { columnWidth, rowHeight } = calculateGridMetrics(width, fontScale);
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`meal-drag-${MONDAY_LUNCH_INDEX}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: columnCount * columnWidth, translationY: rowCount * rowHeight },
      { state: endState },
    ]);
    await Promise.resolve();
  });
}

test('dragging a meal onto another swaps them', async () => {
  renderEditor();
  await dragMondayLunch(1, 1);
  expect(await screen.findByLabelText('Tuesday dinner: Soup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday lunch: Stew')).toBeOnTheScreen();
});

test('dragging a meal to an empty slot moves it and its calories', async () => {
  renderEditor();
  await dragMondayLunch(0, 2);
  expect(await screen.findByLabelText('Wednesday, 500 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add Monday lunch')).toBeOnTheScreen();
});

test.each([
  ['is cancelled', 1, State.CANCELLED],
  ['ends outside the grid', -2, State.END],
])('a drag that %s changes nothing', async (_, rowCount, endState) => {
  renderEditor();
  await dragMondayLunch(1, rowCount, endState);
  expect(screen.getByLabelText('Monday lunch: Soup')).toBeOnTheScreen();
});

test('"Move to…" swaps meals without a gesture', async () => {
  renderEditor();
  await pressButton('Monday lunch: Soup');
  await pressAndCloseSheet('Move to…');
  await pressByRole('radio', 'Dinner');
  await pressAndCloseSheet('Tuesday dinner, Stew');
  expect(await screen.findByLabelText('Monday lunch: Stew')).toBeOnTheScreen();
});

test('changing the servings updates the day total', async () => {
  renderEditor();
  await pressButton('Monday lunch: Soup');
  await pressButton('Increase amount of Soup');
  expect(await screen.findByText('Day total 625 of 2,000 kcal')).toBeOnTheScreen();
});

test('suggestions leave out a recipe that breaks a restriction', async () => {
  renderEditor();
  await pressButton('Add Friday dinner');
  expect(await screen.findByText('Curry')).toBeOnTheScreen();
  expect(screen.queryByText('Steak')).not.toBeOnTheScreen();
});

test('a searched recipe that breaks a restriction is planned with a warning', async () => {
  renderEditor();
  await pressButton('Add Friday dinner');
  fireEvent.changeText(await screen.findByLabelText('Search all recipes'), 'steak');
  await pressAndCloseSheet(/^Steak/);
  await pressButton('Friday dinner: Steak, Check your restrictions');
  expect(
    await screen.findByText('Doesn’t suit “Vegetarian”, because it has sirloin.'),
  ).toBeOnTheScreen();
});

test('one tap replaces a meal that no longer suits the restrictions', async () => {
  renderComponent(
    <StatefulEditor initialPlan={createTestPlan([createTestMeal({ recipe: steak })])} />,
  );
  await pressButton('Replace the marked meal');
  expect(await screen.findByLabelText(/^Monday dinner: (Soup|Stew|Curry)$/)).toBeOnTheScreen();
  expect(screen.queryByText(/may not suit/)).not.toBeOnTheScreen();
});

test('regenerating a day keeps its locked meal', async () => {
  renderEditor();
  await pressButton('Monday lunch: Soup');
  fireEvent(await screen.findByLabelText('Lock this meal'), 'valueChange', true);
  await pressAndCloseSheet('Close');
  await pressButton(/^Monday, /);
  await pressAndCloseSheet('Regenerate this day');
  expect(await screen.findByLabelText(/^Monday dinner: /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday lunch: Soup, Locked')).toBeOnTheScreen();
});

function renderUndersizedDay(isReadOnly?: boolean) {
  const meals = MEAL_SLOTS.map((slot) => createTestMeal({ slot, servings: 0.25 }));
  renderComponent(<StatefulEditor initialPlan={createTestPlan(meals)} isReadOnly={isReadOnly} />);
}

test('a full day below the protein target shows the shortfall', () => {
  renderUndersizedDay(true);
  expect(screen.getByText(/average 50 g of protein toward the 100 g target/)).toBeOnTheScreen();
});

test('a full day far from the calorie target is replanned with one tap', async () => {
  renderUndersizedDay();
  expect(screen.getByText(/and the target is 2,000 kcal/)).toBeOnTheScreen();

  await pressButton('Replan to fit');

  expect(screen.getByLabelText(/^Friday dinner: /)).toBeOnTheScreen();
});

test('a day that cannot reach the calorie target says so and offers no replanning', () => {
  const recipe = createTestRecipe({ ingredients: [createTestIngredient('Lentils', 100)] });
  const meals = MEAL_SLOTS.map((slot) => createTestMeal({ slot, recipe, servings: 2.5 }));
  renderComponent(<StatefulEditor initialPlan={createTestPlan(meals)} />);
  expect(screen.getByText(/as far as its meals stretch/)).toBeOnTheScreen();
  expect(screen.queryByText('Replan to fit')).not.toBeOnTheScreen();
});

test('a read-only plan offers no edits', async () => {
  renderEditor(true);
  expect(screen.queryByLabelText('Add Friday dinner')).not.toBeOnTheScreen();
  await pressButton('Monday lunch: Soup');
  expect(await screen.findByText('1 serving')).toBeOnTheScreen();
  expect(screen.queryByText('Replace')).not.toBeOnTheScreen();
});
