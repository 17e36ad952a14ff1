import { deleteCommunityData } from '../../../functions/src/community';
import { createTestBackend, type TestBackend, type TestUser } from '../../support/backend';
import {
  addTestComment,
  createPublishableRecipe,
  listFeedTitles,
  publishTestRecipe,
  reportAsNewMembers,
} from '../../support/community';
import { exportDocument } from '../../support/dataExport';
import { createOnboardedMember } from '../../support/onboardedMember';
import { createTestPhoto, decideFirstCase } from './support';

const COLLECTION_NAMES = [
  'recipes',
  'recipeLikes',
  'recipeComments',
  'reportCases',
  'suspensions',
  'moderationDecisions',
  'photos',
];

let backend: TestBackend;
let member: TestUser;
let otherMember: TestUser;
let moderator: TestUser;
let otherRecipeId: string;

/** Every text of `member` contains "private". Their report, the third, hides `otherRecipeId`. */
beforeEach(async () => {
  backend = createTestBackend();
  [member, otherMember, moderator] = await Promise.all([
    createOnboardedMember(backend, { profile: { displayName: 'private name' } }),
    backend.createTestUser(),
    backend.createTestUser({ role: 'moderator' }),
  ]);
  const recipe = createPublishableRecipe({ title: 'private title' });
  const recipeId = await publishTestRecipe(member, recipe, await createTestPhoto());
  otherRecipeId = await publishTestRecipe(otherMember, createPublishableRecipe({ title: 'Dal' }));
  for (const { api } of [member, otherMember]) {
    await api.community.setLike({ recipeId, isLiked: true });
    await api.community.setLike({ recipeId: otherRecipeId, isLiked: true });
  }
  await addTestComment(otherMember, recipeId);
  await addTestComment(member, otherRecipeId, 'private comment');
  await otherMember.api.reports.create({
    target: { type: 'person', id: member.uid },
    reason: 'spam',
  });
  await otherMember.api.reports.create({
    target: { type: 'recipe', id: recipeId },
    reason: 'spam',
  });
  const target = { type: 'recipe', id: otherRecipeId } as const;
  await reportAsNewMembers(backend, target, 2);
  await member.api.reports.create({ target, reason: 'other', note: 'private note' });
  await otherMember.api.blocks.add({ personId: member.uid });
  await decideFirstCase(moderator, { action: 'suspend', reason: 'spam' });
});
afterEach(() => backend.close());

test('exports the posts, likes, reports and decisions of a member, and no id of another', async () => {
  const data = await exportDocument(member);
  expect(data).toMatchObject({
    publishedRecipes: [{ recipe: { title: 'private title' } }],
    comments: [{ text: 'private comment' }],
    likes: [{}, {}],
    reports: [{ targetType: 'recipe', note: 'private note' }],
    suspensions: [{ reason: 'spam' }],
    moderationDecisions: [{ action: 'account_suspended' }],
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`${otherMember.uid}|${moderator.uid}`));
});

test('deletes every id and text of a member and keeps the decision', async () => {
  await deleteCommunityData(backend, member.uid);
  const snapshots = await Promise.all(
    COLLECTION_NAMES.map((name) => backend.firestore.collection(name).get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs.map((item) => [item.id, item.data()]));
  expect(JSON.stringify(documents)).not.toMatch(new RegExp(`${member.uid}|private`));
  expect(await otherMember.api.blocks.list()).toEqual([]);
  const [decision] = (await moderator.api.moderation.listDecisions({})).items;
  expect(decision).toMatchObject({ action: 'account_suspended', subjectName: undefined });
});

test('corrects counts and review status once, however often the deletion runs', async () => {
  await deleteCommunityData(backend, member.uid);
  await deleteCommunityData(backend, member.uid);
  expect(await listFeedTitles(moderator)).toEqual(['Dal']);
  expect(await otherMember.api.community.getRecipe({ recipeId: otherRecipeId })).toMatchObject({
    likeCount: 1,
    commentCount: 0,
  });
});
