import { calculateRecipeNutrients, type Ingredient, RECIPE_LIMITS } from '@sorrel/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  NutrientTiles,
  SectionLabel,
  Sheet,
  Text,
  useAnnouncement,
} from '@/components';
import { formatGrams, formatKcal } from '@/locales/format';

import { IngredientSearch } from './IngredientSearch';
import { IngredientSheet } from './IngredientSheet';
import type { RecipeFormControl } from './recipeForm';

function formatDetails(ingredient: Ingredient): string {
  const { kcal } = calculateRecipeNutrients({ ingredients: [ingredient], servings: 1 });
  return [formatGrams(ingredient.grams), ingredient.food && formatKcal(kcal)]
    .filter(Boolean)
    .join(' · ');
}

/** The ingredient list with the live nutrients of one serving. */
export function IngredientFields({ control }: { control: RecipeFormControl }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { field, fieldState } = useController({ control, name: 'ingredients' });
  const servings = useWatch({ control, name: 'servings' });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number>();
  const ingredients = field.value;
  const hasNutrients = servings >= 1 && ingredients.length > 0;
  useAnnouncement(fieldState.error && t('editor.ingredientsError'));

  function addIngredient(ingredient: Ingredient): void {
    setIsSearchOpen(false);
    field.onChange([...ingredients, ingredient]);
  }

  return (
    <>
      <SectionLabel title={t('detail.ingredients')} />
      <Text variant="supporting" color={fieldState.error ? 'danger' : 'textSecondary'}>
        {t(fieldState.error ? 'editor.ingredientsError' : 'editor.ingredientHint')}
      </Text>
      {ingredients.length > 0 && (
        <ListGroup>
          {ingredients.map((ingredient, index) => (
            <ListRow
              key={index}
              title={ingredient.name}
              subtitle={formatDetails(ingredient)}
              accessory={
                !ingredient.food && <Badge tone="neutral" label={t('detail.notCounted')} />
              }
              onPress={() => setEditedIndex(index)}
              trailing={
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('library.remove', { name: ingredient.name })}
                  onPress={() =>
                    field.onChange(ingredients.filter((_, otherIndex) => otherIndex !== index))
                  }
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {ingredients.length < RECIPE_LIMITS.ingredientCount && (
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={t('editor.addIngredient')}
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      <SectionLabel title={t('detail.perServing')} />
      <NutrientTiles
        nutrients={hasNutrients ? calculateRecipeNutrients({ ingredients, servings }) : null}
      />
      <Sheet
        isFullHeight
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        title={t('editor.addIngredient')}
      >
        <IngredientSearch onAdd={addIngredient} />
      </Sheet>
      <IngredientSheet
        selection={
          editedIndex !== undefined && ingredients[editedIndex]
            ? { ingredient: ingredients[editedIndex] }
            : undefined
        }
        confirmLabel={t('common:actions.done')}
        onClose={() => setEditedIndex(undefined)}
        onConfirm={(edited) =>
          field.onChange(
            ingredients.map((ingredient, index) => (index === editedIndex ? edited : ingredient)),
          )
        }
      />
    </>
  );
}
