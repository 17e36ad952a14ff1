import { type OwnRecipe, ownRecipeSchema, RECIPE_LIMITS, selectIllustration } from '@sorrel/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

type SourceRecipe = Pick<OwnRecipe, 'title' | 'illustration' | 'sideIds'>;

const DEFAULT_SERVINGS = 2;
const { shape } = ownRecipeSchema;

export const recipeFormSchema = ownRecipeSchema
  .pick({ title: true, servings: true, ingredients: true, slots: true })
  .extend({
    minutes: shape.minutes.unwrap().nullable(),
    cuisine: z.union([shape.cuisine.unwrap(), z.literal('none')]),
    storage: z.union([shape.storage.unwrap(), z.literal('none')]),
    /** Objects, because `useFieldArray` needs them. A blank step is dropped on saving. */
    steps: z
      .array(z.object({ text: z.string().trim().max(RECIPE_LIMITS.stepLength) }))
      .max(RECIPE_LIMITS.stepCount),
    photoFileName: shape.photoFileName.unwrap().nullable(),
    /** A picked photo that has not been stored yet. */
    newPhotoUri: z.string().nullable(),
  });

export type RecipeFormValues = z.infer<typeof recipeFormSchema>;
export type RecipeFormControl = Control<RecipeFormValues>;

export function createFormValues(recipe: Partial<OwnRecipe> = {}): RecipeFormValues {
  return {
    title: recipe.title ?? '',
    servings: recipe.servings ?? DEFAULT_SERVINGS,
    minutes: recipe.minutes ?? null,
    ingredients: recipe.ingredients ?? [],
    steps: (recipe.steps?.length ? recipe.steps : ['']).map((text) => ({ text })),
    slots: recipe.slots ?? ['lunch', 'dinner'],
    cuisine: recipe.cuisine ?? 'none',
    storage: recipe.storage ?? 'none',
    photoFileName: recipe.photoFileName ?? null,
    newPhotoUri: null,
  };
}

/** The cooked weight of `source` is not carried over, because edited ingredients invalidate it. */
export function convertFormToRecipe(
  values: RecipeFormValues,
  id: string,
  source: SourceRecipe | undefined,
): OwnRecipe {
  return {
    id,
    title: values.title,
    servings: values.servings,
    ingredients: values.ingredients,
    slots: values.slots,
    steps: values.steps.map(({ text }) => text).filter((text) => text !== ''),
    minutes: values.minutes ?? undefined,
    cuisine: values.cuisine === 'none' ? undefined : values.cuisine,
    storage: values.storage === 'none' ? undefined : values.storage,
    photoFileName: values.photoFileName ?? undefined,
    illustration: selectRecipeIllustration(values.title, source),
    sideIds: source?.sideIds,
  };
}

/** The illustration follows the title, so that lists show the one of the recipe's page. */
function selectRecipeIllustration(title: string, source?: SourceRecipe): string | undefined {
  if (title === source?.title && source.illustration) return source.illustration;
  return selectIllustration(title) ?? source?.illustration;
}
