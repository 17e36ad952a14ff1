import {
  calculateRecipeNutrients,
  type Ingredient,
  INGREDIENT_GRAMS_LIMITS,
  ingredientSchema,
  roundToDigits,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, NumberField, NutrientTiles, Row, Sheet, SheetFooter } from '@/components';
import { formatGrams, formatMeasureName, formatNumber } from '@/locales/format';

import { DietTagField } from './DietTagField';
import { listMeasures, type Measure, selectInitialMeasure } from './ingredientMeasures';

export interface IngredientSelection {
  ingredient: Ingredient;
  /** Household measures of the food that the ingredient was created from. */
  portions?: Measure[];
}

interface IngredientFormProps {
  selection: IngredientSelection;
  confirmLabel: string;
  onConfirm: (ingredient: Ingredient) => void;
}

interface IngredientSheetProps extends Omit<IngredientFormProps, 'selection'> {
  /** `undefined` closes the sheet. */
  selection: IngredientSelection | undefined;
  onClose: () => void;
}

function IngredientForm({ selection, confirmLabel, onConfirm }: IngredientFormProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { name, food } = selection.ingredient;
  const [measures] = useState(() => listMeasures(selection.ingredient, selection.portions));
  const [measure, setMeasure] = useState(() =>
    selectInitialMeasure(measures, selection.ingredient),
  );
  const [quantity, setQuantity] = useState<number | null>(
    selection.ingredient.grams / measure.grams,
  );
  const [dietTags, setDietTags] = useState(food?.dietTags);
  const [isTagFieldOpen, setIsTagFieldOpen] = useState(false);
  const grams = roundToDigits((quantity ?? 0) * measure.grams, 1);
  const ingredient = ingredientSchema.safeParse({
    name,
    grams,
    food: food && { ...food, dietTags },
  }).data;
  // A curated ingredient has its own aisle, and its tags are not the member's to change.
  const hasEditableTags =
    food !== undefined && (food.dietTags === undefined || food.aisle === 'other');

  function changeMeasure(nextMeasure: Measure): void {
    setMeasure(nextMeasure);
    setQuantity(ingredient ? roundToDigits(grams / nextMeasure.grams, 2) : null);
  }

  function formatError(): string {
    if (Number.isNaN(quantity)) return t('common:validation.notANumber');
    return t('common:validation.range', {
      min: formatNumber(INGREDIENT_GRAMS_LIMITS.min, 1),
      max: formatGrams(INGREDIENT_GRAMS_LIMITS.max),
    });
  }

  return (
    <>
      {food && (
        <NutrientTiles
          nutrients={
            ingredient ? calculateRecipeNutrients({ ingredients: [ingredient], servings: 1 }) : null
          }
        />
      )}
      <NumberField
        label={t('editor.amount')}
        value={quantity}
        onChange={setQuantity}
        suffix={formatMeasureName(measure.label, quantity)}
        error={ingredient ? undefined : formatError()}
      />
      <Row wrap role="radiogroup">
        {measures.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            isSelected={option === measure}
            onPress={() => changeMeasure(option)}
          />
        ))}
      </Row>
      {hasEditableTags &&
        (isTagFieldOpen ? (
          <DietTagField tags={dietTags} onChange={setDietTags} />
        ) : (
          <Button
            variant="plain"
            size="small"
            label={t('editor.setContents')}
            onPress={() => setIsTagFieldOpen(true)}
          />
        ))}
      <SheetFooter>
        <Button
          label={confirmLabel}
          isDisabled={!ingredient}
          onPress={() => ingredient && onConfirm(ingredient)}
        />
      </SheetFooter>
    </>
  );
}

export function IngredientSheet({
  selection,
  confirmLabel,
  onClose,
  onConfirm,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <Sheet
      isOpen={selection !== undefined}
      onClose={onClose}
      title={selection?.ingredient.name ?? ''}
      subtitle={t(selection?.ingredient.food ? 'editor.wholeRecipe' : 'editor.addAsTextHint')}
    >
      {selection && (
        <IngredientForm
          selection={selection}
          confirmLabel={confirmLabel}
          onConfirm={(ingredient) => {
            onClose();
            onConfirm(ingredient);
          }}
        />
      )}
    </Sheet>
  );
}
