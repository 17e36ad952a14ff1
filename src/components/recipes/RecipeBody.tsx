import {
  calculateHouseholdAmount,
  calculateRecipeNutrients,
  type Ingredient,
  listRestrictionWarnings,
  type Recipe,
  RECIPE_LIMITS,
  scaleIngredients,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Column,
  ListGroup,
  NutrientTiles,
  Row,
  SectionLabel,
  Stepper,
  Text,
} from '@/components';
import { formatFoodAmount, formatGrams, formatNumber } from '@/locales/format';
import { useProfile } from '@/store';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { formatShoppingAmount } from './formatShoppingAmount';
import { RestrictionBanner } from './RestrictionBanner';
import { useUnitSystem } from './useUnitSystem';

const SERVING_LIMITS = { min: 1, max: RECIPE_LIMITS.servings };

function formatServings(quantity: number): string {
  return formatFoodAmount({ unit: 'serving', quantity });
}

function IngredientLine({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  const householdAmount = calculateHouseholdAmount(ingredient, useUnitSystem());
  const gramsText = formatGrams(ingredient.grams);
  return (
    <Row accessible gap="md" style={styles.ingredient}>
      <Row wrap style={styles.fill}>
        <Text style={styles.shrink}>{ingredient.name}</Text>
        {!ingredient.food && <Badge tone="neutral" label={t('detail.notCounted')} />}
      </Row>
      <Text color="textSecondary" align="right" style={styles.amount}>
        <Text weight="medium">
          {householdAmount ? formatShoppingAmount(householdAmount) : gramsText}
        </Text>
        {householdAmount && householdAmount.unit !== 'ml' && ` (${gramsText})`}
      </Text>
    </Row>
  );
}

interface RecipeBodyProps {
  recipe: Recipe;
  /** Defaults to the recipe's own servings. */
  initialServings?: number;
}

/** Nutrition, the member's restriction warnings, scalable ingredients and steps. */
export function RecipeBody({ recipe, initialServings }: RecipeBodyProps): ReactElement {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  const { restrictions } = useProfile();
  const [chosenServings, setChosenServings] = useState(initialServings);
  const servings = chosenServings ?? recipe.servings;
  const uncountedCount = recipe.ingredients.filter(({ food }) => !food).length;
  return (
    <>
      <RestrictionBanner warnings={listRestrictionWarnings(recipe.ingredients, restrictions)} />
      <SectionLabel title={t('detail.perServing')} />
      <NutrientTiles nutrients={calculateRecipeNutrients(recipe)} />
      {uncountedCount > 0 && (
        <Text variant="supporting">{t('detail.notCountedNote', { count: uncountedCount })}</Text>
      )}
      <SectionLabel
        title={t('detail.ingredients')}
        trailing={
          <Stepper
            label={t('detail.servings')}
            value={servings}
            valueText={formatServings(servings)}
            limits={SERVING_LIMITS}
            onChange={setChosenServings}
          />
        }
      />
      <ListGroup footnote={t('detail.disclaimer')}>
        {scaleIngredients(recipe, servings).map((ingredient, index) => (
          <IngredientLine key={index} ingredient={ingredient} />
        ))}
      </ListGroup>
      {recipe.steps.length > 0 && (
        <ListGroup
          title={t('detail.steps')}
          footnote={
            servings === recipe.servings
              ? undefined
              : t('detail.scaledNote', { servings: formatServings(recipe.servings) })
          }
        >
          {recipe.steps.map((step, index) => (
            <Row key={index} accessible gap="md" align="flex-start" style={styles.step}>
              <View style={styles.stepNumber}>
                <Text variant="caption" weight="semibold" color="primary">
                  {formatNumber(index + 1)}
                </Text>
              </View>
              <Column flex={1}>
                <Text>{step}</Text>
              </Column>
            </Row>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  ingredient: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  amount: { maxWidth: '55%' },
  step: { paddingVertical: spacing.md },
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
