import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FilterBar, FilterChip, useCuisineOptions, useSlotOptions } from '@/components';
import { useProfile } from '@/store';

import { QUICK_RECIPE_MINUTES, type RecipeFilters } from '../filterRecipes';

interface RecipeFilterBarProps {
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
}

export function RecipeFilterBar({ filters, onChange }: RecipeFilterBarProps): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const slotOptions = useSlotOptions();
  const cuisineOptions = useCuisineOptions();
  const { restrictions } = useProfile();
  return (
    <FilterBar>
      {restrictions.length > 0 && (
        <Chip
          role="checkbox"
          label={t('library.suitable')}
          isSelected={filters.restrictions !== undefined}
          onPress={() =>
            onChange({ ...filters, restrictions: filters.restrictions ? undefined : restrictions })
          }
        />
      )}
      <FilterChip
        title={t('library.slot')}
        options={slotOptions}
        value={filters.slot}
        onChange={(slot) => onChange({ ...filters, slot })}
      />
      <FilterChip
        title={t('library.cuisine')}
        options={cuisineOptions}
        value={filters.cuisine}
        onChange={(cuisine) => onChange({ ...filters, cuisine })}
      />
      <Chip
        role="checkbox"
        label={t('library.quick', { minutes: QUICK_RECIPE_MINUTES })}
        isSelected={filters.isQuick}
        onPress={() => onChange({ ...filters, isQuick: !filters.isQuick })}
      />
    </FilterBar>
  );
}
