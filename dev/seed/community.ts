import { type Recipe, recipeSchema, reportReasonSchema, toLocalDate } from '@sorrel/domain';
import { millisecondsInHour } from 'date-fns/constants';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { v5 as createNameUuid } from 'uuid';
import { parse } from 'yaml';
import { z } from 'zod';

import {
  ingredientGramsSchema,
  loadIngredients,
  resolveIngredients,
} from '../../functions/catalog/ingredients/loadIngredients';
import { addComment } from '../../functions/src/community/comments';
import { getPublishedRecipeId, getRecipes } from '../../functions/src/community/documents';
import { publishRecipe } from '../../functions/src/community/publishRecipe';
import type { ServerContext } from '../../functions/src/context';
import { fileReport } from '../../functions/src/moderation/fileReport';
import { ensureAccount } from './accounts';
import { createContextAt } from './createContextAt';
import { createProfileRecords, createSampleProfile, saveMemberRecords } from './sampleMember';
import { TEST_LOGINS } from './testLogins';

const SAMPLE_NAMES = ['Noor', 'Tomás', 'Ama', 'Yuki', 'Min-jun', 'Dealz4U'] as const;
const POST_INTERVAL_MS = 14 * millisecondsInHour;

const uidSchema = z
  .enum([...SAMPLE_NAMES, 'member'])
  .transform((name) => (name === 'member' ? TEST_LOGINS.member.uid : getSampleUid(name)));

const samplePostSchema = recipeSchema.omit({ id: true }).extend({
  ingredients: ingredientGramsSchema,
  author: uidSchema,
  likeCount: z.int(),
  comments: z.array(z.tuple([uidSchema, z.string()])).default([]),
  reportedCommentIndex: z.int().optional(),
  reports: z.array(z.tuple([uidSchema, reportReasonSchema, z.string().optional()])).default([]),
});
type SamplePost = z.infer<typeof samplePostSchema>;

function getSampleUid(name: (typeof SAMPLE_NAMES)[number]): string {
  return `demo-cook-${SAMPLE_NAMES.indexOf(name)}`;
}

function createStableId(name: string): string {
  return createNameUuid(name, createNameUuid.URL);
}

async function seedAuthors(context: ServerContext): Promise<void> {
  const currentDate = toLocalDate(context.services.clock.now());
  await Promise.all(
    SAMPLE_NAMES.map(async (displayName) => {
      const uid = getSampleUid(displayName);
      await ensureAccount(context.auth, { uid, email: `${uid}@example.com`, role: 'member' });
      const profile = createSampleProfile(currentDate, { displayName });
      await saveMemberRecords(context, uid, createProfileRecords(profile, currentDate));
    }),
  );
}

/** Runs the real procedures' logic with a clock that starts at `publishedAt`. */
async function seedPost(
  context: ServerContext,
  post: SamplePost,
  recipe: Recipe,
  publishedAt: number,
): Promise<void> {
  let pastContext = createContextAt(context, publishedAt);
  const recipeId = getPublishedRecipeId(post.author, recipe.id);
  await saveMemberRecords(pastContext, post.author, [
    { type: 'ownRecipe', id: recipe.id, data: recipe },
  ]);
  await publishRecipe(pastContext, post.author, { recipe });
  await getRecipes(context.firestore).doc(recipeId).update({ likeCount: post.likeCount });

  for (const [index, [authorId, text]] of post.comments.entries()) {
    pastContext = createContextAt(context, publishedAt + (index + 1) * millisecondsInHour);
    const commentId = createStableId(text);
    await addComment(pastContext, authorId, { commentId, recipeId, text });
    if (index === post.reportedCommentIndex) {
      await fileReport(
        pastContext,
        post.author,
        { type: 'comment', id: commentId },
        { reason: 'spam' },
      );
    }
  }
  for (const [reporterId, reason, note] of post.reports) {
    await fileReport(pastContext, reporterId, { type: 'recipe', id: recipeId }, { reason, note });
  }
}

export async function seedCommunity(context: ServerContext): Promise<void> {
  const seededPosts = getRecipes(context.firestore).where('authorId', '==', getSampleUid('Noor'));
  if (!(await seededPosts.limit(1).get()).empty) return;
  await seedAuthors(context);
  const text = readFileSync(path.join(__dirname, 'sampleRecipes.yaml'), 'utf8');
  const ingredientTable = loadIngredients();
  const now = context.services.clock.now();
  for (const [index, post] of z.array(samplePostSchema).parse(parse(text)).entries()) {
    const recipe = recipeSchema.parse({
      ...post,
      id: createStableId(post.title),
      ingredients: resolveIngredients(post.ingredients, ingredientTable),
    });
    await seedPost(context, post, recipe, now - (index + 1) * POST_INTERVAL_MS);
  }
}
