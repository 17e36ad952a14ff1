import { useNavigation } from '@react-navigation/native';
import { FEED_SORTS } from '@sorrel/domain';
import BookUser from 'lucide-react-native/icons/book-user';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  FilterBar,
  FilterChip,
  OptionSheet,
  useCuisineOptions,
  useToast,
} from '@/components';
import { useProfile } from '@/store';

import type { FeedSelection } from '../hooks/useFeed';

interface FeedFiltersProps {
  selection: FeedSelection;
  onChange: (selection: FeedSelection) => void;
}

export function FeedFilters({ selection, onChange }: FeedFiltersProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const cuisineOptions = useCuisineOptions();
  const navigation = useNavigation();
  const showToast = useToast();
  const hasRestrictions = useProfile().restrictions.length > 0;
  const [isSortOpen, setIsSortOpen] = useState(false);

  function toggleDietFilter(): void {
    if (hasRestrictions) {
      onChange({ ...selection, fitsDiet: !selection.fitsDiet });
      return;
    }
    const onPress = (): void => navigation.navigate('EditFoodPreferences');
    showToast({ message: t('feed.noDiet'), action: { label: t('feed.setDiet'), onPress } });
  }

  return (
    <FilterBar>
      <Chip
        label={t(`feed.sorts.${selection.sort}`)}
        trailingIcon={ChevronDown}
        onPress={() => setIsSortOpen(true)}
      />
      <OptionSheet
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        title={t('feed.sortTitle')}
        options={FEED_SORTS.map((sort) => ({ value: sort, label: t(`feed.sorts.${sort}`) }))}
        value={selection.sort}
        onChange={(sort) => onChange({ ...selection, sort })}
      />
      <FilterChip
        title={t('feed.cuisine')}
        options={cuisineOptions}
        value={selection.cuisine}
        onChange={(cuisine) => onChange({ ...selection, cuisine })}
      />
      <Chip
        role="checkbox"
        label={t('feed.fitsDiet')}
        isSelected={selection.fitsDiet}
        onPress={toggleDietFilter}
      />
      <Chip
        icon={BookUser}
        label={t('yourRecipes')}
        onPress={() => navigation.navigate('SharedRecipes')}
      />
    </FilterBar>
  );
}
