import {
  createMealPlan,
  findTargetPeriod,
  generateMealPlan,
  type OwnRecipe,
  toLocalDate,
} from '@sorrel/domain';

import {
  loadIngredients,
  resolveIngredients,
} from '../../functions/catalog/ingredients/loadIngredients';
import { loadStarterRecipes } from '../../functions/catalog/recipes/loadStarterRecipes';
import type { ServerContext } from '../../functions/src/context';
import { readMemberProfile, readMemberRecords } from '../../functions/src/sync';
import { SEED_UPDATED_AT } from './diary';
import { saveMemberRecords } from './sampleMember';
import { TEST_LOGINS } from './testLogins';

const PLAN_SEED = 7;

function createSampleRecipe(): OwnRecipe {
  return {
    id: 'demo-chickpea-skillet',
    title: 'Lemony chickpea skillet',
    cuisine: 'mediterranean',
    illustration: 'shallow_pan_of_food',
    servings: 2,
    minutes: 20,
    slots: ['lunch', 'dinner'],
    storage: 'fridge',
    ingredients: resolveIngredients(
      { chickpeas: 480, spinach: 200, onion: 110, garlic: 9, feta: 80, oil: 12, lemon_juice: 30 },
      loadIngredients(),
    ),
    steps: [
      'Soften the sliced onion in the oil for 6 minutes, then stir in the chopped garlic.',
      'Add the drained chickpeas and fry for 5 minutes, until they start to colour.',
      'Wilt the spinach in the pan, add the lemon juice and crumble the feta on top.',
    ],
  };
}

/** Gives the demo member a recipe of their own and a plan for the current week. */
export async function seedPlans(context: ServerContext): Promise<void> {
  const { uid } = TEST_LOGINS.member;
  const currentDate = toLocalDate(context.services.clock.now());
  const profile = await readMemberProfile(context.firestore, uid);
  const periods = await readMemberRecords(context.firestore, uid, 'targetPeriod');
  const targets = findTargetPeriod(
    periods.map(({ data }) => data),
    currentDate,
  );
  if (!profile || !targets) throw new Error(`uid "${uid}" must have a profile and targets`);

  const recipe = createSampleRecipe();
  const plan = generateMealPlan(
    createMealPlan(currentDate),
    {
      ...profile,
      targets,
      recipes: [recipe, ...loadStarterRecipes()],
      favoriteRecipeIds: [recipe.id],
    },
    { seed: PLAN_SEED },
  );
  await saveMemberRecords(
    context,
    uid,
    [
      { type: 'ownRecipe', id: recipe.id, data: recipe },
      { type: 'mealPlan', id: plan.date, data: plan },
    ],
    SEED_UPDATED_AT,
  );
}
