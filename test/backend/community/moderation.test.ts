import type { Recipe, ReportTarget } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { readPhoto } from '../../../functions/src/photos/photoStore';
import type { TestBackend, TestUser } from '../../support/backend';
import { buyPaidPlan, createTestCoach } from '../../support/coaching';
import {
  addTestComment,
  listFeedTitles,
  publishTestRecipe,
  reportAsNewMembers,
} from '../../support/community';
import { createCommunityFixture, createTestPhoto, decideFirstCase } from './support';

let backend: TestBackend;
let author: TestUser;
let reader: TestUser;
let moderator: TestUser;
let recipe: Recipe;
let recipeId: string;
let target: ReportTarget;

beforeEach(async () => {
  ({ backend, author, reader, recipe, recipeId } = await createCommunityFixture());
  moderator = await backend.createTestUser({ role: 'moderator' });
  target = { type: 'recipe', id: recipeId };
});
afterEach(() => backend.close());

const listCases = async () => (await moderator.api.moderation.listCases({})).items;
const listActions = async () =>
  (await moderator.api.moderation.listDecisions({})).items.map(({ action }) => action);
const listNoticeTitles = async (member: TestUser) =>
  (await member.api.notices.list({})).items.map(({ content }) => content.title);

describe('the report threshold', () => {
  test('is not reached by one account that reports three times', async () => {
    for (const reason of ['spam', 'copied', 'other'] as const) {
      await reader.api.reports.create({ target, reason });
    }
    expect(await listFeedTitles(reader)).toEqual(['Chickpeas']);
    expect(await listCases()).toMatchObject([{ reports: [{ reason: 'spam' }], isHidden: false }]);
  });

  test('is not reached by two accounts and the author', async () => {
    await reportAsNewMembers(backend, target, 2);
    await expect(author.api.reports.create({ target, reason: 'spam' })).rejects.toMatchObject({
      reason: 'own_account',
    });
    expect(await listFeedTitles(reader)).toEqual(['Chickpeas']);
  });

  test('is reached by three concurrent accounts, and then only the author sees the recipe', async () => {
    await Promise.all([1, 2, 3].map(() => reportAsNewMembers(backend, target, 1)));
    expect(await listFeedTitles(reader)).toEqual([]);
    await expect(reader.api.community.getRecipe({ recipeId })).rejects.toMatchObject({
      reason: 'recipe_unavailable',
    });
    expect((await author.api.community.getRecipe({ recipeId })).moderationStatus).toBe(
      'under_review',
    );
    expect(await listCases()).toMatchObject([{ isHidden: true, subject: { name: 'Noor' } }]);
  });
});

describe('a recipe under review', () => {
  let reporters: TestUser[];
  beforeEach(async () => {
    reporters = await reportAsNewMembers(backend, target, 3);
  });

  test('stays hidden when it is edited, unpublished and published again', async () => {
    await publishTestRecipe(author, { ...recipe, title: 'Edited' });
    await author.api.community.unpublish({ sourceRecipeId: recipe.id });
    await publishTestRecipe(author, { ...recipe, title: 'Again' });
    expect(await listFeedTitles(reader)).toEqual([]);
  });

  test('tells an author who publishes it again that it is still under review', async () => {
    await author.api.community.unpublish({ sourceRecipeId: recipe.id });
    expect(await author.api.community.publish({ recipe })).toEqual({
      post: { id: recipeId, moderationStatus: 'under_review' },
    });
  });

  test('cannot be published as a copy', async () => {
    const copy = { ...recipe, id: randomUUID(), title: 'Another name' };
    await expect(publishTestRecipe(author, copy)).rejects.toMatchObject({
      reason: 'recipe_under_review',
    });
  });

  test('is shown to the moderator as it was reported and as it is now', async () => {
    await publishTestRecipe(author, { ...recipe, title: 'Edited' });
    const [reportCase] = await listCases();
    expect(await moderator.api.moderation.getCase({ caseId: reportCase!.id })).toMatchObject({
      versions: [{ title: 'Chickpeas' }],
      editedContent: { title: 'Edited' },
    });
  });

  test('is restored by a dismissal, which the same reports cannot undo', async () => {
    await decideFirstCase(moderator, { action: 'dismiss' });
    for (const { api } of reporters) await api.reports.create({ target, reason: 'spam' });
    expect(await listFeedTitles(reader)).toEqual(['Chickpeas']);
    expect(await listCases()).toEqual([]);
    expect(await listActions()).toEqual(['recipe_dismissed']);
  });

  test('can be reported again when it changes after a dismissal', async () => {
    await decideFirstCase(moderator, { action: 'dismiss' });
    await publishTestRecipe(author, { ...recipe, title: 'Edited' });
    for (const { api } of reporters) await api.reports.create({ target, reason: 'spam' });
    expect(await listFeedTitles(reader)).toEqual([]);
  });

  test('is removed for good, and its author is told', async () => {
    await decideFirstCase(moderator, { action: 'remove', reason: 'spam' });
    expect(await listNoticeTitles(author)).toContain('A moderator removed your recipe');
    expect(await author.api.community.listOwnRecipes()).toMatchObject([
      { moderationStatus: 'removed' },
    ]);
    await expect(publishTestRecipe(author, recipe)).rejects.toMatchObject({
      reason: 'recipe_removed',
    });
  });

  test('is decided once by two concurrent moderators', async () => {
    const [reportCase] = await listCases();
    const request = { caseId: reportCase!.id, versionCount: 1 };
    const results = await Promise.allSettled([
      moderator.api.moderation.decide({ ...request, decision: { action: 'dismiss' } }),
      moderator.api.moderation.decide({
        ...request,
        decision: { action: 'remove', reason: 'spam' },
      }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await listActions()).toHaveLength(1);
  });

  test('is not decided without a version that was reported meanwhile', async () => {
    const [reportCase] = await listCases();
    await publishTestRecipe(author, { ...recipe, title: 'Edited' });
    await reader.api.reports.create({ target, reason: 'other' });
    const request = { caseId: reportCase!.id, versionCount: 1 };
    await expect(
      moderator.api.moderation.decide({ ...request, decision: { action: 'dismiss' } }),
    ).rejects.toMatchObject({ reason: 'case_changed' });
  });
});

test('keeps a reported photo until the decision, although the author removes it', async () => {
  await publishTestRecipe(author, recipe, await createTestPhoto());
  await reader.api.reports.create({ target, reason: 'inappropriate' });
  await publishTestRecipe(author, recipe, null);
  const photoId = (await listCases())[0]!.versions[0]!.photoId!;
  expect(await readPhoto(backend.firestore, photoId, 'full')).toBeDefined();
  await decideFirstCase(moderator, { action: 'dismiss' });
  expect(await readPhoto(backend.firestore, photoId, 'full')).toBeUndefined();
});

test('removes a reported comment and corrects the count', async () => {
  const commentId = await addTestComment(reader, recipeId, 'Buy my pills');
  await author.api.reports.create({ target: { type: 'comment', id: commentId }, reason: 'spam' });
  expect(await listCases()).toMatchObject([{ versions: [{ paragraphs: ['Buy my pills'] }] }]);
  await decideFirstCase(moderator, { action: 'remove', reason: 'spam' });
  expect((await author.api.community.getRecipe({ recipeId })).commentCount).toBe(0);
  expect(await listNoticeTitles(reader)).toEqual(['A moderator removed your comment']);
});

test('shows the latest comments of a reported person, the newest first', async () => {
  await addTestComment(author, recipeId, 'First');
  backend.services.clock.advanceBy(1);
  await addTestComment(author, recipeId, 'Second');
  await reader.api.reports.create({ target: { type: 'person', id: author.uid }, reason: 'spam' });
  expect((await listCases())[0]?.versions).toMatchObject([
    { title: 'Noor', paragraphs: ['Commented: “Second”', 'Commented: “First”'] },
  ]);
});

test('removes a chat message, which only a participant can report', async () => {
  const coach = await createTestCoach(backend);
  const threadId = await buyPaidPlan(backend, reader, coach);
  const { id } = await coach.api.chat.send({
    threadId,
    messageId: randomUUID(),
    text: 'Eat nothing',
  });
  const report = { target: { type: 'message', id, threadId }, reason: 'unsafe_advice' } as const;
  await expect(author.api.reports.create(report)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await reader.api.reports.create(report);
  await decideFirstCase(moderator, { action: 'remove', reason: 'unsafe_advice' });
  const chat = await reader.api.chat.poll({ threadId });
  expect(JSON.stringify(chat)).not.toContain('Eat nothing');
  expect(chat.thread.removedMessageIds).toEqual([id]);
});

describe('a suspension', () => {
  const suspendPerson = async (uid: string) => {
    await reader.api.reports.create({ target: { type: 'person', id: uid }, reason: 'harassment' });
    await decideFirstCase(moderator, { action: 'suspend', reason: 'harassment' });
  };

  test('stops posts', async () => {
    await suspendPerson(author.uid);
    await expect(publishTestRecipe(author)).rejects.toMatchObject({ reason: 'account_suspended' });
  });

  test('hides recipes', async () => {
    await suspendPerson(author.uid);
    expect(await listFeedTitles(reader)).toEqual([]);
  });

  test('is undone by a reinstatement, and both are logged', async () => {
    await suspendPerson(author.uid);
    await moderator.api.moderation.reinstate({ personId: author.uid });
    await expect(addTestComment(author, recipeId)).resolves.toBeDefined();
    expect(await listFeedTitles(reader)).toEqual(['Chickpeas']);
    expect(await listActions()).toEqual(['account_reinstated', 'account_suspended']);
  });

  test('takes a coach out of the directory', async () => {
    await suspendPerson((await createTestCoach(backend)).uid);
    expect((await reader.api.coaches.list({})).items).toEqual([]);
  });

  test('does not apply to a moderator', async () => {
    const otherModerator = await backend.createTestUser({ role: 'moderator' });
    await expect(suspendPerson(otherModerator.uid)).rejects.toMatchObject({
      reason: 'subject_is_moderator',
    });
  });
});

test('lets no moderator decide a case about themselves', async () => {
  await reportAsNewMembers(backend, { type: 'person', id: moderator.uid }, 1);
  await expect(decideFirstCase(moderator, { action: 'dismiss' })).rejects.toMatchObject({
    reason: 'own_case',
  });
});
