import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { getCaseId } from '../../../functions/src/moderation/caseDocument';
import type { TestUser } from '../../support/backend';
import {
  addTestComment,
  createPublishableRecipe,
  publishTestRecipe,
  reportAsNewMembers,
} from '../../support/community';
import { createOnboardedMember } from '../../support/onboardedMember';
import { pressButton, selectTab, waitForText } from '../support/pageActions';
import type { ScenarioContext } from '../support/Scenario';

async function openFeed(
  { openApp }: ScenarioContext,
  user: Pick<TestUser, 'uid' | 'email'> = TEST_LOGINS.member,
): Promise<Page> {
  const page = await openApp({ user });
  await selectTab(page, 'Connect');
  await selectTab(page, 'Community');
  await waitForText(page, 'Weeknight shakshuka');
  return page;
}

export async function captureFeed(context: ScenarioContext): Promise<void> {
  const { capture } = context;
  const page = await openFeed(context, await createOnboardedMember(context.backend));
  await pressButton(page, 'Like, 48 likes');
  await capture(page, 'feed');
  await pressButton(page, 'Like, 49 likes');
  await pressButton(page, 'Save Weeknight shakshuka');
  await capture(page, 'feed-saved');

  await pressButton(page, 'More options for Weeknight shakshuka');
  await capture(page, 'recipe-menu');
  await pressButton(page, 'Report recipe');
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await capture(page, 'report');
  await pressButton(page, 'Close');

  await pressButton(page, 'Cuisine');
  await page.getByRole('radio', { name: 'Italian' }).click();
  await waitForText(page, 'Nothing matches yet');
  await capture(page, 'no-match');
  await pressButton(page, 'Share a recipe');
  await waitForText(page, 'What do you love to cook?');
  await capture(page, 'no-own-recipes');
}

export async function captureRecipe(context: ScenarioContext): Promise<void> {
  const { capture } = context;
  const page = await openFeed(context);
  await pressButton(page, /^Weeknight shakshuka/);
  await waitForText(page, /^I added a handful/);
  await capture(page, 'recipe');
  await page.getByText('See all and reply').evaluate((node) => node.scrollIntoView());
  await capture(page, 'recipe-end');

  await pressButton(page, 'Add to plan');
  await capture(page, 'add-to-plan');
  await pressButton(page, 'Close');

  await pressButton(page, /^See all and reply/);
  await page.getByLabel('Add a comment').fill('Shit, that was good');
  await pressButton(page, 'Post comment');
  await waitForText(page, /^We can’t post/);
  await capture(page, 'comments');
}

export async function captureEmptyFeed({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  // Scenarios share the seeded backend, whose feed is never empty.
  const emptyPage = { result: { data: { items: [], nextCursor: null } } };
  await page.route(/\/community\.listFeed\?/, (route) => route.fulfill({ json: [emptyPage] }));
  await selectTab(page, 'Connect');
  await selectTab(page, 'Community');
  await waitForText(page, 'No recipes here yet');
  await capture(page, 'empty');
}

export async function captureRateLimitedFeed({ openApp, capture }: ScenarioContext): Promise<void> {
  const page = await openApp({ user: TEST_LOGINS.member });
  const data = { code: 'TOO_MANY_REQUESTS', httpStatus: 429, reason: 'rate_limited' };
  const json = [{ error: { message: 'refused', code: -32029, data } }];
  await page.route(/\/community\.listFeed\?/, (route) => route.fulfill({ status: 429, json }));
  await selectTab(page, 'Connect');
  await selectTab(page, 'Community');
  await waitForText(page, /^That was a lot at once/);
  await capture(page, 'rate-limited');
}

export async function captureOfflineFeed(context: ScenarioContext): Promise<void> {
  const page = await openFeed(context);
  await page.context().setOffline(true);
  await pressButton(page, 'Like, 48 likes');
  await waitForText(page, /Try again when you’re back online/);
  await context.capture(page, 'offline');
}

export async function captureOwnRecipes(context: ScenarioContext): Promise<void> {
  const { backend, capture } = context;
  const hiddenRecipe = createPublishableRecipe({
    title: 'Warm chickpea salad',
    illustration: 'green_salad',
  });
  const privateRecipe = createPublishableRecipe({
    title: 'Sunday chana',
    illustration: 'pot_of_food',
  });
  const author = await createOnboardedMember(backend, {
    records: [hiddenRecipe, privateRecipe].map((data) => ({
      type: 'ownRecipe',
      id: data.id,
      data,
    })),
  });
  const recipeId = await publishTestRecipe(author, hiddenRecipe);
  await reportAsNewMembers(backend, { type: 'recipe', id: recipeId }, 3);

  const page = await openFeed(context, author);
  await pressButton(page, 'Share a recipe');
  await pressButton(page, /^Sunday chana/);
  await pressButton(page, 'Edit recipe');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(page, 'Save recipe');
  await waitForText(page, 'Photos are cleaned');
  await capture(page, 'share');
  const thumbnailResponse = page.waitForResponse(
    (response) => response.url().endsWith('/thumbnail') && response.ok(),
  );
  await pressButton(page, 'Share recipe');
  await waitForText(page, 'Your recipe is in the feed');
  await thumbnailResponse;
  await capture(page, 'own-recipes');
  await pressButton(page, /^Warm chickpea salad/);
  await waitForText(page, /^Some members reported/);
  await capture(page, 'under-review');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.waitForFunction(() =>
    [...document.images].some(({ src, complete }) => src.endsWith('/full') && complete),
  );
  await capture(page, 'feed-photo');

  await author.api.community.unpublish({ sourceRecipeId: privateRecipe.id });
  await pressButton(page, /^Sunday chana/);
  await waitForText(page, 'This recipe is no longer shared');
  await capture(page, 'unavailable');
}

export async function captureBlockedPeople(context: ScenarioContext): Promise<void> {
  const { capture } = context;
  const page = await openFeed(context, await createOnboardedMember(context.backend));
  await pressButton(page, 'More options for Weeknight shakshuka');
  await pressButton(page, 'Block Noor');
  await capture(page, 'block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await waitForText(page, 'Noor is blocked');

  await selectTab(page, 'Today');
  await pressButton(page, /Settings/);
  await pressButton(page, /^Blocked people/);
  await waitForText(page, /^You and these people/);
  await capture(page, 'blocked-people');
  await pressButton(page, 'Unblock Noor');
  await waitForText(page, 'You haven’t blocked anyone');
  await capture(page, 'nobody-blocked');
}

export async function captureEmailConfirmation(context: ScenarioContext): Promise<void> {
  const member = await createOnboardedMember(context.backend, { isEmailVerified: false });
  const page = await openFeed(context, member);
  await pressButton(page, 'More options for Weeknight shakshuka');
  await pressButton(page, 'Report recipe');
  await waitForText(page, 'Confirm your address');
  await context.capture(page, 'confirm-address');
  await pressButton(page, 'Back');
  await waitForText(page, 'We won’t tell Noor who reported.');
}

export async function captureLongNamesAndSuspension(context: ScenarioContext): Promise<void> {
  const { backend, capture } = context;
  const author = await createOnboardedMember(backend, {
    profile: { displayName: 'Maria-Guadalupe Wolfeschlegelstein' },
  });
  const title = 'Slow-roasted aubergine with pomegranate, whipped tahini and crispy chickpeas';
  const recipeId = await publishTestRecipe(author, createPublishableRecipe({ title }));
  await addTestComment(author, recipeId, 'It keeps for three days, and is better on the second.');
  const target = { type: 'recipe', id: recipeId } as const;
  await reportAsNewMembers(backend, target, 1, 'unsafe_advice');

  const moderatorPage = await context.openApp({ user: TEST_LOGINS.moderator });
  await pressButton(moderatorPage, /^Moderation/);
  await pressButton(moderatorPage, /^Slow-roasted/);
  await waitForText(moderatorPage, 'As reported');
  await capture(moderatorPage, 'long-case');
  await moderatorPage.close();

  const page = await context.openApp({ user: author });
  await selectTab(page, 'Connect');
  await selectTab(page, 'Community');
  await waitForText(page, title);
  await capture(page, 'long-feed');
  await pressButton(page, /^Slow-roasted/);
  await pressButton(page, /^See all and reply/);
  await page.getByLabel('Add a comment').waitFor();
  await capture(page, 'long-comments');

  const moderator = await backend.createTestUser({ role: 'moderator' });
  const decision = { action: 'suspend', reason: 'unsafe_advice' } as const;
  await moderator.api.moderation.decide({ caseId: getCaseId(target), versionCount: 1, decision });
  const suspendedPage = await openFeed(context, author);
  await waitForText(suspendedPage, 'Your account is suspended');
  await capture(suspendedPage, 'suspended-feed');
  await pressButton(suspendedPage, 'Share a recipe');
  await waitForText(suspendedPage, 'Removed');
  await capture(suspendedPage, 'removed-row');
  await pressButton(suspendedPage, /^Slow-roasted/);
  await waitForText(suspendedPage, /^A moderator found/);
  await capture(suspendedPage, 'removed');
}
