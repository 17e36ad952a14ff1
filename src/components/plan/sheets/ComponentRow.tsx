import {
  getComponentAmount,
  getStapleServingGrams,
  type MealComponent,
  PLANNED_SERVINGS,
  type Recipe,
  SERVING_LIMITS,
  STAPLE_GRAMS,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FoodTile, ListRow, Stepper } from '@/components';
import { formatFoodAmount } from '@/locales/format';
import { spacing } from '@/theme';

interface ComponentRowProps {
  component: MealComponent;
  onChangeServings?: (servings: number) => void;
  onOpenRecipe?: (recipe: Recipe) => void;
}

/** A dish or side with its amount: grams for a staple, else quarter servings. */
export function ComponentRow({
  component,
  onChangeServings,
  onOpenRecipe,
}: ComponentRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const { recipe } = component;
  const amount = getComponentAmount(component);
  const servingGrams = getStapleServingGrams(recipe);
  const limits = servingGrams === undefined ? PLANNED_SERVINGS : STAPLE_GRAMS;

  function convertToServings(quantity: number): number {
    return Math.min(
      SERVING_LIMITS.max,
      Math.max(SERVING_LIMITS.min, quantity / (servingGrams ?? 1)),
    );
  }

  return (
    <Column gap="none" style={onChangeServings && styles.editable}>
      <ListRow
        leading={<FoodTile illustration={recipe.illustration} />}
        title={recipe.title}
        subtitle={onOpenRecipe && t('meal.viewRecipe')}
        value={onChangeServings ? undefined : formatFoodAmount(amount)}
        onPress={onOpenRecipe && (() => onOpenRecipe(recipe))}
      />
      {onChangeServings && (
        <Stepper
          label={t('meal.amountOf', { title: recipe.title })}
          value={amount.quantity}
          valueText={formatFoodAmount(amount)}
          limits={limits}
          step={limits.step}
          onChange={(quantity) => onChangeServings(convertToServings(quantity))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ editable: { paddingBottom: spacing.md } });
