import { randomUUID } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import { TEST_LOGIN_PASSWORD } from '../../dev/seed/testLogins';
import { waitForMailedCode } from '../support/inbox';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { pressButton, waitForText } from './support/pageActions';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function createAccount(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Use a password instead');
  await pressButton(page, 'Create an account');
  await waitForText(page, 'Create your account');
  await page.getByLabel('Password', { exact: true }).last().fill(TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByLabel('Six-digit code').fill(await waitForMailedCode(email));
}

async function completeOnboarding(page: Page) {
  await page.getByLabel('Name').fill('Meera');
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressButton(page, 'Birth date');
  await pressButton(page, 'Done');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'kg and cm' }).click();
  await page.getByLabel('Height').fill('165');
  await page.getByLabel('Weight').fill('70');
  await page.getByRole('radio', { name: 'Moderately active' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await page.getByLabel('Target weight').fill('65');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Indian' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Go to Today');
}

async function logFood(page: Page, query: string, name: string) {
  await pressButton(page, 'Add to Lunch');
  await page.getByLabel('Search or type a meal').fill(query);
  await pressButton(page, new RegExp(`^${name}, 1 `));
  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill('200');
  await pressButton(page, 'Add to meal');
  await pressButton(page, 'Log 1 food');
  await waitForText(page, `${name} logged to Lunch`);
}

async function expectDiary(page: Page, lunchTitle: string) {
  await expect(waitForText(page, lunchTitle)).resolves.toBeUndefined();
  const waterButton = page.getByRole('button', { name: 'Water, 250 ml of' });
  await expect(waterButton.waitFor()).resolves.toBeUndefined();
}

test('takes a new member from sign-up to the same diary on a second device', async () => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(browser);
  await createAccount(page, email);
  await completeOnboarding(page);
  await waitForText(page, 'Add your first meal');
  await pressButton(page, 'Add 250 ml of water');
  await logFood(page, 'rice', 'Rice, cooked');

  // A phone has its bundle installed, so only the preview server stays reachable for the reload.
  const previewOrigin = new URL(page.url()).origin;
  await page.route(
    ({ origin }) => origin !== previewOrigin,
    (route) => route.abort(),
  );
  await page.reload();
  await expectDiary(page, 'Lunch · 260 kcal');
  await logFood(page, 'bananna', 'Banana');

  await page.context().setOffline(true);
  await page.unrouteAll();
  const pushResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('everyday:banana') === true,
  );
  await page.context().setOffline(false);
  await pushResponse;
  await expectDiary(await openApp(browser, { user: { email } }), 'Lunch · 438 kcal');
});
