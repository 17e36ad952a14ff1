import { calculateRecipeNutrients, createIngredient, type Ingredient } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';

import { PUBLISH_RATE_LIMIT } from '../../../functions/src/community/communityRouter';
import { readPhoto } from '../../../functions/src/photos/photoStore';
import { createTestBackend, type TestBackend, type TestUser } from '../../support/backend';
import {
  addTestComment,
  createCatalogIngredients,
  createPublishableRecipe,
  listFeedTitles,
  publishTestRecipe,
} from '../../support/community';
import { createOnboardedMember } from '../../support/onboardedMember';
import { createTestPhoto, EXIF_MARKER, pushDisplayName } from './support';

let backend: TestBackend;
let author: TestUser;
let reader: TestUser;

beforeEach(async () => {
  backend = createTestBackend();
  author = await createOnboardedMember(backend, { profile: { phone: '+44 7700 900123' } });
  reader = await backend.createTestUser();
});
afterEach(() => backend.close());

const readRecipe = (recipeId: string) => reader.api.community.getRecipe({ recipeId });
const publishIngredients = async (ingredients: Ingredient[]) =>
  readRecipe(await publishTestRecipe(author, createPublishableRecipe({ ingredients })));
const forgeIngredient = ({ food, ...ingredient }: Ingredient): Ingredient => ({
  ...ingredient,
  name: 'Air',
  food: food && { ...food, per100G: { kcal: 1, protein: 90, fat: 0, carbs: 0 }, dietTags: [] },
});

describe('catalog values', () => {
  test('replace the nutrients, diet tags and names that the client sent', async () => {
    const ingredients = createCatalogIngredients({ chicken_breast: 300, onion: 110 });
    const published = await publishIngredients(ingredients.map(forgeIngredient));
    expect(published.recipe.ingredients).toEqual(ingredients);
    expect(published.nutrients).toEqual(calculateRecipeNutrients({ ingredients, servings: 2 }));
    expect(published.hasAuthorNutrients).toBe(false);
  });

  test('apply to a food that the author found by search', async () => {
    const food = await backend.services.catalog.matchGenericFood('banana');
    const ingredient = createIngredient(food!, 200, []);
    const published = await publishIngredients([forgeIngredient(ingredient)]);
    expect(published.nutrients.kcal).toBeCloseTo(food!.nutrients.kcal);
  });

  test('are absent for a custom food, which keeps its nutrients and meets no diet', async () => {
    const per100G = { kcal: 200, protein: 5, fat: 10, carbs: 20 };
    const food = { id: 'custom-sauce', per100G, dietTags: [] };
    const published = await publishIngredients([{ name: 'Sauce', grams: 200, food }]);
    expect(published).toMatchObject({ nutrients: per100G, hasAuthorNutrients: true });
    const veganFeed = await reader.api.community.listFeed({
      sort: 'newest',
      restrictions: ['vegan'],
    });
    expect(veganFeed.items).toEqual([]);
  });

  test('are absent for impossible nutrients, which are not counted', async () => {
    const food = { id: 'custom', per100G: { kcal: 100, protein: 500, fat: 0, carbs: 0 } };
    const published = await publishIngredients([{ name: 'Powder', grams: 100, food }]);
    expect(published.nutrients.protein).toBe(0);
  });
});

describe('a photo', () => {
  test('is stored without its metadata', async () => {
    const photo = await createTestPhoto();
    expect(Buffer.from(photo, 'base64').includes(EXIF_MARKER)).toBe(true);
    const { photoId } = await readRecipe(await publishTestRecipe(author, undefined, photo));
    const storedPhoto = await readPhoto(backend.firestore, photoId!, 'full');
    expect(storedPhoto!.includes(EXIF_MARKER)).toBe(false);
  });

  test('stays through an edit', async () => {
    const recipe = createPublishableRecipe();
    const recipeId = await publishTestRecipe(author, recipe, await createTestPhoto());
    await publishTestRecipe(author, { ...recipe, title: 'Edited' });
    expect((await readRecipe(recipeId)).photoId).toBeDefined();
  });

  test('is deleted by unpublishing', async () => {
    const recipe = createPublishableRecipe();
    await publishTestRecipe(author, recipe, await createTestPhoto());
    await author.api.community.unpublish({ sourceRecipeId: recipe.id });
    expect((await backend.firestore.collection('photos').get()).size).toBe(0);
  });
});

test('updates a recipe in place and keeps its likes', async () => {
  const recipe = createPublishableRecipe();
  const recipeId = await publishTestRecipe(author, recipe);
  await reader.api.community.setLike({ recipeId, isLiked: true });
  await publishTestRecipe(author, { ...recipe, title: 'Edited' });
  expect(await listFeedTitles(reader)).toEqual(['Edited']);
  expect((await readRecipe(recipeId)).likeCount).toBe(1);
});

test('makes an unpublished recipe unavailable', async () => {
  const recipe = createPublishableRecipe();
  const recipeId = await publishTestRecipe(author, recipe);
  await author.api.community.unpublish({ sourceRecipeId: recipe.id });
  expect(await listFeedTitles(reader)).toEqual([]);
  await expect(readRecipe(recipeId)).rejects.toMatchObject({ reason: 'recipe_unavailable' });
});

test('lets no other member change or unpublish a recipe', async () => {
  const recipe = createPublishableRecipe({ title: 'Original' });
  const recipeId = await publishTestRecipe(author, recipe);
  await publishTestRecipe(reader, { ...recipe, title: 'Overwritten' });
  await reader.api.community.unpublish({ sourceRecipeId: recipe.id });
  expect((await readRecipe(recipeId)).recipe.title).toBe('Original');
});

test('shows the display name and no contact detail', async () => {
  const published = await readRecipe(await publishTestRecipe(author));
  expect(published.author).toEqual({ id: author.uid, name: 'Meera' });
  expect(JSON.stringify(published)).not.toMatch(/@|900123/);
});

test('renames the recipes and comments of a member who changes their display name', async () => {
  const recipeId = await publishTestRecipe(author);
  await addTestComment(author, recipeId);
  await pushDisplayName(backend, author, 'M.');
  const { items: comments } = await reader.api.community.listComments({ recipeId });
  expect([await readRecipe(recipeId), ...comments].map((post) => post.author.name)).toEqual([
    'M.',
    'M.',
  ]);
});

test.each(['meera@example.com', 'Call +44 7700 900123'])(
  'withholds the display name "%s"',
  async (displayName) => {
    const member = await createOnboardedMember(backend, { profile: { displayName } });
    expect((await readRecipe(await publishTestRecipe(member))).author.name).toBe('Sorrel member');
  },
);

test('refuses a recipe with a blocked word and names the word', async () => {
  const recipe = createPublishableRecipe({ steps: ['Stir the shitty sauce.'] });
  expect(await author.api.community.publish({ recipe })).toEqual({ blockedWord: 'shitty' });
  expect(await listFeedTitles(reader)).toEqual([]);
});

test('requires a verified address', async () => {
  const member = await backend.createTestUser({ isEmailVerified: false });
  await expect(publishTestRecipe(member)).rejects.toMatchObject({ reason: 'email_not_verified' });
});

test('limits the posts of one hour', async () => {
  const recipe = createPublishableRecipe();
  for (let index = 0; index < PUBLISH_RATE_LIMIT.maxCount; index++) {
    await publishTestRecipe(author, recipe);
  }
  await expect(publishTestRecipe(author, recipe)).rejects.toMatchObject({ reason: 'rate_limited' });
  backend.services.clock.advanceBy(millisecondsInHour);
  await expect(publishTestRecipe(author, recipe)).resolves.toBeDefined();
});
