import { type FoodServing, getFavoriteRecordId } from '@sorrel/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordActions, useRecords } from '@/store';
import { createStyles, radius, sizes } from '@/theme';

import { playSelectionHaptic } from '../base/haptics';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** Saves `food` as a favourite with `amount`, or removes it. A quick add cannot be a favourite. */
export function FavoriteButton({ food, amount }: FoodServing): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('foodPicker');
  const actions = useRecordActions();
  const record = useRecords('favoriteFood').records.find(({ data }) => data.food.id === food.id);
  if (food.source === 'quick') return null;

  function toggleFavorite(): void {
    playSelectionHaptic();
    if (record) void actions.deleteRecord(record);
    else void actions.saveRecord('favoriteFood', { food, amount }, getFavoriteRecordId(food));
  }

  const isFavorite = record !== undefined;
  return (
    <Touchable
      aria-label={t(isFavorite ? 'favorite.remove' : 'favorite.add')}
      onPress={toggleFavorite}
      style={[styles.button, isFavorite && styles.selected]}
    >
      <Icon icon={Star} color={isFavorite ? 'accent' : 'text'} isFilled={isFavorite} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accentTint },
}));
