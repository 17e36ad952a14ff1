import { useNavigation } from '@react-navigation/native';
import { type DirectoryFilter, getDirectoryKey } from '@sorrel/domain';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components';
import { useStorePrices } from '@/components/coaching';

import { useListCoachesInfiniteQuery } from '../api';
import { CoachCard } from './CoachCard';
import { DirectoryFilters } from './DirectoryFilters';

export function CoachDirectory(): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<DirectoryFilter>({});
  // Refetching on focus would reload every page that the member has scrolled through.
  const query = useListCoachesInfiniteQuery(filter, { refetchOnFocus: false });
  const { formatPrice } = useStorePrices();

  const emptyState = Object.values(filter).some((value) => value !== undefined) ? (
    <EmptyState
      icon={UserSearch}
      title={t('directory.noMatchTitle')}
      message={t('directory.noMatchMessage')}
      action={{ label: t('directory.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      title={t('directory.emptyTitle')}
      message={t('directory.emptyMessage')}
      action={{
        label: t('directory.apply'),
        onPress: () => navigation.navigate('CoachApplication'),
      }}
    />
  );
  return (
    <>
      <DirectoryFilters filter={filter} onChange={setFilter} />
      <PagedList
        key={getDirectoryKey(filter)}
        query={query}
        emptyState={emptyState}
        renderItem={({ item }) => <CoachCard coach={item} formatPrice={formatPrice} />}
      />
    </>
  );
}
