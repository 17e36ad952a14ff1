import { randomInt } from 'node:crypto';

import { FEED_PAGE_SIZE } from '@sorrel/domain';
import type { Browser, Page } from 'playwright-core';

import { getRecipes } from '../../functions/src/community/documents';
import type { TestUser } from '../support/backend';
import { createTestCoach } from '../support/coaching';
import {
  addTestComment,
  createCatalogIngredients,
  createPublishableRecipe,
  createUniqueTitle,
  listFeedTitles,
  publishTestRecipe,
  reportAsNewMembers,
} from '../support/community';
import { createOnboardedMember } from '../support/onboardedMember';
import { sharedBackend } from '../support/sharedBackend';
import { launchBrowser } from './support/launchBrowser';
import { openApp } from './support/openApp';
import { pressButton, selectTab, waitForText } from './support/pageActions';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

const createMember = (options?: Parameters<typeof createOnboardedMember>[1]) =>
  createOnboardedMember(sharedBackend, options);
const findText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

async function openFeed(user: TestUser) {
  const page = await openApp(browser, { user });
  await selectTab(page, 'Connect');
  await selectTab(page, 'Community');
  return page;
}

async function publishRecipe(author: TestUser, overrides = {}) {
  const recipe = createPublishableRecipe({ title: createUniqueTitle(), ...overrides });
  return { title: recipe.title, recipeId: await publishTestRecipe(author, recipe) };
}

test('scrolling the feed loads its next page', async () => {
  const { title } = await publishRecipe(await createMember());
  const author = await createMember();
  for (let count = 0; count < FEED_PAGE_SIZE; count++) await publishRecipe(author);
  const page = await openFeed(author);
  await findText(page, 'Stew').first().hover();

  for (let count = 0; count < 60 && !(await findText(page, title).isVisible()); count++) {
    await page.mouse.wheel(0, 300);
    await page.waitForTimeout(250);
  }

  expect(await listFeedTitles(author)).not.toContain(title);
  expect(await findText(page, title).count()).toBe(1);
});

test('the feed sorts by likes and filters by diet', async () => {
  const author = await createMember();
  const chicken = await publishRecipe(author, {
    ingredients: createCatalogIngredients({ chicken_breast: 300 }),
  });
  const vegan = await publishRecipe(author);
  // The time exceeds the counts of earlier runs on the same emulators.
  const likeCount = Date.now();
  await getRecipes(sharedBackend.firestore).doc(chicken.recipeId).update({ likeCount });
  const page = await openFeed(await createMember({ profile: { restrictions: ['vegetarian'] } }));
  const firstCard = page.getByRole('button', { name: /^More options for/ }).first();
  const waitForFirstCard = (title: string) =>
    firstCard.and(page.getByLabel(`More options for ${title}`)).waitFor();
  await waitForFirstCard(vegan.title);

  await pressButton(page, 'Newest');
  await page.getByRole('radio', { name: 'Most liked' }).click();
  await waitForFirstCard(chicken.title);

  await page.getByRole('checkbox', { name: 'Fits my diet' }).click();
  await findText(page, chicken.title).waitFor({ state: 'hidden' });
  expect(await firstCard.getAttribute('aria-label')).not.toContain(chicken.title);
});

test('a member saves, plans and logs a recipe of the feed', async () => {
  const { title } = await publishRecipe(await createMember());
  const page = await openFeed(await createMember());
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, 'Save recipe');
  await pressButton(page, 'Add to plan');
  await pressButton(page, /Nothing planned$/);
  await waitForText(page, /^Planned for/);
  await pressButton(page, /^Log$/);
  await pressButton(page, /^Log to/);
  await pressButton(page, /^Back$/);

  await selectTab(page, 'Today');
  await waitForText(page, title);
  await selectTab(page, 'Plan');
  await pressButton(page, /^Recipes$/);
  await selectTab(page, 'Saved');
  const savedRow = page.getByRole('button', { name: new RegExp(`^${title}`) });
  expect(await savedRow.filter({ visible: true }).textContent()).toContain(title);
});

test('a member deletes their own comment', async () => {
  const member = await createMember({ profile: { displayName: 'Ines' } });
  const { title, recipeId } = await publishRecipe(await createMember());
  await addTestComment(member, recipeId);
  const page = await openFeed(member);
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, /^See all and reply/);
  await pressButton(page, 'More options for the comment by Ines');
  await pressButton(page, 'Delete comment');
  await pressButton(page, /^Delete$/);

  await waitForText(page, 'No comments yet');
  expect((await member.api.community.getRecipe({ recipeId })).commentCount).toBe(0);
});

test('an author writes a recipe, shares it and stops sharing it', async () => {
  const author = await createMember();
  const title = createUniqueTitle();
  const page = await openFeed(author);
  await pressButton(page, 'Share a recipe');
  await pressButton(page, 'Write a new recipe');
  await page.getByLabel('Name', { exact: true }).fill(title);
  await pressButton(page, 'Add an ingredient');
  await page.getByLabel('Search ingredients').last().fill('onion');
  await pressButton(page, /^Onions \d/);
  await pressButton(page, /^Add$/);
  await page.getByLabel('Step 1').fill('Cook the onions slowly.');
  await pressButton(page, 'Save recipe');
  await pressButton(page, 'Share recipe');
  await waitForText(page, 'Your recipe is in the feed');
  expect(await listFeedTitles(author)).toContain(title);

  await pressButton(page, new RegExp(`^${title}.*0 likes`));
  await pressButton(page, /^More/);
  await pressButton(page, 'Stop sharing');
  await waitForText(page, 'Stop sharing this recipe?');
  await pressButton(page, 'Stop sharing');
  await waitForText(page, 'Only you can see these');
  expect(await listFeedTitles(author)).not.toContain(title);
});

test('a member reports and blocks a coach from the profile', async () => {
  const name = `Adaeze ${randomInt(100_000)}`;
  const coach = await createTestCoach(sharedBackend, { name, cuisines: ['korean'] });
  const member = await createMember();
  const page = await openApp(browser, { user: member });
  await selectTab(page, 'Connect');
  await pressButton(page, /^Cuisine$/);
  await page.getByRole('radio', { name: 'Korean' }).click();
  await pressButton(page, name);
  await pressButton(page, /^More/);
  await pressButton(page, `Report ${name}`);
  await page.getByRole('radio', { name: 'Copied or impersonating' }).click();
  await pressButton(page, 'Send report');
  await waitForText(page, 'A moderator will take a look.');
  await pressButton(page, /^More/);
  await pressButton(page, `Block ${name}`);
  await pressButton(page, /^Block$/);

  await waitForText(page, `${name} is blocked`);
  expect(await member.api.blocks.list()).toEqual([{ id: coach.uid, name }]);
});

test('a moderator suspends an author and reinstates them', async () => {
  const name = `Rex ${randomInt(100_000)}`;
  const author = await createMember({ profile: { displayName: name } });
  const { title, recipeId } = await publishRecipe(author);
  await reportAsNewMembers(sharedBackend, { type: 'recipe', id: recipeId }, 1);
  const page = await openApp(browser, { user: await createMember({ role: 'moderator' }) });
  await pressButton(page, /^Moderation/);
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, 'Remove');
  await page.getByRole('switch', { name: `Also suspend ${name}` }).click();
  await pressButton(page, 'Remove and suspend');
  await waitForText(page, `${name} is suspended`);
  expect((await author.api.accountStatus.get()).isSuspended).toBe(true);

  await selectTab(page, 'Accounts');
  await pressButton(page, `Reinstate ${name}`);
  await pressButton(page, /^Reinstate$/);
  await waitForText(page, `${name} is reinstated`);
  expect((await author.api.accountStatus.get()).isSuspended).toBe(false);
});
