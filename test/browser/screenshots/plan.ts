import { createMealPlan, generateMealPlan, toLocalDate } from '@sorrel/domain';
import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { loadStarterRecipes } from '../../../functions/catalog/recipes/loadStarterRecipes';
import { createOnboardedMember } from '../../support/onboardedMember';
import { fillSheetField } from '../support/fillSheetField';
import { liftMeal, locateMeal, moveToMeal } from '../support/mealDrag';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function generateWeek(page: Page): Promise<void> {
  await selectTab(page, 'Plan');
  await pressButton(page, /^Plan (my|the whole) week$/);
  await waitForText(page, /^Your week is ready/);
  await page.getByText('Your week is ready').waitFor({ state: 'hidden' });
}

export async function captureMeals({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await selectTab(page, 'Plan');
  await locateMeal(page, 'Monday lunch').waitFor();
  await capture(page, 'week');
  await pressButton(page, /^Tuesday dinner:/);
  await capture(page, 'meal');
  await pressButton(page, 'Move to…');
  await capture(page, 'move');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tuesday dinner:/);
  await pressButton(page, 'Replace');
  await capture(page, 'replace');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tuesday, /);
  await capture(page, 'day');
  await pressButton(page, 'Close');
  await pressButton(page, 'Week options');
  await capture(page, 'options');
  await pressButton(page, 'Close');
  await selectTab(page, 'Prep');
  await capture(page, 'prep');
}

export async function captureDrag({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await selectTab(page, 'Plan');
  await liftMeal(page, 'Monday breakfast');
  await moveToMeal(page, 'Tuesday lunch', { x: -40, y: -40 });
  await capture(page, 'dragging', { isDragging: true });
}

export async function captureMidweek({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({
    user: await createOnboardedMember(backend),
    configure: () => {
      const thursday = new Date(devServices.clock.now());
      thursday.setDate(thursday.getDate() + ((11 - thursday.getDay()) % 7));
      devServices.clock.setTime(thursday.getTime());
    },
  });
  await selectTab(page, 'Plan');
  await waitForText(page, 'Plan the whole week');
  await capture(page, 'midweek-empty');
  await pressButton(page, 'Plan from today');
  await capture(page, 'midweek');
  await selectTab(page, 'Prep');
  await capture(page, 'midweek-prep');
}

export async function captureMissingRecipes({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await page.route(/catalog\./, (route) => route.abort());
  await selectTab(page, 'Plan');
  await waitForText(page, 'Recipes need one download');
  await capture(page, 'recipes-missing');
}

export async function captureEmptyWeek({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await selectTab(page, 'Plan');
  await page.getByRole('button', { name: /^Plan (my|the whole) week$/, disabled: false }).waitFor();
  await capture(page, 'empty');
  await selectTab(page, 'Prep');
  await capture(page, 'prep-empty');
  await selectTab(page, 'Grocery');
  await capture(page, 'grocery-empty');
}

export async function captureNotices({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const user = await createOnboardedMember(backend, {
    profile: { restrictions: ['vegan', 'soy_free', 'gluten_free'], weightKg: 120 },
  });
  const page = await openApp({ user });
  await generateWeek(page);
  await pressButton(page, /^Monday breakfast:/);
  await pressButton(page, 'Replace');
  await fillSheetField(page.getByLabel('Search all recipes'), 'paneer');
  await pressButton(page, /Check your restrictions/);
  await capture(page, 'notices');
  await pressButton(page, /^Monday breakfast:/);
  await capture(page, 'meal-warning');
}

export async function captureGroceries({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await generateWeek(page);
  await selectTab(page, 'Today');
  await page
    .getByRole('button', { name: 'Add to Lunch' })
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture(page, 'today');
  await selectTab(page, 'Plan');
  await pressButton(page, 'Generate grocery list');
  for (const index of [1, 2]) await page.getByRole('checkbox').nth(index).click();
  await capture(page, 'grocery');
  await page
    .getByRole('button', { name: /^Edit / })
    .nth(4)
    .click();
  await capture(page, 'grocery-edit');
  await pressButton(page, 'Close');
  await selectTab(page, 'Meals');
  await pressButton(page, 'Week options');
  await pressButton(page, 'Increase household size');
  await pressButton(page, 'Close');
  await selectTab(page, 'Grocery');
  await capture(page, 'grocery-outdated');
  await pressButton(page, 'Update the list');
  await capture(page, 'grocery-more');
  await page.getByText(/^List updated/).waitFor({ state: 'hidden' });
  await pressButton(page, 'Add an item');
  await fillSheetField(page.getByLabel('Item', { exact: true }), 'Oat milk');
  await capture(page, 'grocery-add');
  await pressButton(page, 'Add another');
  await waitForText(page, /^Oat milk added/);
  await capture(page, 'grocery-add-another');
  await page.getByLabel('Item', { exact: true }).fill('Kitchen roll');
  await pressButton(page, /^Add$/);
  await waitForText(page, 'Kitchen roll added');
  await page.getByText('Kitchen roll added').waitFor({ state: 'hidden' });
  await page.mouse.move(160, 350);
  await page.mouse.wheel(0, 10_000);
  await pressButton(page, /^Check your pantry/);
  await page.mouse.wheel(0, 300);
  await capture(page, 'grocery-pantry');
}

export async function captureChangedRestrictions({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const plan = generateMealPlan(
    createMealPlan(toLocalDate(backend.services.clock.now()), 4),
    {
      recipes: loadStarterRecipes(),
      targets: { kcalTarget: 1650, proteinG: 110 },
      cuisines: ['korean', 'italian'],
      restrictions: [],
    },
    { seed: 1 },
  );
  const user = await createOnboardedMember(backend, {
    profile: {
      restrictions: ['vegetarian'],
      units: { weight: 'lb', height: 'ft_in', volume: 'fl_oz' },
    },
    records: [{ type: 'mealPlan', id: plan.date, data: plan }],
  });
  const page = await openApp({ user });
  await page
    .getByRole('button', { name: 'Add to Lunch' })
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture(page, 'unsuitable-today');
  await selectTab(page, 'Plan');
  await pressButton(page, 'Generate grocery list');
  await page.getByRole('checkbox').first().waitFor();
  await capture(page, 'unsuitable-grocery');
  await pressButton(page, 'See meals');
  await capture(page, 'unsuitable-week');
  await pressButton(page, /^Replace \d+ marked meals/);
  await capture(page, 'unsuitable-replaced');
  await selectTab(page, 'Prep');
  await pressButton(page, /servings · /);
  await page
    .getByRole('heading', { name: 'Ingredients' })
    .evaluate((node) => node.scrollIntoView({ block: 'start' }));
  await capture(page, 'batch-imperial');
}
