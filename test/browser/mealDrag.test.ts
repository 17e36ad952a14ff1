import type { Browser, Page } from 'playwright-core';

import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { liftMeal, locateMeal, moveToMeal } from './support/mealDrag';
import { openApp } from './support/openApp';
import { pressButton, selectTab, waitForText } from './support/pageActions';

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchBrowser();
});

beforeEach(async () => {
  page = await openApp(browser, { user: await createOnboardedMember(sharedBackend) });
  await selectTab(page, 'Plan');
  await pressButton(page, /^Plan (my|the whole) week$/);
});

afterEach(() => page.context().close());

afterAll(() => browser.close());

async function readDishTitle(position: string) {
  const label = await locateMeal(page, position).getAttribute('aria-label');
  return /: ([^,]+)/.exec(label ?? '')?.[1];
}

test('swaps two meals when one is held and dragged onto the other', async () => {
  const breakfastTitle = await readDishTitle('Monday breakfast');
  const lunchTitle = await readDishTitle('Tuesday lunch');

  await liftMeal(page, 'Monday breakfast');
  await moveToMeal(page, 'Tuesday lunch');
  await page.mouse.up();
  await waitForText(page, 'Moved to Tuesday lunch');

  expect(await readDishTitle('Tuesday lunch')).toBe(breakfastTitle);
  expect(await readDishTitle('Monday breakfast')).toBe(lunchTitle);
  expect(await page.getByRole('button', { name: 'Replace' }).count()).toBe(0);
});

test('scrolls both ways to the last meal while a meal is held in the corner', async () => {
  const breakfastTitle = await readDishTitle('Monday breakfast');
  const { width, height } = page.viewportSize()!;

  await liftMeal(page, 'Monday breakfast');
  await page.mouse.move(width - 5, height - 150, { steps: 8 });
  await page.waitForFunction(() => {
    const getBox = (selector: string) => document.querySelector(selector)!.getBoundingClientRect();
    const mealBox = getBox('[aria-label^="Sunday snack:"]');
    const footerBox = getBox('[aria-label="Week options"]');
    return mealBox.right <= footerBox.right + 1 && mealBox.bottom < footerBox.top - 40;
  });
  await moveToMeal(page, 'Sunday snack');
  await page.mouse.up();
  await waitForText(page, 'Moved to Sunday snack');

  expect(await readDishTitle('Sunday snack')).toBe(breakfastTitle);
});
