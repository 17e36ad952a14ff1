import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type DirectoryFilter, getDirectoryKey } from '@sorrel/domain';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList } from '@/components';
import { useDebouncedValue } from '@/components/base/useDebouncedValue';
import { useStorePrices } from '@/components/coaching';

import { useListCoachesInfiniteQuery } from '../coachingApi';
import { CoachCard } from './CoachCard';
import { DirectoryFilters } from './DirectoryFilters';

type DirectoryRoute = RouteProp<{ Connect?: { coachFilter?: DirectoryFilter } }>;

export function CoachDirectory(): ReactElement {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  // The filter is a route parameter, so that another screen can open a filtered directory.
  const filter = useRoute<DirectoryRoute>().params?.coachFilter ?? {};
  const setFilter = (coachFilter: DirectoryFilter): void =>
    navigation.dispatch(CommonActions.setParams({ coachFilter }));
  const [searchText, setSearchText] = useState<string>();
  const namePrefix = useDebouncedValue(searchText?.trim() || undefined);
  // Refetching on focus would reload every page that the member has scrolled through.
  const query = useListCoachesInfiniteQuery({ ...filter, namePrefix }, { refetchOnFocus: false });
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
      <DirectoryFilters
        filter={filter}
        onChange={setFilter}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <PagedList
        key={`${getDirectoryKey(filter)}|${namePrefix}`}
        query={query}
        emptyState={
          namePrefix ? (
            <EmptyState
              icon={UserSearch}
              title={t('directory.noNameTitle')}
              message={t('directory.noNameMessage')}
            />
          ) : (
            emptyState
          )
        }
        renderItem={({ item }) => <CoachCard coach={item} formatPrice={formatPrice} />}
      />
    </>
  );
}
