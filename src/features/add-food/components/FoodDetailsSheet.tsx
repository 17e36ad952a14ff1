import type { FoodServing } from '@sorrel/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Touchable } from '@/components';
import { AmountSheet } from '@/components/food';
import { createStyles, radius, sizes } from '@/theme';

import { useFavorite } from '../hooks/useFavorite';

interface FoodDetailsSheetProps {
  /** `null` closes the sheet. */
  serving: FoodServing | null;
  subtitle?: string;
  onClose: () => void;
  onAdd: (serving: FoodServing) => void;
}

function FavoriteButton({ food, amount }: FoodServing): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('addFood');
  const { isFavorite, toggleFavorite } = useFavorite(food);
  return (
    <Touchable
      aria-label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={() => void toggleFavorite(amount)}
      style={[styles.button, isFavorite && styles.selected]}
    >
      <Icon icon={Star} color={isFavorite ? 'accent' : 'text'} isFilled={isFavorite} />
    </Touchable>
  );
}

/** Chooses the amount of a food for the draft, and marks it as a favourite. */
export function FoodDetailsSheet({
  serving,
  onAdd,
  ...sheetProps
}: FoodDetailsSheetProps): ReactElement {
  const { t } = useTranslation('addFood');
  return (
    <AmountSheet
      item={serving}
      confirmLabel={t('draft.add')}
      onConfirm={(amount) => serving && onAdd({ food: serving.food, amount })}
      renderActions={(amount) =>
        serving &&
        serving.food.source !== 'quick' && (
          <FavoriteButton food={serving.food} amount={amount ?? serving.amount} />
        )
      }
      {...sheetProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accentTint },
}));
