import type { Page } from 'playwright-core';

import { TEST_LOGIN_PASSWORD } from '../../../dev/seed/testLogins';
import { pressExactButton } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function fillAboutStep(page: Page): Promise<void> {
  await page.getByLabel('Name').fill('Meera');
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressExactButton(page, 'Birth date');
  await pressExactButton(page, 'Done');
  await page.getByRole('checkbox').click();
}

export async function captureSteps({ openApp, capture, backend }: ScenarioContext) {
  const page = await openApp({ user: await backend.createTestUser() });
  await pressExactButton(page, 'Continue');
  await capture(page, 'about-invalid');
  await fillAboutStep(page);
  await capture(page, 'about');
  await pressExactButton(page, 'Continue');

  await page.getByRole('radio', { name: 'kg and cm' }).click();
  await page.getByLabel('Height').fill('165');
  await page.getByLabel('Weight').fill('70');
  await page.getByRole('radio', { name: 'Moderately active' }).click();
  await capture(page, 'body');
  await pressExactButton(page, 'Continue');

  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await page.getByLabel('Target weight').fill('45');
  await pressExactButton(page, 'Continue');
  await capture(page, 'goal-declined');
  await pressExactButton(page, 'Change my target');
  await capture(page, 'goal-error');
  await page.getByLabel('Target weight').fill('65');
  await capture(page, 'goal');
  await pressExactButton(page, 'Continue');

  for (const name of ['Vegetarian', 'Indian', 'Mediterranean']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await capture(page, 'food');
  await pressExactButton(page, 'Continue');

  await capture(page, 'targets');
  await page.getByText('How we worked this out').click();
  await capture(page, 'targets-explanation');
}

export async function captureCalorieFloor({ openApp, capture, backend }: ScenarioContext) {
  const page = await openApp({ user: await backend.createTestUser() });
  await fillAboutStep(page);
  await pressExactButton(page, 'Continue');
  await page.getByRole('radio', { name: 'lb and ft' }).click();
  await page.getByLabel('Height in feet').fill('5');
  await page.getByLabel('Inches').fill('2');
  await page.getByLabel('Weight').fill('140');
  await page.getByRole('radio', { name: 'Mostly sitting' }).click();
  await capture(page, 'body-us-units');
  await pressExactButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await page.getByLabel('Target weight').fill('120');
  await pressExactButton(page, 'Continue');
  await pressExactButton(page, 'Continue');
  await capture(page, 'targets-floor');
}

export async function captureProfileLoading({ openApp, capture, backend }: ScenarioContext) {
  const { email } = await backend.createTestUser();
  const page = await openApp();
  await page.route('**/api/**', () => undefined);
  await page.evaluate((login) => devServices.auth.signInWithPassword(login.email, login.password), {
    email,
    password: TEST_LOGIN_PASSWORD,
  });
  await page.getByLabel('Loading').waitFor();
  await capture(page, 'loading');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByText('We couldn’t open your diary').waitFor();
  await capture(page, 'unreachable');
}
