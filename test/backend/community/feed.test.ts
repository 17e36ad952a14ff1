import { FEED_PAGE_SIZE, type FeedFilter, RESTRICTIONS } from '@sorrel/domain';
import { randomUUID } from 'node:crypto';

import { indexes } from '../../../firestore.indexes.json';
import { blockMember } from '../../../functions/src/blocks/blockList';
import { publishRecipe } from '../../../functions/src/community/publishRecipe';
import type { TestBackend, TestUser } from '../../support/backend';
import {
  addTestComment,
  createCatalogIngredients,
  createPublishableRecipe,
  listFeedTitles,
  publishTestRecipe,
} from '../../support/community';
import { createCommunityFixture } from './support';

let backend: TestBackend;
let author: TestUser;
let reader: TestUser;
let recipeId: string;

beforeEach(async () => {
  ({ backend, author, reader, recipeId } = await createCommunityFixture());
});
afterEach(() => backend.close());

const readRecipe = () => reader.api.community.getRecipe({ recipeId });
const listCommentTexts = async (member: TestUser) =>
  (await member.api.community.listComments({ recipeId })).items.map(({ text }) => text);

describe('the feed', () => {
  test.each<[FeedFilter, string[]]>([
    [{ sort: 'newest' }, ['Chicken', 'Chickpeas']],
    [{ sort: 'most_liked' }, ['Chickpeas', 'Chicken']],
    [{ sort: 'newest', cuisine: 'indian' }, ['Chicken']],
    [{ sort: 'newest', restrictions: ['vegan', 'gluten_free'] }, ['Chickpeas']],
    [{ sort: 'newest', cuisine: 'indian', restrictions: ['vegetarian'] }, []],
  ])('applies %j', async (filter, expectedTitles) => {
    const ingredients = createCatalogIngredients({ chicken_breast: 300 });
    const chicken = createPublishableRecipe({ title: 'Chicken', cuisine: 'indian', ingredients });
    await publishTestRecipe(author, chicken);
    await reader.api.community.setLike({ recipeId, isLiked: true });
    const { items } = await reader.api.community.listFeed(filter);
    expect(items.map(({ recipe }) => recipe.title)).toEqual(expectedTitles);
  });

  test('pages through recipes with equal like counts, each once', async () => {
    for (let index = 0; index < FEED_PAGE_SIZE; index++) {
      await publishRecipe(backend, author.uid, { recipe: createPublishableRecipe() });
    }
    const firstPage = await reader.api.community.listFeed({ sort: 'most_liked' });
    const cursor = firstPage.nextCursor!;
    const lastPage = await reader.api.community.listFeed({ sort: 'most_liked', cursor });
    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(new Set(ids).size).toBe(FEED_PAGE_SIZE + 1);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('has an index for each restriction in each order', () => {
    const indexNames = indexes.map(({ fields }) => fields.map((field) => field.fieldPath).join());
    const expectedNames = RESTRICTIONS.flatMap((restriction) => [
      `suitability.${restriction},publishedAt`,
      `suitability.${restriction},likeCount`,
    ]);
    expect(indexNames).toEqual(expect.arrayContaining(expectedNames));
  });
});

describe('likes', () => {
  test('count fifty concurrent members as fifty', async () => {
    const members = await Promise.all(Array.from({ length: 50 }, () => backend.createTestUser()));
    await Promise.all(members.map(({ api }) => api.community.setLike({ recipeId, isLiked: true })));
    expect(await readRecipe()).toMatchObject({ likeCount: 50, isLiked: false });
  }, 120_000);

  test('count one member once', async () => {
    await Promise.all([1, 2].map(() => reader.api.community.setLike({ recipeId, isLiked: true })));
    expect(await readRecipe()).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test('are withdrawn once', async () => {
    for (const isLiked of [true, false, false]) {
      await reader.api.community.setLike({ recipeId, isLiked });
    }
    expect(await readRecipe()).toMatchObject({ likeCount: 0, isLiked: false });
  });
});

describe('a comment', () => {
  test('is stored and announced once when its request is repeated', async () => {
    const draft = { recipeId, commentId: randomUUID(), text: '  Lovely  ' };
    await reader.api.community.addComment(draft);
    await reader.api.community.addComment(draft);
    expect(await listCommentTexts(author)).toEqual(['Lovely']);
    expect((await readRecipe()).commentCount).toBe(1);
    expect((await author.api.notices.list({})).items).toHaveLength(1);
  });

  test('is refused with a blocked word', async () => {
    const draft = { recipeId, commentId: randomUUID(), text: 'Tastes like shit' };
    expect(await reader.api.community.addComment(draft)).toEqual({ blockedWord: 'shit' });
    expect(await listCommentTexts(author)).toEqual([]);
  });

  test('is deleted by its author, with its count and its notice', async () => {
    const commentId = await addTestComment(reader, recipeId);
    await reader.api.community.deleteComment({ commentId });
    await reader.api.community.deleteComment({ commentId });
    expect((await readRecipe()).commentCount).toBe(0);
    expect((await author.api.notices.list({})).items).toEqual([]);
  });

  test('is neither deleted nor replaced by another member', async () => {
    const commentId = await addTestComment(reader, recipeId, 'Mine');
    const refusal = { reason: 'not_author' };
    await expect(author.api.community.deleteComment({ commentId })).rejects.toMatchObject(refusal);
    await expect(
      author.api.community.addComment({ recipeId, commentId, text: 'Replaced' }),
    ).rejects.toMatchObject(refusal);
    expect(await listCommentTexts(reader)).toEqual(['Mine']);
  });
});

describe('a block', () => {
  test('hides recipes in both directions until it is removed', async () => {
    await publishTestRecipe(reader, createPublishableRecipe({ title: 'Dal' }));
    await reader.api.blocks.add({ personId: author.uid });
    expect(await listFeedTitles(reader)).toEqual(['Dal']);
    expect(await listFeedTitles(author)).toEqual(['Chickpeas']);
    await reader.api.blocks.remove({ personId: author.uid });
    expect(await listFeedTitles(reader)).toEqual(['Dal', 'Chickpeas']);
  });

  test('hides existing comments and refuses new ones', async () => {
    await addTestComment(reader, recipeId);
    await author.api.blocks.add({ personId: reader.uid });
    expect(await listCommentTexts(author)).toEqual([]);
    await expect(addTestComment(reader, recipeId)).rejects.toMatchObject({
      reason: 'recipe_unavailable',
    });
  });

  test.each(['reader', 'commenter'])(
    'by the %s is left out of the comment count',
    async (blocker) => {
      const commenter = await backend.createTestUser();
      await addTestComment(commenter, recipeId);
      await addTestComment(author, recipeId);
      if (blocker === 'reader') await reader.api.blocks.add({ personId: commenter.uid });
      else await commenter.api.blocks.add({ personId: reader.uid });
      expect((await readRecipe()).commentCount).toBe(1);
    },
  );

  test('is left out of the comment count with more blocks than one query holds', async () => {
    await addTestComment(reader, recipeId);
    for (let index = 0; index < 30; index++) {
      await blockMember(backend.firestore, author.uid, `member-${index}`);
    }
    await author.api.blocks.add({ personId: reader.uid });
    expect((await author.api.community.getRecipe({ recipeId })).commentCount).toBe(0);
  });

  test('is listed once, by display name', async () => {
    await reader.api.blocks.add({ personId: author.uid });
    await reader.api.blocks.add({ personId: author.uid });
    expect(await reader.api.blocks.list()).toEqual([{ id: author.uid, name: 'Noor' }]);
  });

  test('needs another existing account', async () => {
    const blockPerson = (personId: string) => reader.api.blocks.add({ personId });
    await expect(blockPerson(reader.uid)).rejects.toMatchObject({ reason: 'own_account' });
    await expect(blockPerson('unknown')).rejects.toMatchObject({ reason: 'not_found' });
  });
});
