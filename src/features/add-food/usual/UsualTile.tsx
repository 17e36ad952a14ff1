import { type FoodServing, type MealSlot, sumServingNutrients } from '@sorrel/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, FoodTile, Icon, Row, Text, Touchable } from '@/components';
import { usePendingPress } from '@/components/buttons/usePendingPress';
import { formatKcal, formatShortAmount } from '@/locales/format';
import { createStyles, radius, spacing } from '@/theme';

import { formatMealName } from '../formatMealName';

const ILLUSTRATION_SIZE = 36;
const MAX_ILLUSTRATION_COUNT = 3;
/** At the default text size. */
const TILE_WIDTH = { min: 96, max: 196 };

interface UsualTileProps {
  /** One food, or the foods of a meal. */
  servings: readonly FoodServing[];
  /** Those of `servings` that are not in the slot yet, which a press logs. */
  remainingServings: readonly FoodServing[];
  slot: MealSlot;
  onLog: () => Promise<unknown>;
}

export function UsualTile({
  servings,
  remainingServings,
  slot,
  onLog,
}: UsualTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['addFood', 'common']);
  const { fontScale } = useWindowDimensions();
  const { handlePress } = usePendingPress(onLog);
  const isLogged = remainingServings.length === 0;

  function formatDetails(): string {
    const [firstServing] = servings;
    if (firstServing && servings.length === 1) {
      return formatShortAmount(firstServing.amount, firstServing.food.basis);
    }
    return isLogged || remainingServings.length === servings.length
      ? formatKcal(sumServingNutrients(servings).kcal)
      : t('usual.remainingKcal', { kcal: formatKcal(sumServingNutrients(remainingServings).kcal) });
  }

  const name = formatMealName(servings);
  const details = formatDetails();
  const labelValues = { name, details, slot: t(`common:slots.${slot}`) };
  return (
    <Touchable
      aria-label={t(isLogged ? 'usual.loggedToSlot' : 'usual.logToSlot', labelValues)}
      disabled={isLogged}
      onPress={handlePress}
      style={[
        styles.tile,
        isLogged && styles.logged,
        { maxWidth: TILE_WIDTH.max * Math.max(1, fontScale) },
      ]}
    >
      <Row justify="space-between">
        <Row gap="xs">
          {servings.slice(0, MAX_ILLUSTRATION_COUNT).map(({ food }, index) => (
            <FoodTile key={index} illustration={food.illustration} size={ILLUSTRATION_SIZE} />
          ))}
        </Row>
        <Icon icon={isLogged ? Check : Plus} color="primary" />
      </Row>
      <Column gap="none">
        <Text variant="supporting" weight="semibold" color="text" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="supporting" numberOfLines={1}>
          {details}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    gap: 6,
    minWidth: TILE_WIDTH.min,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button + spacing.xs,
    backgroundColor: colors.surface,
  },
  logged: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
