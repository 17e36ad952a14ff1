import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type OwnRecipe, type Recipe, RECIPE_LIMITS } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  FormNumberField,
  FormTextField,
  playImpactHaptic,
  Row,
  Screen,
  useDiscardGuard,
  useToast,
} from '@/components';
import { useServices } from '@/services/ServicesContext';

import { IngredientFields } from '../editor/IngredientFields';
import { PhotoField } from '../editor/PhotoField';
import { PlanningFields } from '../editor/PlanningFields';
import {
  convertFormToRecipe,
  createFormValues,
  recipeFormSchema,
  type RecipeFormValues,
} from '../editor/recipeForm';
import { StepFields } from '../editor/StepFields';
import { useOwnRecipeActions } from '../hooks/useOwnRecipeActions';

type RecipeEditorParams = {
  /** The member's recipe to edit. */
  recipe?: OwnRecipe;
  /** The content that a new recipe starts with. */
  template?: Recipe;
  /** Saving a new recipe then leads to the screen that shares it. */
  isForSharing?: boolean;
};

export function RecipeEditorScreen({
  route,
}: StaticScreenProps<RecipeEditorParams | undefined>): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { crashReporter } = useServices();
  const { saveRecipe } = useOwnRecipeActions();
  const { recipe, template, isForSharing } = route.params ?? {};
  const [recipeId] = useState(() => recipe?.id ?? createUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recipeFormSchema),
    // A photo file belongs to one recipe, so a copy starts without it.
    defaultValues: createFormValues(recipe ?? { ...template, photoFileName: undefined }),
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  async function submitRecipe(values: RecipeFormValues): Promise<void> {
    const nextRecipe = convertFormToRecipe(values, recipeId, recipe ?? template);
    try {
      await saveRecipe(nextRecipe, values.newPhotoUri ?? undefined);
    } catch (error) {
      crashReporter.recordError(error);
      showToast({ message: t('editor.saveFailed') });
      return;
    }
    playImpactHaptic();
    showToast({ message: t('editor.saved') });
    allowRemoval();
    if (recipe) navigation.goBack();
    else if (isForSharing) navigation.dispatch(StackActions.replace('ShareRecipe', { recipeId }));
    else navigation.dispatch(StackActions.replace('Recipe', { recipe: nextRecipe }));
  }

  return (
    <Screen
      title={t(recipe ? 'editor.editTitle' : 'editor.newTitle')}
      footer={
        <Button
          label={t('editor.save')}
          onPress={handleSubmit(submitRecipe, () => showToast({ message: t('editor.incomplete') }))}
        />
      }
    >
      <PhotoField control={control} />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.name')}
        errorMessage={t('editor.nameError')}
        maxLength={RECIPE_LIMITS.titleLength}
      />
      <Row align="flex-start" gap="md">
        <FormNumberField
          control={control}
          name="servings"
          label={t('editor.servings')}
          isInteger
          limits={{ min: 1, max: RECIPE_LIMITS.servings }}
          style={styles.fill}
        />
        <FormNumberField
          control={control}
          name="minutes"
          label={t('editor.minutes')}
          suffix={t('common:units.min')}
          isInteger
          limits={{ min: 1, max: RECIPE_LIMITS.minutes }}
          style={styles.fill}
        />
      </Row>
      <IngredientFields control={control} />
      <StepFields control={control} />
      <PlanningFields control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
