import { addLocalDays, toLocalDate } from '@sorrel/domain';

import { createMealRecords, createSampleDiary } from '../../../dev/seed/sampleDiary';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { createOnboardedMember } from '../../support/onboardedMember';
import type { ScenarioContext } from '../support/Scenario';

const ENTRY_NAME = /, \d+ kcal$/;

export async function captureLoggedDay({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await page.getByText(/^Lunch · /).waitFor();
  await capture(page, 'logged');

  await page.getByRole('button', { name: 'Add to Lunch' }).evaluate((node) => {
    node.scrollIntoView({ block: 'center' });
  });
  await capture(page, 'meals');

  await page.getByRole('button', { name: ENTRY_NAME }).first().click();
  await page.getByRole('button', { name: 'Save changes' }).waitFor();
  await capture(page, 'edit-entry');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: /Add another amount/ }).click();
  await page.getByRole('button', { name: 'Add water', exact: true }).click();
  await capture(page, 'water');
}

export async function captureUsualFoods(context: ScenarioContext): Promise<void> {
  const yesterday = addLocalDays(toLocalDate(context.backend.services.clock.now()), -1);
  const records = createSampleDiary(yesterday, 1);
  const page = await context.openApp({
    user: await createOnboardedMember(context.backend, { records }),
    configure: () => devServices.clock.setTime(new Date(new Date().setHours(8, 30))),
  });
  const logButtons = page.getByRole('button', { name: /^Log .* to Breakfast/ });
  await logButtons.first().evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await context.capture(page, 'usual-foods');

  await logButtons.nth(1).click();
  await page.getByText(/^Breakfast · /).waitFor();
  await context.capture(page, 'usual-food-logged');
}

export async function capturePastDay({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  await page.getByText(/^Lunch · /).waitFor();
  await page.mouse.move(60, 145);
  await page.mouse.down();
  await page.mouse.move(260, 145, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Back to today').waitFor();
  await capture(page, 'past-week');
}

export async function captureEmptyDay(context: ScenarioContext): Promise<void> {
  const page = await context.openApp({ user: await createOnboardedMember(context.backend) });
  await page.getByText('Add your first meal').waitFor();
  await context.capture(page, 'empty');
}

export async function captureOffline({
  backend,
  openApp,
  capture,
}: ScenarioContext): Promise<void> {
  const records = createMealRecords(toLocalDate(backend.services.clock.now()), 'breakfast');
  const profile = { displayName: 'Maximiliana-Josephine Featherstonehaugh' };
  const page = await openApp({ user: await createOnboardedMember(backend, { records, profile }) });
  await page.getByRole('button', { name: ENTRY_NAME }).first().click();
  await page.context().setOffline(true);
  await page.getByLabel('Amount', { exact: true }).fill('20');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Saved on this phone', { exact: true }).waitFor();
  await capture(page, 'offline');
}

export async function captureStorageFaults(context: ScenarioContext): Promise<void> {
  const page = await context.openApp({ user: await createOnboardedMember(context.backend) });
  await page.getByText('Add your first meal').waitFor();
  await page.route('**/sync.push*', (route) => route.abort());
  await page.getByText('+250').click();
  await page.getByLabel(/^Water: 250\sml/).waitFor();
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/records/waterEntry/'));
    localStorage.setItem(key ?? '', '{');
  });
  await page.reload();
  await page.getByText('Please check your latest entries').waitFor();
  await context.capture(page, 'corrupt-storage');

  await page.evaluate(() => {
    devServices.storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  });
  await page.getByText('+250').click();
  await page.getByText('This phone can’t save right now').waitFor();
  await context.capture(page, 'full-storage');
}

export async function captureWrongClock(context: ScenarioContext): Promise<void> {
  const page = await context.openApp({
    user: await createOnboardedMember(context.backend),
    configure: () => devServices.clock.setTime(new Date('2001-01-01T12:00:00')),
  });
  await page.getByText('This phone’s date looks wrong').waitFor();
  await context.capture(page, 'wrong-clock');
}
