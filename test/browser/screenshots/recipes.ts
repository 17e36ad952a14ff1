import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import { fillSheetField } from '../support/fillSheetField';
import type { ScenarioContext } from '../support/Scenario';

async function scrollToText(page: Page, text: string): Promise<void> {
  const locator = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await locator.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

async function searchIngredient(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Add an ingredient');
  await fillSheetField(page.getByLabel('Search ingredients').last(), query);
}

export async function captureLibrary({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await selectTab(page, 'Plan');
  await pressButton(page, /^Recipes$/);
  await waitForText(page, /^Baked cod/);
  await capture(page, 'library');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 900);
  await capture(page, 'library-scrolled');
  await page.getByLabel('Search recipes').fill('chana');
  await pressButton(page, /^Chana masala/);
  await capture(page, 'detail');
  await scrollToText(page, 'Steps');
  await capture(page, 'detail-steps');
  await pressButton(page, 'Add to plan');
  await capture(page, 'add-to-plan');
  await pressButton(page, 'Close');
  await pressButton(page, /^Log$/);
  await capture(page, 'log');
}

export async function captureAddFoodTab({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await pressButton(page, 'Add to Dinner');
  await selectTab(page, 'Recipes');
  await waitForText(page, 'Ideas for you');
  await capture(page, 'add-food');
}

export async function captureEditor({ backend, openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({
    user: await createOnboardedMember(backend, {
      profile: { restrictions: ['vegan', 'nut_free'] },
    }),
  });
  await selectTab(page, 'Plan');
  await pressButton(page, 'Browse recipes');
  await selectTab(page, 'Mine');
  await capture(page, 'library-empty');
  await pressButton(page, 'Write a recipe');
  await pressButton(page, 'Save recipe');
  await capture(page, 'editor-errors');
  await page.getByText(/^A few things need/).waitFor({ state: 'hidden' });
  await page.getByLabel('Name', { exact: true }).fill('Weeknight onion soup');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await searchIngredient(page, 'onion');
  await waitForText(page, 'Other foods');
  await capture(page, 'ingredient-search');
  await pressButton(page, /^Onions \d/);
  await fillSheetField(page.getByLabel('Amount', { exact: true }), '4');
  await capture(page, 'ingredient-amount');
  await pressButton(page, /^Add$/);
  await searchIngredient(page, 'Nani’s masala');
  await pressButton(page, /as written/);
  await pressButton(page, /^Add$/);
  await page.getByLabel('Step 1').fill('Slice the onions and cook them slowly until deep brown.');
  await scrollToText(page, 'Ingredients');
  await capture(page, 'editor');
  await pressButton(page, 'Save recipe');
  await waitForText(page, /isn’t counted/);
  await capture(page, 'own-detail');
}
