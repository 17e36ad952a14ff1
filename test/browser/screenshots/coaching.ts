import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { applyCoachDecision } from '../../../functions/src/coaches/coachReview';
import { buyPaidPlan, createTestCoach } from '../../support/coaching';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

/** With large text, the virtualised list renders only its first few coaches. */
const FIRST_COACH_HEADLINE = 'family portions and festival weeks';

async function openDirectory({ openApp }: ScenarioContext, user: { email: string }): Promise<Page> {
  const page = await openApp({ user });
  await selectTab(page, 'Connect');
  await waitForText(page, FIRST_COACH_HEADLINE);
  return page;
}

async function chooseFilter(page: Page, title: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${title}$`));
  await page.getByRole('radio', { name: option }).click();
}

export async function captureDirectory(context: ScenarioContext) {
  const { capture } = context;
  const page = await openDirectory(context, TEST_LOGINS.member);
  await chooseFilter(page, 'Role', 'Dietitian');
  await waitForText(page, FIRST_COACH_HEADLINE);
  await capture(page, 'directory');
  await chooseFilter(page, 'Cuisine', 'Italian');
  await waitForText(page, 'No matching coaches');
  await capture(page, 'directory-no-match');
  await page.context().setOffline(true);
  await pressButton(page, 'Remove filter: Dietitian');
  await waitForText(page, 'This needs a connection');
  await capture(page, 'directory-offline');
}

export async function captureNameSearch(context: ScenarioContext) {
  const page = await openDirectory(context, TEST_LOGINS.member);
  await pressButton(page, 'Search by name');
  await page.getByRole('textbox', { name: 'Search by name' }).fill('lucia');
  await page.getByText(FIRST_COACH_HEADLINE).waitFor({ state: 'hidden' });
  await waitForText(page, 'Lucía');
  await context.capture(page, 'directory-search');
  await page.getByRole('textbox', { name: 'Search by name' }).fill('zzz');
  await waitForText(page, 'No coach found');
  await context.capture(page, 'directory-search-no-match');
}

export async function capturePurchase(context: ScenarioContext) {
  const { capture, backend } = context;
  const page = await openDirectory(context, await createOnboardedMember(backend));
  await chooseFilter(page, 'Role', 'Nutritionist');
  await pressButton(page, 'Layla H.');
  await waitForText(page, 'Hospitality matters');
  await capture(page, 'profile');
  await pressButton(page, 'Choose The shared table');
  await waitForText(page, 'Share my diary');
  await capture(page, 'purchase');

  await page.evaluate(() => (devServices.billing.outcome = 'refused'));
  await pressButton(page, 'Subscribe for');
  await waitForText(page, 'The store declined');
  await capture(page, 'purchase-refused');

  await page.evaluate(() => (devServices.billing.outcome = 'active'));
  await pressButton(page, 'Subscribe for');
  await waitForText(page, 'Say hello to');
  await capture(page, 'chat-empty');

  await page.context().setOffline(true);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Hello! I’d love help with family dinners.');
  await pressButton(page, 'Send');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('We eat late, and everyone likes something different, so I end up cooking twice.');
  await capture(page, 'chat-offline');
  await page.context().setOffline(false);
  await waitForText(page, /^Sent /);

  await pressButton(page, /^Back$/);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Send rating' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-subscribed');
}

export async function captureChats(context: ScenarioContext) {
  const { capture } = context;
  const page = await context.openApp({ user: TEST_LOGINS.member });
  await page.getByRole('button', { name: 'A new meal plan' }).scrollIntoViewIfNeeded();
  await capture(page, 'today');
  await selectTab(page, 'Connect');
  await pressButton(page, 'Chats');
  await waitForText(page, 'Thank you, Tunde');
  await capture(page, 'chats');
  await pressButton(page, 'Tunde O.');
  await waitForText(page, 'Your coaching plan has ended');
  await capture(page, 'chat-expired');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Priya N.');
  await waitForText(page, 'Wedding on Saturday');
  await capture(page, 'chat');
  await pressButton(page, 'More options');
  await capture(page, 'chat-menu');
  await pressButton(page, 'Plan and diary sharing');
  await waitForText(page, 'Cancel plan');
  await capture(page, 'subscriptions');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Your new meal plan');
  await waitForText(page, 'From Priya N.');
  await capture(page, 'assigned-plan');
}

export async function captureEmptyStates(context: ScenarioContext) {
  const page = await openDirectory(context, await createOnboardedMember(context.backend));
  await pressButton(page, 'Chats');
  await waitForText(page, 'No chats yet');
  await context.capture(page, 'chats-empty');
  await pressButton(page, 'Find a coach');
  await page.evaluate(() => (devServices.billing.listProducts = () => Promise.resolve([])));
  await chooseFilter(page, 'Role', 'Nutritionist');
  await pressButton(page, 'Layla H.');
  await pressButton(page, /^Start/);
  await waitForText(page, 'can’t be bought');
  await context.capture(page, 'purchase-unavailable');
  await pressButton(page, 'See free plans');
  await page.getByRole('button', { name: 'Remove filter: Free' }).waitFor();
  await context.capture(page, 'directory-free');
}

export async function captureSuspendedCoach({ openApp, capture, backend }: ScenarioContext) {
  const [coach, user] = [await createTestCoach(backend), await createOnboardedMember(backend)];
  await buyPaidPlan(backend, user, coach);
  const page = await openApp({ user });
  await pressButton(page, 'No messages yet');
  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Can we talk about weekends?');
  await pressButton(page, 'Send');
  const decision = { status: 'suspended', reason: 'Unsafe advice' } as const;
  await applyCoachDecision(backend, TEST_LOGINS.moderator.uid, coach.uid, decision);
  await page.context().setOffline(false);
  await waitForText(page, 'Not sent');
  await waitForText(page, 'isn’t coaching at the moment');
  await capture(page, 'chat-coach-suspended');
}
