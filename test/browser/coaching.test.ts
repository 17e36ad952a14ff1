import { randomInt } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import { TEST_APPLICATION } from '../support/coaching';
import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { pressButton, selectTab, waitForText } from './support/pageActions';

const TEST_TIMEOUT_MS = 240_000;
/** Unique, because the emulators may hold the coaches of earlier runs. */
const COACH_NAME = `Zawadi ${randomInt(100_000)}`;

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
const goBack = (page: Page) => pressButton(page, /^Back$/);

async function chooseOption(page: Page, fieldName: RegExp, option: string) {
  await pressButton(page, fieldName);
  await page.getByRole('radio', { name: option }).click();
}

async function sendMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, /^Send$/);
}

async function submitApplication(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Coach on Sorrel');
  await chooseOption(page, /^Your role/, 'Dietitian');
  await fillField(page, 'Credentials', TEST_APPLICATION.credentials);
  await fillField(page, 'Name that members see', COACH_NAME);
  await fillField(page, 'Headline', TEST_APPLICATION.headline);
  await fillField(page, 'Bio', TEST_APPLICATION.bio);
  await page.getByRole('checkbox', { name: 'Korean' }).first().click();
  await page.getByRole('checkbox', { name: 'Swahili' }).click();
  await pressButton(page, 'Send application');
  await waitForText(page, 'We have your application');
  await goBack(page);
}

async function approveApplication(page: Page) {
  await pressButton(page, 'Moderation');
  await selectTab(page, 'Coaches');
  await fillField(page, 'Search by start of name', COACH_NAME);
  await pressButton(page, COACH_NAME);
  await pressButton(page, 'Approve');
  await waitForText(page, `${COACH_NAME} is approved`);
}

async function createPaidPlan(page: Page) {
  await goBack(page);
  await pressButton(page, 'Coach console');
  await pressButton(page, 'Create a plan');
  await fillField(page, 'Title', 'Home cooking');
  await fillField(page, 'What’s included', 'A meal plan every week.');
  await page.getByRole('radio', { name: '$15' }).click();
  await pressButton(page, 'Save plan');
  await waitForText(page, '$15 for 4 weeks');
}

async function buyPlan(page: Page) {
  await selectTab(page, 'Connect');
  await chooseOption(page, /^Cuisine$/, 'Korean');
  await chooseOption(page, /^Price$/, 'Up to $15');
  await chooseOption(page, /^Language$/, 'Swahili');
  await pressButton(page, COACH_NAME);
  await pressButton(page, 'Start · $15 for 4 weeks');
  await page.getByRole('switch', { name: 'Share my diary' }).click();
  await pressButton(page, 'Subscribe for $15');
  await waitForText(page, `Say hello to ${COACH_NAME}`);
}

async function replyAndAssignPlan(page: Page) {
  await selectTab(page, 'Clients');
  await pressButton(page, /Meera.*1 unread message/);
  await waitForText(page, 'Weight trend');
  await pressButton(page, /^Message$/);
  await waitForText(page, 'Could you plan my week?');
  await sendMessage(page, 'Of course, here it comes.');
  await waitForText(page, /^(Sent|Read) /);
  await goBack(page);
  await pressButton(page, 'Plan meals');
  await pressButton(page, 'Generate a week');
  await pressButton(page, 'Assign to Meera');
  await waitForText(page, 'Meera has the plan');
}

test(
  'goes from a coach application through purchase, chat and an assigned plan to a grocery list',
  async () => {
    const openAs = async (options?: Parameters<typeof createOnboardedMember>[1]) =>
      openApp(browser, { user: await createOnboardedMember(sharedBackend, options) });

    const coachPage = await openAs();
    await submitApplication(coachPage);
    const moderatorPage = await openAs({ role: 'moderator' });
    await approveApplication(moderatorPage);
    await moderatorPage.close();
    await createPaidPlan(coachPage);

    const memberPage = await openAs({ profile: { restrictions: ['vegetarian'] } });
    await buyPlan(memberPage);
    await sendMessage(memberPage, 'Could you plan my week?');
    await waitForText(memberPage, /^Sent /);
    await replyAndAssignPlan(coachPage);

    await waitForText(memberPage, 'Of course, here it comes.');
    await pressButton(memberPage, 'Your new meal plan');
    await waitForText(memberPage, `From ${COACH_NAME}`);
    await pressButton(memberPage, 'Generate grocery list');

    const progressText = await memberPage.getByText(/^0 of \d+ in the basket$/).textContent();
    expect(Number(/of (\d+)/.exec(progressText ?? '')?.[1])).toBeGreaterThan(10);
  },
  TEST_TIMEOUT_MS,
);
