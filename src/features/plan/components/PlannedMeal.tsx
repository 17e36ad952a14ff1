import { useNavigation } from '@react-navigation/native';
import {
  calculateBatchServings,
  calculateMealNutrients,
  findMeal,
  getWeekStart,
  listMealFoods,
  listMealWarnings,
  type MealPosition,
} from '@sorrel/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Column, FoodTile, Row, Text, Touchable } from '@/components';
import { useLogMeal } from '@/components/food';
import { formatMealTitle } from '@/components/plan';
import { formatKcal } from '@/locales/format';
import { useProfile } from '@/store';
import { useFollowedPlan } from '@/store/plans';
import { createStyles, radius, sizes, spacing } from '@/theme';

interface PlannedMealProps extends MealPosition {
  hasEntries: boolean;
}

/** Offers the planned meal of a slot on Today until something is logged there. */
export function PlannedMeal({ date, slot, hasEntries }: PlannedMealProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const navigation = useNavigation();
  const logMeal = useLogMeal();
  const { restrictions } = useProfile();
  const { plan } = useFollowedPlan(getWeekStart(date));
  const meal = hasEntries ? undefined : findMeal(plan, { date, slot });
  if (!meal) return null;

  const title = formatMealTitle(meal);
  return (
    <Row style={styles.container}>
      <Touchable
        style={styles.meal}
        onPress={() =>
          navigation.navigate('Recipe', {
            recipe: meal.recipe,
            servings: calculateBatchServings(plan, meal, meal.recipe),
          })
        }
      >
        <FoodTile illustration={meal.recipe.illustration} size={40} />
        <Column flex={1} gap="none">
          <Text variant="supporting" color="text" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="supporting">
            {t('today.planned', { kcal: formatKcal(calculateMealNutrients(meal).kcal) })}
          </Text>
          {listMealWarnings(meal, restrictions).length > 0 && (
            <Badge tone="warning" icon={TriangleAlert} label={t('today.hasWarning')} />
          )}
        </Column>
      </Touchable>
      <Button
        variant="tinted"
        size="small"
        label={t('today.log')}
        accessibilityLabel={t('today.logLabel', { title })}
        onPress={() => logMeal({ date, slot, items: listMealFoods(meal) })}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    marginBottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  meal: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
}));
