import { calculateGrams, calculateNutrients, type Food, type FoodAmount } from '@sorrel/domain';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge, Column, Icon, Row, Stepper, Text, Touchable } from '@/components';
import { QUANTITY_RULES } from '@/components/food/measures';
import { formatFoodAmount, formatKcal } from '@/locales/format';
import { sizes, spacing } from '@/theme';

import type { PhotoItem } from '../pending/pendingPhoto';

/** With less room at the default text size, the stepper moves below the name. */
const MIN_NAME_WIDTH = 96;
/** Oils and sauces need a finer step than the rest of a plate. */
const SMALL_AMOUNT = { maxGrams: 25, step: 5 };

interface PhotoItemRowProps {
  item: PhotoItem;
  /** The amount of this food that the member last logged. */
  usualAmount: FoodAmount | undefined;
  onAmountChange: (amount: FoodAmount) => void;
  onTypeAmount: () => void;
  onEdit: () => void;
}

function toStepperAmount(food: Food, amount: FoodAmount): FoodAmount & { unit: 'g' | 'serving' } {
  const grams = calculateGrams(food, amount);
  return grams === undefined
    ? { unit: 'serving', quantity: amount.quantity }
    : { unit: 'g', quantity: Math.round(grams) };
}

export function PhotoItemRow({
  item,
  usualAmount,
  onAmountChange,
  onTypeAmount,
  onEdit,
}: PhotoItemRowProps): ReactElement {
  const { t } = useTranslation('capture');
  const { fontScale } = useWindowDimensions();
  const { food, amount, isFlagged } = item;
  const kcalText = formatKcal(calculateNutrients(food, amount).kcal);
  const { unit, quantity } = toStepperAmount(food, amount);
  const rules = QUANTITY_RULES[unit];
  const editLabel = t('review.editItem', { name: food.name, kcal: kcalText });

  return (
    <Column gap="none" style={styles.item}>
      <Row wrap>
        <Touchable
          aria-label={isFlagged ? `${editLabel}, ${t('review.flagged')}` : editLabel}
          onPress={onEdit}
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
          <Text variant="rowTitle" numberOfLines={3}>
            {food.name}
          </Text>
          <Row wrap gap="xs">
            <Text variant="supporting" isTabular>
              {kcalText}
            </Text>
            {isFlagged && <Badge tone="warning" icon={CircleHelp} label={t('review.flagged')} />}
          </Row>
        </Touchable>
        <Stepper
          label={food.name}
          value={quantity}
          valueText={formatFoodAmount({ unit, quantity }, food.basis)}
          limits={rules}
          step={unit === 'g' && quantity <= SMALL_AMOUNT.maxGrams ? SMALL_AMOUNT.step : rules.step}
          onChange={(nextQuantity) => onAmountChange({ unit, quantity: nextQuantity })}
          onValuePress={onTypeAmount}
        />
      </Row>
      {usualAmount && toStepperAmount(food, usualAmount).quantity !== quantity && (
        <Touchable onPress={() => onAmountChange(usualAmount)} style={styles.usualAmount}>
          <Icon icon={History} size={15} color="primary" />
          <Text variant="supporting" weight="medium" color="primary" style={styles.usualText}>
            {t('review.usualAmount', { amount: formatFoodAmount(usualAmount, food.basis) })}
          </Text>
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 10 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
  },
  usualAmount: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -10,
  },
  usualText: { flexShrink: 1 },
});
