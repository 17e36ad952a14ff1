import { addLocalDays, toLocalDate } from '@sorrel/domain';
import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function typeSearch(page: Page, text: string, expectedText: string): Promise<void> {
  await page.getByLabel('Search or type a meal').fill(text);
  await waitForText(page, expectedText);
}

async function waitForCatalog(page: Page): Promise<void> {
  await typeSearch(page, '1 egg', 'We understood');
  await typeSearch(page, '', 'More ways to add');
}

export async function captureSearch({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await pressButton(page, 'Add to Dinner');
  await waitForText(page, 'Your usual dinners');
  await waitForCatalog(page);
  await typeSearch(page, '2 rotis, 150 g paneer', 'We understood');
  await capture(page, 'meal-text');
  await typeSearch(page, '2 rotis, 150 g paneer, 1 cup zzyzx', 'Not counted');
  await capture(page, 'meal-text-unresolved');
  await pressButton(page, /^zzyzx|1 cup zzyzx/);
  await page.locator('[aria-label="Search foods"]:focus').fill('raita');
  await capture(page, 'food-picker');
  await pressButton(page, 'Close');
  await typeSearch(page, 'lunch out 450 kcal 30p', '450 kcal');
  await capture(page, 'quick-add-text');
  await typeSearch(page, 'big mac', '2015 menu');
  await capture(page, 'server-results');
  await typeSearch(page, 'chick', 'Chicken');
  await capture(page, 'results');
  await pressButton(page, /^Chicken breast, cooked, /);
  await capture(page, 'amount');
  await pressButton(page, 'Add to meal');
  await capture(page, 'draft');
  await pressButton(page, 'Review your meal');
  await capture(page, 'review');
}

export async function captureUsualFoods({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await pressButton(page, 'Add to Dinner');
  await waitForText(page, 'Your usual dinners');
  await waitForCatalog(page);
  await capture(page, 'usual');
  await page.getByRole('button', { name: /^Log / }).first().click();
  await capture(page, 'usual-logged');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Copy options for Lunch');
  await capture(page, 'copy-menu');
  await pressButton(page, 'Copy a meal from…');
  await capture(page, 'copy-meal');
}

export async function capturePastDate({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await pressButton(page, 'Go to another day');
  await page.locator('input[type=date]').fill(addLocalDays(toLocalDate(Date.now()), -3));
  await pressButton(page, 'Done');
  await pressButton(page, 'Add to Breakfast');
  await waitForText(page, 'Your usual breakfasts');
  await capture(page, 'past-date');
}

export async function captureNewMember({ openApp, capture, backend }: ScenarioContext) {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await pressButton(page, 'Add to Breakfast');
  await waitForCatalog(page);
  await capture(page, 'first-use');
  await pressButton(page, 'Quick add');
  await capture(page, 'quick-add-form');
  await pressButton(page, 'Close');
  await typeSearch(page, 'qwxzv', 'Nothing for');
  await capture(page, 'no-results');
  await pressButton(page, 'Create a food');
  await pressButton(page, 'Save food');
  await capture(page, 'custom-food-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Nani’s ladoo');
  await page.getByLabel('Calories', { exact: true }).fill('185');
  await capture(page, 'custom-food');
  await pressButton(page, 'Save food');
  await pressButton(page, 'Your foods');
  await capture(page, 'custom-food-list');
  await pressButton(page, 'Close');
  // The browser downloads the illustrations, which a phone has in its bundle.
  await typeSearch(page, 'dal', 'Moong dal');
  await page.waitForFunction(() => Array.from(document.images).every(({ complete }) => complete));
  await page.context().setOffline(true);
  await typeSearch(page, 'dal', 'need a connection');
  await capture(page, 'results-offline');
  await pressButton(page, 'Close');
  await capture(page, 'discard');
}

export async function captureCatalogStates({ openApp, capture, backend }: ScenarioContext) {
  const page = await openApp({ user: await createOnboardedMember(backend) });
  await page.route('**/*catalog.getFile*', () => undefined);
  await pressButton(page, 'Add to Lunch');
  await waitForText(page, 'Getting the food library');
  await capture(page, 'catalog-downloading');
  await page.route('**/*catalog.getFile*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await pressButton(page, 'Add to Lunch');
  await waitForText(page, 'The food library');
  await capture(page, 'catalog-failed');
  await page.context().setOffline(true);
  await waitForText(page, 'isn’t on this phone yet');
  await capture(page, 'catalog-offline');
  await selectTab(page, 'Restaurants');
  await waitForText(page, 'This needs a connection');
  await capture(page, 'restaurants-offline');
}

export async function captureRestaurants({ openApp, capture }: ScenarioContext) {
  const page = await openApp({ user: TEST_LOGINS.member });
  await pressButton(page, 'Add to Dinner');
  await selectTab(page, 'Restaurants');
  await waitForText(page, 'All restaurants');
  await capture(page, 'restaurants');
  await page.getByLabel('Search restaurants').fill('mcdonalds');
  await pressButton(page, /McDonald/);
  await page.getByRole('checkbox', { name: 'Fits what I have left' }).click();
  await page
    .getByRole('button', { name: /^Add (?!to|food)/ })
    .first()
    .click();
  await capture(page, 'menu');
  await page.getByLabel('Search this menu').fill('sushi');
  await waitForText(page, 'Nothing matches');
  await capture(page, 'menu-no-results');
}
