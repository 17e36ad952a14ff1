import type { Browser, Page } from 'playwright-core';

import { waitForMailedCode } from '../support/inbox';
import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

async function expectVisibleWater(page: Page, total: string) {
  const waterButton = page.getByRole('button', { name: `Water, ${total} of` });
  await expect(waterButton.waitFor()).resolves.toBeUndefined();
}

test('signs in with an e-mailed code and stays signed in after a reload', async () => {
  const { email } = await createOnboardedMember(sharedBackend);
  const page = await openApp(browser);

  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Six-digit code').fill(await waitForMailedCode(email));
  await expectVisibleWater(page, '0 ml');
  await page.reload();

  await expectVisibleWater(page, '0 ml');
});

test('shows water that was logged offline on a second device after reconnecting', async () => {
  const user = await createOnboardedMember(sharedBackend);
  const firstPage = await openApp(browser, { user });
  await expectVisibleWater(firstPage, '0 ml');

  await firstPage.context().setOffline(true);
  await firstPage.getByRole('button', { name: 'Add 250 ml of water' }).click();
  await expectVisibleWater(firstPage, '250 ml');
  const pushResponse = firstPage.waitForResponse(
    (response) => response.request().postData()?.includes('waterEntry') === true,
  );
  await firstPage.context().setOffline(false);
  await pushResponse;

  await expectVisibleWater(await openApp(browser, { user }), '250 ml');
});
